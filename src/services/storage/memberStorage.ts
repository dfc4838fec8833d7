// What the device holds for one member. All of it goes when they sign out.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';

const PREFIX = 'member/';

/** `name` ends in its format's version, as in `queries.v1`. */
export const memberKey = (uid: string, name: string) => `${PREFIX}${uid}/${name}`;

export const queryPersisterOf = (uid: string | null) =>
  createAsyncStoragePersister({
    storage: uid ? AsyncStorage : null,
    key: memberKey(uid ?? '', 'queries.v1'),
    throttleTime: 50,
  });

export async function forgetMembersOtherThan(uid: string | null) {
  const keys = await AsyncStorage.getAllKeys();
  const others = keys.filter((key) => key.startsWith(PREFIX) && !(uid && key.startsWith(memberKey(uid, ''))));
  if (others.length > 0) await AsyncStorage.multiRemove(others);
}
