import { asOf } from '@domain/booking/lifecycle';
import { awaitsAnswer } from '@domain/money/payments';
import type { Booking } from '@domain/records/booking';
import { refuse } from '@domain/refusal';
import { randomUUID } from 'node:crypto';
import { changeBooking } from '../bookings/changeBooking';
import type { Handler } from '../calls/handler';
import { readRecord } from '../store/reads';
import { openOrder } from './openOrder';
import { storePayment } from './storePayment';

function requireHold({ userId, status, holdUntil }: Booking, memberId: string) {
  if (userId !== memberId) refuse('not-allowed');
  return status === 'pending' && holdUntil ? holdUntil : refuse('booking-moved-on', { status });
}

export const startPayment: Handler<'startPayment'> = async (server, { bookingId, ...checkout }, member) => {
  const seen = (await readRecord(server, 'bookings', bookingId)) ?? refuse('not-found');
  const { venueId, venueName, amount, games } = seen;
  let payment = await openOrder(server, `${venueName} ${games}게임`, {
    ...checkout,
    id: randomUUID(),
    userId: member.id,
    venueId,
    venueName,
    amount,
    bookingId,
    product: null,
    expiresAt: requireHold(asOf(seen, server.clock.now()), member.id),
  });
  await changeBooking(server, bookingId, async (booking, { work }) => {
    requireHold(booking, member.id);
    if (booking.paymentId && awaitsAnswer(await work.find('payments', booking.paymentId)))
      refuse('payment-in-progress');
    payment = storePayment(work, payment);
    return { ...booking, paymentId: payment.id, payMethod: payment.provider };
  });
  return { payment };
};
