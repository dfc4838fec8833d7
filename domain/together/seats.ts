// A booking's seats, which invitations and joins share: sent + accepted + joined ≤ headcount − 1.
import type { Booking, Companion } from '../records/booking';
import { refuse } from '../refusal';
import type { Instant } from '../time';

/** Whether anyone may still come or go. */
export const seatsCanChange = ({ status, start }: Booking, now: Instant) =>
  (status === 'confirmed' || status === 'checkedIn') && now < start;

/** Seats that nobody has accepted, which is what a join shows. */
export const openSeatsOf = (booking: Booking) => booking.headcount - booking.companions.length - 1;

/** Open seats that no unanswered invitation holds. */
export const seatsLeftOf = (booking: Booking) => openSeatsOf(booking) - booking.invitedIds.length;

export const isCompanion = (booking: Booking, userId: string) =>
  booking.companions.some((companion) => companion.userId === userId);

export function holdSeat(booking: Booking, userId: string): Booking {
  if (seatsLeftOf(booking) <= 0) refuse('no-seats');
  return { ...booking, invitedIds: [...booking.invitedIds, userId] };
}

/** Frees the seat that the member has, or that is held for them. */
export const freeSeat = (booking: Booking, userId: string): Booking => ({
  ...booking,
  companions: booking.companions.filter((companion) => companion.userId !== userId),
  invitedIds: booking.invitedIds.filter((id) => id !== userId),
});

/** Whether every open seat is held by an invitation to someone other than `userId`. */
export const invitationMustYield = (booking: Booking, userId: string) =>
  openSeatsOf(booking) > 0 && seatsLeftOf(freeSeat(booking, userId)) <= 0;

export function takeSeat(booking: Booking, companion: Companion): Booking {
  const without = freeSeat(booking, companion.userId);
  if (openSeatsOf(without) <= 0) refuse('no-seats');
  if (invitationMustYield(booking, companion.userId)) refuse('seat-held');
  return { ...without, companions: [...without.companions, companion] };
}
