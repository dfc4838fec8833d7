// The only writer of payments.
import { archiveEndsAt, withPaymentState } from '@domain/money/payments';
import type { Payment } from '@domain/records/payment';
import type { Work } from '../store/Work';

/** A deleted member's payment goes to the archive as soon as nothing is left to do for it. */
export function storePayment(work: Work, changed: Payment): Payment {
  const payment = withPaymentState(changed, work.now);
  if (payment.userId !== null || payment.dueAt !== null) return work.put('payments', payment);
  work.remove('payments', payment.id);
  work.put('archivedPayments', { ...payment, deleteAt: archiveEndsAt(work.now) });
  return payment;
}

// A venue can refund a booking after its member has gone.
async function takeFromArchive(work: Work, id: string): Promise<Payment> {
  const { deleteAt, ...payment } = await work.require('archivedPayments', id);
  work.remove('archivedPayments', id);
  return payment;
}

/** Records that more of a payment must go back. The sweep sends it, unless `settlePayment` is called first. */
export async function oweRefund(work: Work, id: string, amount: number) {
  const payment = (await work.find('payments', id)) ?? (await takeFromArchive(work, id));
  return storePayment(work, { ...payment, refundOwed: payment.refundOwed + amount });
}
