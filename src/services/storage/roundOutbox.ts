// Changes to rounds that the server has not confirmed. They outlast sign-out, and only their own uid reads them.
// Each has a key of its own and is never rewritten, so a save and a sync cannot overwrite each other.
import type { RoundChange } from '@domain/round/logbook';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

export interface QueuedChange extends RoundChange {
  /** Its entry, after those of the earlier changes that it replaces. */
  keys: string[];
}

const prefixOf = (uid: string) => `outbox/${uid}/rounds.v1/`;

const keysOf = async (uid: string) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefixOf(uid))).sort();

export async function queueChange(uid: string, change: RoundChange) {
  const last = (await keysOf(uid)).at(-1);
  const place = last ? parseInt(last.slice(prefixOf(uid).length), 10) + 1 : 0;
  const key = `${prefixOf(uid)}${String(place).padStart(6, '0')}/${randomUUID()}`;
  await AsyncStorage.setItem(key, JSON.stringify(change));
}

/** The latest change of each round. */
export async function readOutbox(uid: string) {
  const keys = await keysOf(uid);
  const changes = new Map<string, QueuedChange>();
  for (const key of keys) {
    const entry = await AsyncStorage.getItem(key);
    if (entry === null) continue;
    const change = JSON.parse(entry) as RoundChange;
    changes.set(change.id, { ...change, keys: [...(changes.get(change.id)?.keys ?? []), key] });
  }
  return [...changes.values()];
}

/** Oldest first, so that stopping halfway never leaves a replaced change as the latest. */
export async function dequeue({ keys }: QueuedChange) {
  for (const key of keys) await AsyncStorage.removeItem(key);
}

export async function eraseOutbox(uid: string) {
  for (const change of await readOutbox(uid)) await dequeue(change);
}
