import type { Booking } from '@domain/records/booking';
import type { NoticeKind } from '@domain/records/notice';
import type { Work } from '../store/Work';
import { notifyParty } from './notify';

function newsOf(before: Booking | null, booking: Booking): NoticeKind | null {
  if (booking.status === 'confirmed' && (!before || before.status === 'pending')) return 'confirmed';
  if (!before) return null;
  if (booking.cancellation && !before.cancellation)
    return booking.cancellation.by === 'venue' ? 'cancelledByVenue' : 'cancelledByHost';
  // Only staff can change these.
  const changed =
    booking.start !== before.start || booking.bayId !== before.bayId || booking.games !== before.games;
  return changed ? 'changedByVenue' : null;
}

export async function announceBooking(work: Work, before: Booking | null, booking: Booking) {
  const kind = newsOf(before, booking);
  if (!kind) return;
  const readers = booking.memberIds.filter((id) => kind !== 'cancelledByHost' || id !== booking.userId);
  await notifyParty(work, kind, booking, readers);
}
