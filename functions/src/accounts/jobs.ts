import { stalledDeletions } from '@domain/queries/accounts';
import { dueJob } from '../sweep/dueJob';
import { eraseAccount } from './eraseAccount';

export const accountJobs = [dueJob(stalledDeletions, (server, { id }) => eraseAccount(server, id))];
