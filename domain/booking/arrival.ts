// A group comes to the counter, takes its bay and leaves it.
import type { StaffReason } from '../calls/staff';
import type { Booking, BookingStatus } from '../records/booking';
import { refuse } from '../refusal';
import type { BaySpans } from '../schedule/spans';
import { floorToMinute, type Instant } from '../time';
import { become } from './lifecycle';
import { CHECK_IN_LEAD } from './limits';
import { hasBayToItself } from './room';

const PROBLEM_OF_STATUS: Record<Exclude<BookingStatus, 'confirmed'>, StaffReason> = {
  pending: 'ticket-unpaid',
  checkedIn: 'already-checked-in',
  completed: 'ticket-used',
  cancelled: 'ticket-cancelled',
  noShow: 'ticket-lapsed',
};

export const checkInOpensAt = ({ start }: Booking): Instant => start - CHECK_IN_LEAD;

function checkInProblem(booking: Booking, now: Instant): StaffReason | null {
  if (booking.status !== 'confirmed') return PROBLEM_OF_STATUS[booking.status];
  return now < checkInOpensAt(booking) ? 'too-early' : null;
}

export const mayCheckIn = (booking: Booking, now: Instant) => checkInProblem(booking, now) === null;

/** An early group takes the bay only if it is free from now until their start. Otherwise it waits. */
export function seat(booking: Booking, taken: BaySpans, now: Instant): Booking {
  const wait = { start: floorToMinute(now), end: booking.start };
  const takesBay = now >= booking.start || hasBayToItself(booking, wait, taken, now);
  return { ...booking, seatedAt: takesBay ? wait.start : null };
}

export function checkIn(booking: Booking, taken: BaySpans, now: Instant): Booking {
  const problem = checkInProblem(booking, now);
  if (problem) refuse(problem, { bookingId: booking.id });
  return seat({ ...become(booking, 'checkedIn'), checkedInAt: now }, taken, now);
}

export const isWaiting = ({ status, seatedAt, start }: Booking, now: Instant) =>
  status === 'checkedIn' && seatedAt === null && now < start;

export const isPlaying = (booking: Booking, now: Instant) =>
  booking.status === 'checkedIn' && !isWaiting(booking, now);

/** Frees the bay before the booked end. The price stays. */
export function endPlay(booking: Booking, now: Instant): Booking {
  if (booking.status === 'completed') return booking;
  if (!isPlaying(booking, now)) refuse('booking-moved-on', { status: booking.status });
  return become(booking, 'completed');
}
