import { refundOutstanding, withAnotherTry } from '@domain/money/payments';
import type { Payment } from '@domain/records/payment';
import type { Server } from '../server';
import { changePayment } from './changePayment';
import type { Standing } from './gateway';
import { recordStanding } from './recordStanding';

/** Returns null if the stored payment now matches the provider, or else the gateway response that prevented it. */
async function reconcilePayment(server: Server, claimed: Payment): Promise<Standing | null> {
  const { id, provider, providerRef, approvalAskedAt } = claimed;
  const gateway = server.gateways[provider];
  if (!gateway) return { state: 'unknown', cause: `No gateway is configured for provider "${provider}"` };
  // Always asked first: an earlier refund may have gone through though its answer was lost.
  let standing = await gateway.lookUp(providerRef);
  // Only gateway.confirm charges, so an order with no approvalAskedAt is unpaid even if the lookup fails.
  if (standing.state === 'unknown' && approvalAskedAt === null) standing = { state: 'open' };
  if (standing.state === 'unknown') return standing;
  const payment = await recordStanding(server, claimed, standing);
  if (!payment || refundOutstanding(payment) === 0) return null;
  if (standing.state !== 'paid') return standing;

  const answer = await gateway.cancel(providerRef, {
    amount: refundOutstanding(payment),
    balance: payment.charged - payment.refunded,
    requestId: `${id}_${payment.refunded}_${payment.refundOwed}`,
  });
  const after = answer.state === 'paid' ? answer : await gateway.lookUp(providerRef);
  if (after.state !== 'paid') return answer;
  await recordStanding(server, payment, after);
  return after.refunded >= payment.refundOwed ? null : answer;
}

/** Looks a due payment up and sends any refund that it owes. What stays unsettled is due again later. */
export async function settlePayment(server: Server, due: Pick<Payment, 'id' | 'venueId'>) {
  const claimed = await changePayment(server, due, (payment, { work: { now } }) =>
    payment.dueAt !== null && payment.dueAt <= now ? withAnotherTry(payment, now) : null,
  );
  if (!claimed) return;
  const { id, provider, tries, needsPerson } = claimed;
  const unresolvedResponse = await reconcilePayment(server, claimed);
  if (unresolvedResponse) {
    server.log[needsPerson ? 'error' : 'warn']('A payment is still unsettled', {
      id,
      provider,
      tries,
      ...unresolvedResponse,
    });
    return;
  }
  await changePayment(server, claimed, (payment) =>
    payment.retryAt === claimed.retryAt ? { ...payment, tries: 0, retryAt: null } : null,
  );
}
