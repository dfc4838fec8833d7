// Keeps the device's push token with whoever is signed in, and with nobody else.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import { call } from './firebase/calls';
import type { Push } from './push';

// Outlives signing out, since the server may be out of reach at that moment.
const KEY = 'push.v1';

interface Registration {
  userId: string;
  token: string;
}

const turns = new Mutex();

async function releaseUnless(isCurrent: (registration: Registration) => boolean) {
  const registration = JSON.parse((await AsyncStorage.getItem(KEY)) ?? 'null') as Registration | null;
  if (!registration || isCurrent(registration)) return;
  await call('releasePushToken', registration);
  await AsyncStorage.removeItem(KEY);
}

export const releasePushOfOthers = (uid: string | null) =>
  turns.runExclusive(() => releaseUnless(({ userId }) => userId === uid));

/** `known` are the tokens that the server already has for the member. */
export const registerPush = (push: Push, userId: string, known: string[]) =>
  turns.runExclusive(async () => {
    const token = await push.register();
    await releaseUnless((registration) => registration.userId === userId && registration.token === token);
    if (token === null) return;
    await AsyncStorage.setItem(KEY, JSON.stringify({ userId, token } satisfies Registration));
    if (!known.includes(token)) await call('registerPushToken', { token });
  });
