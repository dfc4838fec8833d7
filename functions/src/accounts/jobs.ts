import type { DueJob } from '../sweep/dueJob';

export const accountJobs: DueJob[] = [];
