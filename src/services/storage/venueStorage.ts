// The venue directory on the device. It can always be downloaded again, so a damaged copy is dropped.
import { EMPTY_DIRECTORY, type Directory } from '@domain/venue/directory';
import { packListings, unpackListings } from '@domain/venue/packedListings';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { deviceStore } from './deviceStore';
import { memberKey } from './memberStorage';

/** Of Android's 6 MB. The rest is left for bookings and rounds, which matter more. */
const MOST_BYTES = 3_000_000;

type Summary = Omit<Directory, 'listings'> & { count: number };

const summaryKey = (uid: string) => memberKey(uid, 'venues.v1');
const partKey = (uid: string, part: number) => memberKey(uid, `venues-${part}.v1`);
const storedPartKeys = async (uid: string) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(memberKey(uid, 'venues-')));

export async function loadDirectory(uid: string): Promise<Directory> {
  try {
    const entries = await AsyncStorage.multiGet([summaryKey(uid), ...(await storedPartKeys(uid))]);
    const [summary, ...parts] = entries.map(([, value]) => value ?? '');
    if (!summary) return EMPTY_DIRECTORY;
    const { count, ...progress } = JSON.parse(summary) as Summary;
    const listings = unpackListings(parts);
    return listings.length === count ? { ...progress, listings } : EMPTY_DIRECTORY;
  } catch {
    return EMPTY_DIRECTORY;
  }
}

async function replaceParts(uid: string, parts: string[]) {
  await AsyncStorage.multiRemove([summaryKey(uid), ...(await storedPartKeys(uid))]);
  const bytes = parts.reduce((sum, part) => sum + new TextEncoder().encode(part).length, 0);
  if (parts.length > 0 && bytes <= MOST_BYTES)
    await AsyncStorage.multiSet(parts.map((part, index) => [partKey(uid, index), part]));
}

/** `before` is what was last loaded or stored. If storing fails, the next start downloads the list again. */
export async function storeDirectory(uid: string, { listings, ...progress }: Directory, before: Directory) {
  // A download can outlast its member's sign-out.
  if (deviceStore.getState().uid !== uid) return;
  try {
    if (listings !== before.listings) await replaceParts(uid, packListings(listings));
    const summary: Summary = { ...progress, count: listings.length };
    await AsyncStorage.setItem(summaryKey(uid), JSON.stringify(summary));
  } catch {
    await replaceParts(uid, []);
  }
}
