import { businessDayAt } from '@domain/venue/hours';
import { withVenueBook } from '@functions/schedules/withVenueBook';

/** Closes a bay for the rest of a stretch of today, with no staff account. */
export const closeBay = (stage, venue, bay, end, reason) =>
  withVenueBook(stage.server, venue.id, (book) =>
    book.changeSpans(businessDayAt(venue, stage.now()), bay.id, (spans) => [
      ...spans,
      { kind: 'closed', start: stage.now() - 60_000, end, lapsesAt: null, ref: reason },
    ]),
  );
