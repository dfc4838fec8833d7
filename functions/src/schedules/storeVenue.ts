import { spanOf } from '@domain/booking/lifecycle';
import { liveVenueBookings } from '@domain/queries/staff';
import type { Booking } from '@domain/records/booking';
import type { Venue, VenueHours } from '@domain/records/venue';
import { hoursProblem } from '@domain/schedule/availability';
import { daysTouchedBy } from '@domain/schedule/bayState';
import { businessDayAt } from '@domain/venue/hours';
import { isDeepStrictEqual } from 'node:util';
import { currentBooking } from '../bookings/changeBooking';
import { storeBooking } from '../bookings/storeBooking';
import type { VenueBook } from './VenueBook';

const calendarIn = (hours: VenueHours) => [hours.openTime, hours.closeTime, hours.daysOff, hours.closedDates];

// New hours can move the boundary between business days. A booking keeps its time, price and code.
async function refileLiveBookings(book: VenueBook) {
  const { work, venue } = book;
  const live: Booking[] = [];
  for (const { id } of await work.query(liveVenueBookings(venue.id))) {
    const booking = await currentBooking(book, id);
    const span = spanOf(booking);
    if (!span) continue;
    const day = businessDayAt(venue, booking.start);
    const isInPlace =
      day === booking.day && isDeepStrictEqual(daysTouchedBy(venue, span), booking.scheduleDays);
    live.push(isInPlace ? booking : await storeBooking(book, { ...booking, day }));
  }
  return live;
}

/** Stores a change to the book's venue. Returns the live bookings that a changed calendar would not have allowed, soonest first. */
export async function storeVenue(book: VenueBook, changed: Venue): Promise<Booking[]> {
  const { work, venue: before } = book;
  book.venue = work.put('venues', { ...changed, updatedAt: work.now });
  if (isDeepStrictEqual(calendarIn(before), calendarIn(changed))) return [];
  const live = await refileLiveBookings(book);
  return live.filter((booking) => hoursProblem(changed, booking, work.now)).sort((a, b) => a.start - b.start);
}
