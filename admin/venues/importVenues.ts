import { everyPassProductAt } from '@domain/queries/operator';
import { liveVenueBookings } from '@domain/queries/staff';
import { storeVenue } from '@functions/schedules/storeVenue';
import { withVenueBook } from '@functions/schedules/withVenueBook';
import type { Server } from '@functions/server';
import { transact } from '@functions/store/transact';
import type { RecordKey, Work } from '@functions/store/Work';
import { isDeepStrictEqual } from 'node:util';
import pMap from 'p-map';
import type { SheetVenue } from '../sheet/venueOfRow';
import { newVenue, reviseVenue, type ImportedVenue, type Revision } from './reviseVenue';
import { venueIdOf } from './venueCode';

const VENUES_A_BATCH = 20;
const BATCHES_AT_ONCE = 4;

export interface Outcome extends Pick<Revision, 'changes' | 'kept'> {
  sheet: SheetVenue;
  result: 'new' | 'changed' | 'unchanged';
}

interface ImportOptions {
  dryRun: boolean;
  onBatch(outcomes: Outcome[]): void;
}

function putEntryAndBays(work: Work, { entry, addedBays, removedBays }: Revision) {
  work.put('venueSheetEntries', entry);
  for (const bay of addedBays)
    work.put('bays', { ...bay, venueId: entry.id, state: 'free', stateUpdatedAt: work.now });
  for (const bay of removedBays) work.remove('bays', bay.id);
}

const differs = (stored: ImportedVenue, { changes, entry }: Revision) =>
  changes.length > 0 || !isDeepStrictEqual(entry, stored.entry);

/** Creates the new venues and passes over the unchanged ones. A null outcome is a venue still to be changed. */
const createAndCompare = (server: Server, batch: SheetVenue[], dryRun: boolean) =>
  transact(server, async (work) => {
    const ids = batch.map(({ code }) => venueIdOf(code));
    await work.preload(
      ids.flatMap((id): RecordKey[] => [
        ['venues', id],
        ['venueSheetEntries', id],
      ]),
    );
    return pMap(batch, async (sheet): Promise<Outcome | null> => {
      const venue = await work.find('venues', venueIdOf(sheet.code));
      if (venue) {
        const stored = { venue, entry: await work.require('venueSheetEntries', venue.id) };
        const revision = reviseVenue(stored, sheet, []);
        return differs(stored, revision)
          ? null
          : { sheet, result: 'unchanged', changes: [], kept: revision.kept };
      }
      if (!dryRun) {
        const created = newVenue(sheet);
        putEntryAndBays(work, created);
        work.put('venues', { ...created.venue, updatedAt: work.now });
      }
      return { sheet, result: 'new', changes: [], kept: [] };
    });
  });

/**
 * Every booking reads the venue in its transaction, and this one writes it. So a booking that races a
 * bay's removal is either seen here, or is made against the venue without that bay.
 */
const changeVenue = (server: Server, sheet: SheetVenue, dryRun: boolean) =>
  withVenueBook(server, venueIdOf(sheet.code), async (book): Promise<Outcome> => {
    const { work, venue } = book;
    const stored = { venue, entry: await work.require('venueSheetEntries', venue.id) };
    const revision = reviseVenue(stored, sheet, await work.query(liveVenueBookings(venue.id)));
    const { changes, kept } = revision;
    if (!dryRun && differs(stored, revision)) {
      putEntryAndBays(work, revision);
      const misnamed = venue.name === sheet.name ? [] : await work.query(everyPassProductAt(venue.id));
      for (const product of misnamed) work.put('passProducts', { ...product, venueName: sheet.name });
      if (changes.length > 0) await storeVenue(book, revision.venue);
    }
    return { sheet, result: changes.length > 0 ? 'changed' : 'unchanged', changes, kept };
  });

/** Each venue is stored whole or not at all, so an import that was cut short can simply be run again. */
export async function importVenues(server: Server, sheets: SheetVenue[], { dryRun, onBatch }: ImportOptions) {
  const batches = Array.from({ length: Math.ceil(sheets.length / VENUES_A_BATCH) }, (_, index) =>
    sheets.slice(index * VENUES_A_BATCH, (index + 1) * VENUES_A_BATCH),
  );
  const importBatch = async (batch: SheetVenue[]) => {
    const settled = await createAndCompare(server, batch, dryRun);
    const outcomes = await pMap(
      batch,
      (sheet, index) => settled[index] ?? changeVenue(server, sheet, dryRun),
      {
        concurrency: BATCHES_AT_ONCE,
      },
    );
    onBatch(outcomes);
    return outcomes;
  };
  return (await pMap(batches, importBatch, { concurrency: BATCHES_AT_ONCE })).flat();
}
