// Notices between a host and one other member.
import type { Booking } from '@domain/records/booking';
import type { NoticeKind } from '@domain/records/notice';
import type { Person } from '@domain/records/together';
import { factsOf, notify } from '../notices/notify';
import type { Work } from '../store/Work';

export async function tellHost(work: Work, booking: Booking, kind: NoticeKind, about: Person | null) {
  if (!booking.userId) return;
  const actor = about && { actorId: about.userId, actorNickname: about.nickname };
  await notify(work, booking.userId, { ...factsOf(booking), kind, ...actor });
}

/** Leaves out the booking's id, since the reader may have no seat. */
export const tellFromHost = (work: Work, booking: Booking, kind: NoticeKind, userId: string) =>
  notify(work, userId, {
    ...factsOf(booking),
    kind,
    bookingId: null,
    actorId: booking.userId,
    actorNickname: booking.hostNickname,
  });
