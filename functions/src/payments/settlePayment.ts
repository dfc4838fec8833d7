import { refundOutstanding, withAnotherTry } from '@domain/money/payments';
import type { Payment } from '@domain/records/payment';
import type { Server } from '../server';
import { changePayment } from './changePayment';
import type { PaymentGateway } from './gateway';
import { recordStanding } from './recordStanding';

/** Whether the provider and our record now agree. */
async function reconcile(server: Server, gateway: PaymentGateway, claimed: Payment) {
  const { id, providerRef } = claimed;
  // Always asked first: an earlier refund may have gone through though its answer was lost.
  const standing = await gateway.lookUp(providerRef);
  if (standing.state === 'unknown') return false;
  const payment = await recordStanding(server, claimed, standing);
  if (!payment || refundOutstanding(payment) === 0) return true;
  if (standing.state !== 'paid') return false;

  const answer = await gateway.cancel(providerRef, {
    amount: refundOutstanding(payment),
    balance: payment.charged - payment.refunded,
    requestId: `${id}_${payment.refunded}_${payment.refundOwed}`,
  });
  const after = answer.state === 'paid' ? answer : await gateway.lookUp(providerRef);
  if (after.state !== 'paid') return false;
  await recordStanding(server, payment, after);
  return after.refunded >= payment.refundOwed;
}

/** Looks a due payment up and sends any refund that it owes. What stays unsettled is due again later. */
export async function settlePayment(server: Server, due: Pick<Payment, 'id' | 'venueId'>) {
  const claimed = await changePayment(server, due, (payment, { work: { now } }) =>
    payment.dueAt !== null && payment.dueAt <= now ? withAnotherTry(payment, now) : null,
  );
  if (!claimed) return;
  const { id, provider, tries, needsPerson } = claimed;
  const gateway = server.gateways[provider];
  if (gateway && (await reconcile(server, gateway, claimed))) {
    await changePayment(server, claimed, (payment) =>
      payment.retryAt === claimed.retryAt ? { ...payment, tries: 0, retryAt: null } : null,
    );
  } else {
    server.log[needsPerson ? 'error' : 'warn']('A payment is still unsettled', { id, provider, tries });
  }
}
