import { PAYMENT_HOLD } from '@domain/booking/limits';
import { awaitsAnswer } from '@domain/money/payments';
import { pendingPaymentsOf } from '@domain/queries/payments';
import type { Payment } from '@domain/records/payment';
import { refuse } from '@domain/refusal';
import type { Handler } from '../calls/handler';
import { activeMember } from '../members/activeMember';
import { readRecord, readRecords } from '../store/reads';
import { transact } from '../store/transact';
import { productOnSale, requireFreshPassId } from '../wallet/grantPass';
import { openOrder } from './openOrder';
import { storePayment } from './storePayment';

export const orderPass: Handler<'orderPass'> = async (server, input, member) => {
  const { id, productId, expectedPrice, provider, device } = input;
  const repeated = (earlier: Payment) =>
    earlier.userId === member.id && earlier.product?.id === productId ? earlier : refuse('not-allowed');

  const earlier = await readRecord(server, 'payments', id);
  if (earlier) return { payment: repeated(earlier) };
  const pendingPayments = await readRecords(server, pendingPaymentsOf(member.id));
  if (pendingPayments.some((other) => other.product?.id === productId && awaitsAnswer(other)))
    refuse('payment-in-progress');
  const product = productOnSale(await readRecord(server, 'passProducts', productId), expectedPrice);
  const { venueId, venueName, games, price } = product;
  if ((await readRecord(server, 'venues', venueId))?.hidden !== false) refuse('product-unavailable');
  const opened = await openOrder(server, `${venueName} 이용권 ${games}게임`, {
    id,
    userId: member.id,
    provider,
    device,
    venueId,
    venueName,
    amount: price,
    bookingId: null,
    product,
    expiresAt: server.clock.now() + PAYMENT_HOLD,
  });
  return transact(server, async (work) => {
    activeMember(await work.find('users', member.id));
    const rival = await work.find('payments', id);
    if (rival) return { payment: repeated(rival) };
    await requireFreshPassId(work, id);
    return { payment: storePayment(work, opened) };
  });
};
