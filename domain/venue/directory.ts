// The device's copy of the venue list, and how it catches up with the server.
import { VENUES_A_PAGE, venuesChangedSince } from '../queries/venues';
import type { RecordQuery } from '../query';
import type { Venue } from '../records/venue';
import { MINUTE, type Instant } from '../time';
import { listingOf, type Listing } from './listing';

/** How long after its `updatedAt` a write may still commit. Firestore ends a transaction at 270 s. */
export const COMMIT_LAG = 5 * MINUTE;

export interface Directory {
  listings: Listing[];
  /** The first download has reached its end. */
  complete: boolean;
  /** The `updatedAt` that reading has reached. */
  readThrough: Instant;
  /** When it last went back for late commits. */
  lookedBackAt: Instant;
}

export const EMPTY_DIRECTORY: Directory = { listings: [], complete: false, readThrough: -1, lookedBackAt: 0 };

/**
 * Concurrent writers commit out of order, so a stamp behind `readThrough` can still turn up. Going back for
 * those on every visit would read a fresh import again each time, so it is done once a `COMMIT_LAG` at most.
 */
function startingPoint({ readThrough, lookedBackAt }: Directory, now: Instant) {
  if (lookedBackAt <= now && now < lookedBackAt + COMMIT_LAG) return { readThrough, lookedBackAt };
  return { readThrough: Math.min(readThrough, Math.min(lookedBackAt, now) - COMMIT_LAG), lookedBackAt: now };
}

function withChanges(listings: Listing[], changed: Venue[]) {
  if (changed.length === 0) return listings;
  const changedIds = new Set(changed.map(({ id }) => id));
  return [
    ...listings.filter(({ id }) => !changedIds.has(id)),
    ...changed.filter(({ hidden }) => !hidden).map(listingOf),
  ];
}

interface CatchUp {
  now: Instant;
  read(wanted: RecordQuery<'venues'>, after?: Venue): Promise<Venue[]>;
  /** After each page. Any of these can be stored and carried on from. */
  onProgress(directory: Directory): void;
}

export async function catchUp(known: Directory, { now, read, onProgress }: CatchUp) {
  let directory = { ...known, ...startingPoint(known, now) };
  const wanted = venuesChangedSince(directory.readThrough);
  let last: Venue | undefined;
  let ended = false;
  while (!ended) {
    const page = await read(wanted, last);
    last = page.at(-1) ?? last;
    ended = page.length < VENUES_A_PAGE;
    directory = {
      ...directory,
      listings: withChanges(directory.listings, page),
      complete: directory.complete || ended,
      // The next page may hold more venues with the same stamp.
      readThrough: last ? last.updatedAt - (ended ? 0 : 1) : directory.readThrough,
    };
    onProgress(directory);
  }
}
