// Whether a bay has the time that a booking wants.
import type { Booking } from '../records/booking';
import { isFreeDuring, type BaySpans } from '../schedule/spans';
import type { Instant, Period } from '../time';
import { spanOf } from './lifecycle';

/** Whether nothing but the booking itself takes its bay during `period`. */
export const hasBayToItself = (booking: Booking, period: Period, taken: BaySpans, now: Instant) =>
  isFreeDuring(
    taken[booking.bayId]?.filter(({ ref }) => ref !== booking.spanRef),
    period,
    now,
  );

/** The bay time that `booking` holds and `before` did not. What it held already may lie under a closure. */
export function timeGained(before: Booking | null, booking: Booking): Period[] {
  const span = spanOf(booking);
  if (!span) return [];
  const held = before?.bayId === booking.bayId ? spanOf(before) : null;
  if (!held) return [span];
  return [
    { start: span.start, end: Math.min(span.end, held.start) },
    { start: Math.max(span.start, held.end), end: span.end },
  ].filter(({ start, end }) => start < end);
}
