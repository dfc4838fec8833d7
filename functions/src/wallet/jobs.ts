import { membersWithLapsedPoints } from '@domain/queries/wallet';
import { transact } from '../store/transact';
import { dueJob } from '../sweep/dueJob';
import { expirePoints } from './pointLedger';

export const walletJobs = [
  dueJob(membersWithLapsedPoints, (server, { id }) => transact(server, (work) => expirePoints(work, id))),
];
