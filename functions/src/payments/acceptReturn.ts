// What happens when the provider sends the player back. The only place that asks a provider for money.
import { awaitsAnswer, refundOutstanding } from '@domain/money/payments';
import type { Payment } from '@domain/records/payment';
import { currentBooking } from '../bookings/changeBooking';
import { storeBooking } from '../bookings/storeBooking';
import type { VenueBook } from '../schedules/VenueBook';
import type { Server } from '../server';
import { changePayment } from './changePayment';
import type { Return } from './gateway';
import { recordStanding } from './recordStanding';
import { settlePayment } from './settlePayment';

/** Makes this the booking's one order in flight. False if the booking is not waiting for it. */
async function claimBooking(book: VenueBook, bookingId: string, { id, provider }: Payment) {
  const booking = await currentBooking(book, bookingId);
  if (booking.status !== 'pending') return false;
  if (booking.paymentId === id) return true;
  if (booking.paymentId && awaitsAnswer(await book.work.find('payments', booking.paymentId))) return false;
  await storeBooking(book, { ...booking, paymentId: id, payMethod: provider });
  return true;
}

/** Only an order's first return counts. */
const noteReturn = (server: Server, known: Payment, how: Return) =>
  changePayment(server, known, async (payment, book) => {
    const { now } = book.work;
    const { status, approvalAskedAt, expiresAt, userId, bookingId } = payment;
    if (status !== 'pending' || approvalAskedAt !== null) return null;
    if (how !== 'approved') return { ...payment, failure: how };
    const isWanted =
      now < expiresAt && userId && (!bookingId || (await claimBooking(book, bookingId, payment)));
    return isWanted ? { ...payment, approvalAskedAt: now } : { ...payment, failure: 'tooLate' };
  });

export async function acceptReturn(
  server: Server,
  known: Payment,
  how: Return,
  returned: Record<string, unknown>,
) {
  const gateway = server.gateways[known.provider];
  const payment = gateway && (await noteReturn(server, known, how));
  if (!gateway || !payment?.userId || !awaitsAnswer(payment)) return;

  const { id, userId, amount, providerRef } = payment;
  const answer = await gateway.confirm(providerRef, { id, userId, amount }, returned);
  if (answer.state !== 'paid')
    server.log.warn('gateway.confirm did not return state "paid"', { id, ...answer });
  const lookedUp = answer.state === 'paid' ? answer : await gateway.lookUp(providerRef);
  const standing = answer.state === 'declined' && lookedUp.state !== 'paid' ? answer : lookedUp;
  if (standing.state === 'unknown') return;
  const recorded = await recordStanding(server, payment, standing);
  if (recorded && refundOutstanding(recorded) > 0) await settlePayment(server, recorded);
}
