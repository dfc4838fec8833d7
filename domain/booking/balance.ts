// What a booking has been paid, and what it still owes.
import type { Booking } from '../records/booking';

export const paidAtCounter = (booking: Booking) =>
  booking.counterPayments.reduce((sum, { amount }) => sum + amount, 0);

export const cashPaid = (booking: Booking) => booking.paidOnline + paidAtCounter(booking);

export const cashDue = (booking: Booking) =>
  booking.status === 'cancelled' || booking.status === 'noShow' ? 0 : booking.amount - cashPaid(booking);
