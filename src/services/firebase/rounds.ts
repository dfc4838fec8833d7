import { roundsOf } from '@domain/queries/rounds';
import type { RoundChange } from '@domain/round/logbook';
import { deleteDoc, getCountFromServer, setDoc } from 'firebase/firestore';
import { recordRef, rejectAsRefusal, toQuery } from './records';

export const countRounds = (userId: string) =>
  getCountFromServer(toQuery(roundsOf(userId))).then((answer) => answer.data().count, rejectAsRefusal);

/** Safe to repeat. It stays pending for as long as the server is out of reach. */
export function sendRoundChange({ id, round }: RoundChange) {
  const ref = recordRef('rounds', id);
  return (round ? setDoc(ref, round) : deleteDoc(ref)).catch(rejectAsRefusal);
}
