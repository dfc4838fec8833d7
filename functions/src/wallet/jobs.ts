import type { DueJob } from '../sweep/dueJob';

export const walletJobs: DueJob[] = [];
