import { readRecords } from '@/services/firebase/records';
import { countRounds } from '@/services/firebase/rounds';
import { readOutbox } from '@/services/storage/roundOutbox';
import { bestFullRoundsOf, latestFullRoundsOf, latestRoundsOf } from '@domain/queries/rounds';
import type { Round } from '@domain/records/round';
import type { ServerRounds } from '@domain/round/logbook';
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import { STORED } from '../stored';

/** The same few documents, however many rounds there are. */
async function readFirstPage(userId: string): Promise<ServerRounds> {
  const page = latestRoundsOf(userId);
  const reading = readRecords(page);
  const [latest, count, ...notable] = await Promise.all([
    reading,
    reading.then(({ length }) => (length === page.limit ? countRounds(userId) : null)),
    readRecords(latestFullRoundsOf(userId)),
    readRecords(bestFullRoundsOf(userId)),
  ]);
  return { latest, overall: count === null ? null : { count, notable: notable.flat() } };
}

export const serverRoundsQuery = (userId: string) =>
  infiniteQueryOptions({
    queryKey: ['logbook'],
    queryFn: async ({ pageParam }): Promise<ServerRounds> =>
      pageParam
        ? { latest: await readRecords(latestRoundsOf(userId), pageParam), overall: null }
        : readFirstPage(userId),
    initialPageParam: null as Round | null,
    getNextPageParam: ({ latest }) => (latest.length === latestRoundsOf(userId).limit ? latest.at(-1) : null),
    ...STORED,
  });

export const outboxQuery = (userId: string) =>
  queryOptions({ queryKey: ['outbox'], queryFn: () => readOutbox(userId), networkMode: 'always' });
