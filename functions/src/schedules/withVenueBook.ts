import type { Server } from '../server';
import { transact } from '../store/transact';
import type { RecordKey } from '../store/Work';
import { VenueBook } from './VenueBook';

/** The booking transaction. `alsoRead` names documents to fetch in the venue's round trip. */
export const withVenueBook = <Result>(
  server: Server,
  venueId: string,
  steps: (book: VenueBook) => Promise<Result>,
  alsoRead: RecordKey[] = [],
) =>
  transact(
    server,
    async (work) => {
      await work.preload([['venues', venueId], ...alsoRead]);
      const book = new VenueBook(work, await work.require('venues', venueId));
      const result = await steps(book);
      await book.store();
      return result;
    },
    venueId,
  );
