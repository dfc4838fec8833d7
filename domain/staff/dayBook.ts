// A day's bookings as the counter reads them.
import { checkInOpensAt } from '../booking/arrival';
import { paidAtCounter } from '../booking/balance';
import { dueAtCounter } from '../booking/counterMoney';
import { isLive } from '../booking/lifecycle';
import type { Booking, BookingContact, BookingStatus } from '../records/booking';
import type { Instant } from '../time';

/** A booking with who it is for. The contact is gone once its member has deleted their account. */
export interface DeskEntry {
  id: string;
  booking: Booking;
  contact: BookingContact | null;
}

const STANDING: BookingStatus[] = ['confirmed', 'checkedIn', 'completed'];

export const counterRefundOwed = ({ counterRefundDue, refund }: Booking) =>
  counterRefundDue && refund ? refund.counter : 0;

export const isAtCounterWithMoneyDue = (booking: Booking, now: Instant) =>
  dueAtCounter(booking) > 0 && now >= checkInOpensAt(booking);

/** Whether the counter has nothing left to do for it. */
export const isFinished = (booking: Booking) =>
  !isLive(booking) && dueAtCounter(booking) === 0 && !booking.counterRefundDue;

export const inDeskOrder = (bookings: Booking[]) =>
  [...bookings].sort(
    (a, b) => Number(isFinished(a)) - Number(isFinished(b)) || a.start - b.start || a.createdAt - b.createdAt,
  );

/** Money is counted on the day of play, less what has gone back. */
export function totalsOf(bookings: Booking[]) {
  const sum = (figureOf: (booking: Booking) => number | boolean) =>
    bookings.reduce((total, booking) => total + Number(figureOf(booking)), 0);
  return {
    bookings: sum(({ status }) => STANDING.includes(status)),
    games: sum(({ status, games }) => STANDING.includes(status) && games),
    cancelled: sum(({ status }) => status === 'cancelled'),
    noShows: sum(({ status }) => status === 'noShow'),
    atCounter: sum((booking) => !booking.refund?.counterSettledAt && paidAtCounter(booking)),
    online: sum(({ paidOnline, refund }) => paidOnline - (refund?.online ?? 0)),
    due: sum(dueAtCounter),
    refundsDue: sum(counterRefundOwed),
  };
}
