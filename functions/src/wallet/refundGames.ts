import { passRefundOf } from '@domain/money/passes';
import type { Pass, PassReceipt } from '@domain/records/wallet';
import { refuse } from '@domain/refusal';
import { randomUUID } from 'node:crypto';
import { settlePayment } from '../payments/settlePayment';
import { oweRefund } from '../payments/storePayment';
import type { Work } from '../store/Work';
import { issueReceipt } from './passReceipts';

export function requireRefundOf(pass: Pass, expectedAmount: number) {
  if (pass.gamesLeft === 0) refuse('no-games-left');
  if (passRefundOf(pass) !== expectedAmount) refuse('amount-changed');
}

/** Refunds a pass's unused games the way that it was paid: through its provider, or at the counter. */
export async function refundGames(
  work: Work,
  pass: Pass,
  receipt: Pick<PassReceipt, 'id' | 'staffId'> = { id: randomUUID(), staffId: null },
) {
  const amount = passRefundOf(pass);
  if (pass.paymentId) {
    const payment = await oweRefund(work, pass.paymentId, amount);
    work.afterCommit(() => settlePayment(work.server, payment));
  } else {
    await issueReceipt(work, pass, { ...receipt, kind: 'refund', amount });
  }
  return work.put('passes', { ...pass, gamesLeft: 0, gamesRefunded: pass.gamesRefunded + pass.gamesLeft });
}
