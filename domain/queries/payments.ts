import { select } from '../query';
import { CASH_METHODS } from '../records/booking';
import type { Instant } from '../time';

export const duePayments = (now: Instant) =>
  select('payments', { where: [['dueAt', '<=', now]], orderBy: [['dueAt', 'asc']] });

/** Their outcome is still unknown, or their refund still fails, after several tries. The sweep keeps trying. */
export const paymentsNeedingAPerson = () => select('payments', { where: [['needsPerson', '==', true]] });

export const paymentsOf = (userId: string) => select('payments', { where: [['userId', '==', userId]] });

export const pendingPaymentsOf = (userId: string) =>
  select('payments', {
    where: [
      ['userId', '==', userId],
      ['status', '==', 'pending'],
    ],
  });

export const paymentsForBooking = (userId: string, bookingId: string) =>
  select('payments', {
    where: [
      ['userId', '==', userId],
      ['bookingId', '==', bookingId],
    ],
  });

export const lastCashBookingBy = (userId: string) =>
  select('bookings', {
    where: [
      ['userId', '==', userId],
      ['payMethod', 'in', CASH_METHODS],
    ],
    orderBy: [['createdAt', 'desc']],
    limit: 1,
  });
