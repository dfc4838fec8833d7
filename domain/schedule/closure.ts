// A bay that staff have taken out of use.
import { spanOf } from '../booking/lifecycle';
import type { Booking } from '../records/booking';
import { dayOf, daysThrough, instantOf, overlaps, shiftDay, type Instant, type Period } from '../time';
import { lastBookableDay } from './availability';
import type { BaySpans } from './spans';

/** A closure starts when it is made and replaces the one before, so a bay has one at most. */
export const closureOf = (taken: BaySpans, bayId: string, now: Instant) =>
  taken[bayId]?.find(({ kind, end }) => kind === 'closed' && end > now) ?? null;

/** Calendar days from the one before, so that no change of hours can leave a business day without the closure. */
export const daysOfClosure = ({ start, end }: Period) => daysThrough(shiftDay(dayOf(start), -1), dayOf(end));

/** Late enough to cover the last bookable day, even where it closes after midnight. */
export const latestClosureEnd = (now: Instant) => instantOf(shiftDay(lastBookableDay(now), 2));

export function isUnderClosure(booking: Booking, taken: BaySpans, now: Instant) {
  const [closure, span] = [closureOf(taken, booking.bayId, now), spanOf(booking)];
  return closure !== null && span !== null && overlaps(closure, span);
}
