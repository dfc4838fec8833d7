// Push over the stand-in server's deliveries. The strip above the app plays the phone's notification tray.
import { serverNow } from '@/services/clock';
import type { Push, PushMessage } from '@/services/push';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { onDelivery } from '../stack';

const TOKEN_KEY = 'dev/push-token';
const listeners = new Set<(message: PushMessage) => void>();
let token: string | null = null;

export const emitPush = (message: PushMessage) => listeners.forEach((listener) => listener(message));

/** A message that the server did not send, so it has no entry in the inbox. */
export const emitTestPush = (userId: string) =>
  emitPush({
    opened: false,
    notice: {
      id: randomUUID(),
      userId,
      kind: 'confirmed',
      at: serverNow(),
      read: false,
      bookingId: null,
      joinId: null,
      venueId: 'sample',
      venueName: '시험 알림',
      start: null,
      amount: null,
      actorId: null,
      actorNickname: null,
    },
  });

onDelivery((delivery) => {
  if (delivery.kind === 'push' && token && delivery.tokens.includes(token))
    emitPush({ notice: delivery.notice, opened: false });
});

export const standInPush: Push = {
  async register() {
    token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `stand-in-push-${randomUUID()}`;
    await AsyncStorage.setItem(TOKEN_KEY, token);
    return token;
  },
  onMessage(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};
