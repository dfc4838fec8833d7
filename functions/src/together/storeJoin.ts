import type { Booking } from '@domain/records/booking';
import type { Join } from '@domain/records/together';
import { joinOf, postOf, type JoinHistory } from '@domain/together/join';
import { isDeepStrictEqual } from 'node:util';
import type { Work } from '../store/Work';
import { pairId } from './pairId';
import { tellFromHost } from './tell';

/** The only writer of joins and of their posts on the board. */
export async function storeJoin(work: Work, join: Join) {
  const before = await work.find('joins', join.id);
  if (!isDeepStrictEqual(before, join)) work.put('joins', join);
  if (!isDeepStrictEqual(before && postOf(before), postOf(join))) work.put('joinPosts', postOf(join));
}

/** Stores the join that follows from the booking. Closing it ends the requests that were waiting. */
export async function alignJoin(work: Work, booking: Booking, history: JoinHistory) {
  const join = joinOf(booking, history, work.now);
  await storeJoin(work, join);
  if (join.status !== 'closed') return;
  await work.preload(history.waitingIds.map((userId) => ['users', userId]));
  for (const userId of history.waitingIds) {
    work.remove('joinRequests', pairId(join.id, userId));
    await tellFromHost(work, booking, 'joinClosed', userId);
  }
}
