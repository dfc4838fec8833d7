import type { Booking } from '@domain/records/booking';
import type { Work } from '../store/Work';
import { oweRefund } from './storePayment';

/** Records on the payment that a newly refunded booking's money must go back. */
export async function alignPayment(work: Work, before: Booking | null, { refund, paymentId }: Booking) {
  if (!before?.refund && refund?.online && paymentId) await oweRefund(work, paymentId, refund.online);
}
