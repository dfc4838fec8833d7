import type { Booking } from '@domain/records/booking';
import type { User } from '@domain/records/member';
import { refuse } from '@domain/refusal';
import type { Instant } from '@domain/time';
import { seatsCanChange } from '@domain/together/seats';
import { changeBooking } from '../bookings/changeBooking';
import type { Server } from '../server';
import type { Work } from '../store/Work';

export function requireUpcomingHost(booking: Booking, member: User, now: Instant) {
  if (booking.userId !== member.id) refuse('not-allowed');
  if (!seatsCanChange(booking, now)) refuse('seats-closed');
}

/** `changeBooking` for what only the host may do, and only before the start. */
export const changeAsHost = (
  server: Server,
  bookingId: string,
  member: User,
  change: (booking: Booking, work: Work) => Promise<Booking>,
) =>
  changeBooking(server, bookingId, (booking, { work }) => {
    requireUpcomingHost(booking, member, work.now);
    return change(booking, work);
  });

/** Whether `other` is another member, with no block between the two. */
export const canReach = (member: User, other: User | null): other is User =>
  other !== null &&
  other.id !== member.id &&
  !other.deletingSince &&
  !other.blockedIds.includes(member.id) &&
  !member.blockedIds.includes(other.id);
