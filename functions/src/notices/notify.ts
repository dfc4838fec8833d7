import type { Booking } from '@domain/records/booking';
import { TOPIC_OF_NOTICE, type Notice, type NoticeKind } from '@domain/records/notice';
import { randomUUID } from 'node:crypto';
import type { Work } from '../store/Work';

type NoticeFacts = Pick<Notice, 'kind' | 'venueId' | 'venueName'> &
  Partial<Omit<Notice, 'id' | 'userId' | 'at' | 'read'>>;

const BLANK = {
  bookingId: null,
  joinId: null,
  start: null,
  amount: null,
  actorId: null,
  actorNickname: null,
};

export const factsOf = ({ id, joinId, venueId, venueName, start }: Booking) => ({
  bookingId: id,
  joinId,
  venueId,
  venueName,
  start,
});

/** Writes an inbox entry, and pushes it after the commit if the member's toggle is on. */
export async function notify(work: Work, userId: string, facts: NoticeFacts) {
  const member = await work.find('users', userId);
  if (!member || member.deletingSince) return;
  const notice = work.put('notices', {
    ...BLANK,
    ...facts,
    id: randomUUID(),
    userId,
    at: work.now,
    read: false,
  });
  const { push } = work.server;
  if (push && member.pushTokens.length > 0 && member.notify[TOPIC_OF_NOTICE[facts.kind]]) {
    work.afterCommit(() => push.send(member.pushTokens, notice, member.language));
  }
}

export async function notifyParty(
  work: Work,
  kind: NoticeKind,
  booking: Booking,
  userIds = booking.memberIds,
) {
  await work.preload(userIds.map((userId) => ['users', userId]));
  for (const userId of userIds) await notify(work, userId, { kind, ...factsOf(booking) });
}
