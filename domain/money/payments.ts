// The life of an online payment: what follows from its facts, and when it is looked at next.
import type { Payment } from '../records/payment';
import { DAY, HOUR, MINUTE, SECOND, type Instant } from '../time';

/** Twice as long as a gateway waits for an approval. */
const ANSWER_WAIT = 30 * SECOND;
/** KakaoPay keeps an unpaid order for 15 minutes. */
const ORDER_LIFE = 20 * MINUTE;
const TRIES_BEFORE_A_PERSON = 5;
const FIVE_YEARS = (5 * 365 + 2) * DAY;

export const refundOutstanding = ({ refundOwed, refunded }: Payment) => Math.max(0, refundOwed - refunded);

/** Approval was asked for, so money may have moved. */
export const awaitsAnswer = (payment: Payment | null | undefined) =>
  payment?.status === 'pending' && payment.approvalAskedAt !== null;

function statusOf({ charged, refunded, failure }: Payment): Payment['status'] {
  if (charged > 0) return refunded >= charged ? 'refunded' : 'succeeded';
  return failure ? 'failed' : 'pending';
}

function workStartsAt(payment: Payment, now: Instant): Instant | null {
  if (refundOutstanding(payment) > 0) return now;
  if (payment.charged > 0 || payment.closed) return null;
  // Even a clear failure gets a last look, once the order can no longer change.
  if (payment.failure) return payment.createdAt + ORDER_LIFE;
  return payment.approvalAskedAt === null ? payment.expiresAt : payment.approvalAskedAt + ANSWER_WAIT;
}

export function withPaymentState(payment: Payment, now: Instant): Payment {
  const startsAt = workStartsAt(payment, now);
  return {
    ...payment,
    status: statusOf(payment),
    needsPerson: startsAt !== null && payment.tries >= TRIES_BEFORE_A_PERSON,
    dueAt: startsAt === null ? null : Math.max(startsAt, payment.retryAt ?? 0),
  };
}

/** Counted before the try, so that the wait also keeps a second worker away from the provider. */
export const withAnotherTry = (payment: Payment, now: Instant): Payment => ({
  ...payment,
  tries: payment.tries + 1,
  retryAt: now + Math.min(2 ** payment.tries * MINUTE, HOUR),
});

/** The payment once its provider has said that it took nothing, so far or for good. */
export function reportedUnpaid(payment: Payment, state: 'open' | 'declined', now: Instant): Payment {
  if (payment.charged > 0) return payment;
  const { approvalAskedAt, expiresAt, createdAt } = payment;
  const waitedOut = now >= (approvalAskedAt === null ? expiresAt : approvalAskedAt + ANSWER_WAIT);
  if (state === 'open' && !waitedOut) return payment;
  const silence = approvalAskedAt === null ? 'tooLate' : 'unanswered';
  return {
    ...payment,
    failure: payment.failure ?? (state === 'declined' ? 'declined' : silence),
    closed: now >= createdAt + ORDER_LIFE,
  };
}

export const archiveEndsAt = (now: Instant) => new Date(now + FIVE_YEARS);
