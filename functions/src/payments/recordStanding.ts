// Acts on what a provider says of an order. Hearing the same thing twice, or late, changes nothing.
import { become } from '@domain/booking/lifecycle';
import { refundOutstanding, reportedUnpaid } from '@domain/money/payments';
import type { Payment } from '@domain/records/payment';
import { currentBooking } from '../bookings/changeBooking';
import { storeBooking } from '../bookings/storeBooking';
import { notify } from '../notices/notify';
import type { VenueBook } from '../schedules/VenueBook';
import type { Server } from '../server';
import { grantPass } from '../wallet/grantPass';
import { changePayment } from './changePayment';
import type { Paid, Standing } from './gateway';

/** Hands over what the payment was for. Null if that can no longer be had. */
async function deliver(book: VenueBook, payment: Payment): Promise<Payment | null> {
  const { work } = book;
  const { id, userId, bookingId, product } = payment;
  const member = userId ? await work.find('users', userId) : null;
  if (!member || member.deletingSince) return null;
  if (product)
    return { ...payment, passId: grantPass(work, product, { id, userId: member.id, paymentId: id }).id };

  const booking = bookingId ? await currentBooking(book, bookingId) : null;
  if (booking?.status !== 'pending') return null;
  await storeBooking(book, {
    ...become(booking, 'confirmed'),
    paymentId: id,
    payMethod: payment.provider,
    paidOnline: payment.amount,
    paidAt: payment.amount >= booking.amount ? work.now : null,
    holdUntil: null,
  });
  return payment;
}

async function recordCharge(book: VenueBook, unpaid: Payment, { charged, refunded }: Paid): Promise<Payment> {
  const payment = { ...unpaid, charged };
  if (charged - refunded !== payment.amount)
    return { ...payment, failure: 'wrongAmount', refundOwed: charged };
  // A player who was told that it failed may have paid another way since.
  const delivered = payment.failure ? null : await deliver(book, payment);
  return delivered ?? { ...payment, failure: 'tooLate', refundOwed: charged };
}

async function recordRefund(book: VenueBook, before: Payment, refunded: number) {
  const { work } = book;
  const payment = { ...before, refunded };
  const { userId, bookingId, venueId, venueName } = payment;
  const booking = bookingId ? await work.find('bookings', bookingId) : null;
  if (booking?.refund && !payment.failure && refundOutstanding(payment) === 0)
    await storeBooking(book, { ...booking, refund: { ...booking.refund, onlineSettledAt: work.now } });
  if (userId) {
    const facts = { bookingId, venueId, venueName, start: booking?.start ?? null };
    await notify(work, userId, { ...facts, kind: 'refunded', amount: refunded - before.refunded });
  }
  return payment;
}

export const recordStanding = (
  server: Server,
  known: Payment,
  standing: Exclude<Standing, { state: 'unknown' }>,
) =>
  changePayment(server, known, async (stored, book) => {
    if (standing.state !== 'paid') return reportedUnpaid(stored, standing.state, book.work.now);
    const payment = stored.charged > 0 ? stored : await recordCharge(book, stored, standing);
    return standing.refunded > payment.refunded ? recordRefund(book, payment, standing.refunded) : payment;
  });
