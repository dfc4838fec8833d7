import type { DueJob } from '../sweep/dueJob';

export const paymentJobs: DueJob[] = [];
