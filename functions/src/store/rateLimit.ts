import { refuse } from '@domain/refusal';
import { instantOf } from '@domain/time';
import { keyedHash } from '../keyedHash';
import type { Work } from './Work';

export interface RateLimit {
  /** What is counted. Stored only as a keyed hash. */
  key: string;
  most: number;
  /** The window's length in milliseconds. */
  per: number;
}

const A_KOREAN_MIDNIGHT = instantOf('2020-01-01');

/** Counts a use against each limit, or refuses with `retryAt`. Negative `uses` hand them back. */
export async function countAgainst(work: Work, limits: RateLimit[], uses = 1) {
  const windows = limits.map(({ key, most, per }) => {
    const end = work.now - ((work.now - A_KOREAN_MIDNIGHT) % per) + per;
    return { most, end, id: keyedHash(work.server, 'rate', key, end) };
  });
  await work.preload(windows.map(({ id }) => ['rateCounters', id]));
  for (const { id, most, end } of windows) {
    const count = Math.max(0, ((await work.find('rateCounters', id))?.count ?? 0) + uses);
    if (count > most) refuse('rate-limited', { retryAt: end });
    work.put('rateCounters', { id, count, deleteAt: new Date(end) });
  }
}
