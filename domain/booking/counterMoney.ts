// Money that crosses the counter. Each step names the figures that staff saw, so a repeat changes nothing.
import type { Booking } from '../records/booking';
import { refuse } from '../refusal';
import type { Instant } from '../time';
import { cashDue, cashPaid } from './balance';

/** A hold is being paid online, so the counter takes nothing for it. */
export const dueAtCounter = (booking: Booking) => (booking.status === 'pending' ? 0 : cashDue(booking));

export function markPaid(
  booking: Booking,
  { amount, paidSoFar, staffId }: { amount: number; paidSoFar: number; staffId: string },
  now: Instant,
): Booking {
  if (booking.refund) refuse('ticket-cancelled');
  if (cashPaid(booking) === paidSoFar + amount && booking.counterPayments.at(-1)?.amount === amount)
    return booking;
  if (booking.status === 'noShow') refuse('ticket-lapsed');
  if (cashPaid(booking) !== paidSoFar || dueAtCounter(booking) !== amount) refuse('balance-changed');
  return {
    ...booking,
    paidAt: now,
    counterPayments: [...booking.counterPayments, { amount, at: now, staffId }],
  };
}

export const mayUndoPayment = ({ counterPayments, refund }: Booking) => counterPayments.length > 0 && !refund;

export function undoPayment(booking: Booking, paidSoFar: number): Booking {
  if (cashPaid(booking) < paidSoFar) return booking;
  if (cashPaid(booking) > paidSoFar || !mayUndoPayment(booking)) refuse('balance-changed');
  return { ...booking, paidAt: null, counterPayments: booking.counterPayments.slice(0, -1) };
}

export function settleCounterRefund(booking: Booking, now: Instant): Booking {
  const { refund } = booking;
  if (!refund?.counter) refuse('balance-changed');
  return refund.counterSettledAt === null
    ? { ...booking, refund: { ...refund, counterSettledAt: now } }
    : booking;
}
