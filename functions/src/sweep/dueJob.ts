import type { RecordQuery } from '@domain/query';
import type { CollectionName, Collections } from '@domain/records/collections';
import type { Instant } from '@domain/time';
import pMap from 'p-map';
import type { Server } from '../server';
import { readPages } from '../store/reads';

const AT_ONCE = 10;

export type DueJob = (server: Server, now: Instant) => Promise<void>;

/**
 * Settles each record that is due. `settle` must read it again in a transaction, since sweeps overlap.
 * A record that fails is logged and stays due.
 */
export const dueJob =
  <Name extends CollectionName>(
    due: (now: Instant) => RecordQuery<Name>,
    settle: (server: Server, record: Collections[Name]) => Promise<unknown>,
  ): DueJob =>
  async (server, now) => {
    const wanted = due(now);
    const settleAlone = async (record: Collections[Name]) => {
      try {
        await settle(server, record);
      } catch (error) {
        server.log.error('A due record failed', {
          collection: wanted.collection,
          id: record.id,
          error: String(error),
        });
      }
    };
    for await (const page of readPages(server, wanted))
      await pMap(page, settleAlone, { concurrency: AT_ONCE });
  };
