import { checkIn } from '@domain/booking/arrival';
import { newBooking } from '@domain/booking/newBooking';
import { refuse } from '@domain/refusal';
import { placeGuest } from '@domain/staff/guestBooking';
import { businessDayAt } from '@domain/venue/hours';
import { repeatedRequest } from '../bookings/repeatedRequest';
import { storeBooking } from '../bookings/storeBooking';
import type { Handler } from '../calls/handler';
import { withVenueBook } from '../schedules/withVenueBook';
import { ownVenueId } from './ownVenue';

export const bookForGuest: Handler<'bookForGuest'> = (server, input, staff) =>
  withVenueBook(
    server,
    ownVenueId(staff, input.venueId),
    async (book) => {
      const { work, venue } = book;
      const { now } = work;
      const { id, games, headcount, name, phone } = input;
      const { requestDigest, existing } = await repeatedRequest(book, staff.id, input);
      if (existing) return { booking: existing };

      const day = businessDayAt(venue, input.start ?? now);
      const taken = await book.spansOn(day);
      const place = placeGuest(venue, taken, input, now);
      if (place.problem) refuse(place.problem);

      const source = input.start === null ? 'walkIn' : 'phone';
      const particulars = { id, start: place.period.start, games, headcount, requestDigest };
      const booking = newBooking(
        venue,
        place.bay,
        { ...particulars, source, ...(await book.issueCode(day)) },
        now,
      );
      if (booking.amount !== input.expectedTotal) refuse('price-changed', { total: booking.amount });

      work.put('bookingContacts', { id, venueId: venue.id, day, userId: null, name, phone });
      return {
        booking: await storeBooking(book, source === 'walkIn' ? checkIn(booking, taken, now) : booking),
      };
    },
    [['bookings', input.id]],
  );
