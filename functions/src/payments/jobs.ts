import { duePayments } from '@domain/queries/payments';
import { dueJob } from '../sweep/dueJob';
import { settlePayment } from './settlePayment';

export const paymentJobs = [dueJob(duePayments, settlePayment)];
