import { roundsOf } from '@domain/queries/rounds';
import type { RoundChange } from '@domain/round/logbook';
import { loadFirestore } from './loadFirestore';
import { buildQuery, getRecordRef, rejectAsRefusal } from './records';

export async function countRounds(userId: string) {
  const sdk = await loadFirestore();
  const snapshot = await sdk.getCountFromServer(buildQuery(sdk, roundsOf(userId))).catch(rejectAsRefusal);
  return snapshot.data().count;
}

/** Idempotent. The promise stays pending while the server is unreachable. */
export async function sendRoundChange({ id, round }: RoundChange) {
  const sdk = await loadFirestore();
  const ref = getRecordRef(sdk, 'rounds', id);
  await (round ? sdk.setDoc(ref, round) : sdk.deleteDoc(ref)).catch(rejectAsRefusal);
}
