import type { Booking } from '../records/booking';
import type { Instant } from '../time';

/** When a player last booked or cancelled it. Staff know of their own changes, and a hold was never a booking. */
export function staffNewsTimeOf(before: Booking | null, booking: Booking, now: Instant): Instant | null {
  const { source, status, cancellation } = booking;
  if (source !== 'app' || cancellation?.by === 'venue') return null;
  if (!before || before.status === 'pending') return status === 'confirmed' ? now : null;
  return status === 'cancelled' && before.status !== 'cancelled' ? now : booking.staffNewsAt;
}
