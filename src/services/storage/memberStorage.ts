// What the device holds for one member. All of it goes when they sign out.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { deviceStore } from './deviceStore';

const PREFIX = 'member/';

/** `name` ends in its format's version, as in `queries.v1`. */
export const memberKey = (uid: string, name: string) => `${PREFIX}${uid}/${name}`;

const storageWhileSignedIn = (uid: string) => ({
  getItem: (key: string) => AsyncStorage.getItem(key),
  removeItem: (key: string) => AsyncStorage.removeItem(key),
  // Writes are throttled, so the last one can come after sign-out has cleared the device.
  async setItem(key: string, value: string) {
    if (deviceStore.getState().uid === uid) await AsyncStorage.setItem(key, value);
  },
});

/** A failed refresh is not news at the next start. */
const withoutErrors = ({ clientState, ...client }: PersistedClient): PersistedClient => ({
  ...client,
  clientState: {
    ...clientState,
    queries: clientState.queries.map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    })),
  },
});

export const queryPersisterOf = (uid: string | null) =>
  createAsyncStoragePersister({
    storage: uid ? storageWhileSignedIn(uid) : null,
    key: memberKey(uid ?? '', 'queries.v1'),
    throttleTime: 50,
    serialize: (client) => JSON.stringify(withoutErrors(client)),
  });

export async function forgetMembersOtherThan(uid: string | null) {
  const keys = await AsyncStorage.getAllKeys();
  const others = keys.filter((key) => key.startsWith(PREFIX) && !(uid && key.startsWith(memberKey(uid, ''))));
  if (others.length > 0) await AsyncStorage.multiRemove(others);
}
