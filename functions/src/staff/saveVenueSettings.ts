import { withSettings } from '@domain/staff/venueSettings';
import type { Handler } from '../calls/handler';
import { storeVenue } from '../schedules/storeVenue';
import { withVenueBook } from '../schedules/withVenueBook';
import { ownVenueId } from './ownVenue';

export const saveVenueSettings: Handler<'saveVenueSettings'> = (server, { venueId, change }, staff) =>
  withVenueBook(server, ownVenueId(staff, venueId), async (book) => {
    const outsideHours = await storeVenue(book, withSettings(book.venue, change, book.work.now));
    return { outsideHours: outsideHours.map(({ id }) => id) };
  });
