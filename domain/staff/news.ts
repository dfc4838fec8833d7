import type { Booking } from '../records/booking';

/** Whether a player has just booked or cancelled. Staff know of their own changes, and a hold was never a booking. */
export function isNewsForStaff(before: Booking | null, { source, status, cancellation }: Booking) {
  if (source !== 'app') return false;
  if (!before || before.status === 'pending') return status === 'confirmed';
  return before.status !== 'cancelled' && status === 'cancelled' && cancellation?.by !== 'venue';
}
