import type { DueJob } from '../sweep/dueJob';

export const togetherJobs: DueJob[] = [];
