import * as arrival from '@domain/booking/arrival';
import { CHECK_IN_LEAD } from '@domain/booking/limits';
import { venueBookingsWithCode } from '@domain/queries/staff';
import { refuse } from '@domain/refusal';
import { covers } from '@domain/time';
import { businessDayAt } from '@domain/venue/hours';
import { reviseBooking } from '../bookings/changeBooking';
import type { Handler } from '../calls/handler';
import type { VenueBook } from '../schedules/VenueBook';
import { withVenueBook } from '../schedules/withVenueBook';
import { floorAt } from './ownVenue';

async function scanned({ work, venue }: VenueBook, bookingId: string) {
  const booking = (await work.find('bookings', bookingId)) ?? refuse('not-a-ticket');
  return booking.venueId === venue.id ? booking : refuse('other-venue');
}

// Around a day's boundary, the group at the counter may belong to the neighbouring business day.
async function withCode({ work, venue }: VenueBook, code: string) {
  const matches = await work.query(venueBookingsWithCode(venue.id, code));
  return (
    matches.find(({ start, end }) => covers({ start: start - CHECK_IN_LEAD, end }, work.now)) ??
    matches.find(({ day }) => day === businessDayAt(venue, work.now)) ??
    refuse('code-not-today')
  );
}

export const checkIn: Handler<'checkIn'> = (server, ticket, staff) =>
  withVenueBook(server, staff.staffVenueId, async (book) => {
    const { id, start } = await ('code' in ticket
      ? withCode(book, ticket.code)
      : scanned(book, ticket.bookingId));
    const { taken, now } = await floorAt(book, start);
    return { booking: await reviseBooking(book, id, (booking) => arrival.checkIn(booking, taken, now)) };
  });
