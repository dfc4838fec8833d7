import { Refusal } from '@domain/refusal';
import { GrpcStatus } from 'firebase-admin/firestore';
import type { Server } from '../server';
import { Work } from './Work';

const CONTENTION: unknown[] = [GrpcStatus.ABORTED, GrpcStatus.RESOURCE_EXHAUSTED];

// A transaction that lost its locks mid-read is reported as invalid, not as aborted.
const lostTheRace = (error: unknown) =>
  error instanceof Error &&
  'code' in error &&
  (CONTENTION.includes(error.code) || /transaction (is invalid|has expired)/i.test(error.message));

/**
 * Runs `steps` in a transaction, perhaps more than once, and refuses with `busy` when out of retries.
 * Transactions that name the same `queue` wait their turn within this instance.
 */
export async function transact<Result>(
  server: Server,
  steps: (work: Work) => Promise<Result>,
  queue?: string,
): Promise<Result> {
  const run = () =>
    server.db.runTransaction(async (transaction) => {
      const work = new Work(server, transaction, server.clock.now());
      const result = await steps(work);
      work.stageWrites();
      return { result, followUps: work.followUps };
    });
  const { result, followUps } = await (queue ? server.inTurn(queue, run) : run()).catch((error: unknown) => {
    throw lostTheRace(error) ? new Refusal('busy') : error;
  });
  await Promise.all(
    followUps.map((followUp) =>
      followUp().catch((error: unknown) => server.log.error('A follow-up failed', { error: String(error) })),
    ),
  );
  return result;
}
