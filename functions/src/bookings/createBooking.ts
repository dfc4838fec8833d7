import { MAX_UNPAID_BOOKINGS, PAYMENT_HOLD } from '@domain/booking/limits';
import { newBooking } from '@domain/booking/newBooking';
import { payMethodOf } from '@domain/money/price';
import { refuse } from '@domain/refusal';
import { assignBay, fittingBays, startProblem } from '@domain/schedule/availability';
import { scheduleIdOf } from '@domain/schedule/spans';
import { dayOf } from '@domain/time';
import { businessDayAt } from '@domain/venue/hours';
import type { Handler } from '../calls/handler';
import { activeMember } from '../members/activeMember';
import { withVenueBook } from '../schedules/withVenueBook';
import { takeBenefits } from '../wallet/takeBenefits';
import { repeatedRequest } from './repeatedRequest';
import { storeBooking } from './storeBooking';

export const createBooking: Handler<'createBooking'> = (server, input, caller) =>
  withVenueBook(
    server,
    input.venueId,
    async (book) => {
      const { work, venue } = book;
      const { now } = work;
      const { id, start, games, headcount, cashMethod } = input;
      const member = activeMember(await work.find('users', caller.id));
      const { requestDigest, existing } = await repeatedRequest(book, member.id, input);
      if (existing) return { booking: existing };

      const problem = venue.hidden ? 'venue-hidden' : startProblem(venue, input, now);
      if (problem) refuse(problem);
      if (fittingBays(venue, input).length === 0) refuse('no-such-bay');
      const day = businessDayAt(venue, start);
      const bay = assignBay(venue, await book.spansOn(day), input, now) ?? refuse('slot-taken');

      const particulars = { id, start, games, headcount, requestDigest, ...(await book.issueCode(day)) };
      const plain = newBooking(venue, bay, { ...particulars, source: 'app' }, now);
      const { price, taken } = await takeBenefits(book, member.id, plain, input);
      if (price.total !== input.expectedTotal) refuse('price-changed', { total: price.total });

      const paysOnline = price.total > 0 && cashMethod !== 'onSite';
      if (paysOnline && !server.gateways[cashMethod]) refuse('method-unavailable');
      const unpaidAhead = Object.values(member.unpaidStarts).filter((unpaidStart) => unpaidStart > now);
      if (price.total > 0 && unpaidAhead.length >= MAX_UNPAID_BOOKINGS) refuse('too-many-unpaid');

      work.put('bookingContacts', {
        id,
        venueId: venue.id,
        day,
        userId: member.id,
        name: member.nickname,
        phone: member.phone,
      });
      return {
        booking: await storeBooking(book, {
          ...plain,
          ...taken,
          userId: member.id,
          hostNickname: member.nickname,
          payMethod: payMethodOf(price, cashMethod),
          paidAt: price.total === 0 ? now : null,
          ...(paysOnline && { status: 'pending', holdUntil: now + PAYMENT_HOLD }),
        }),
      };
    },
    [
      ['users', caller.id],
      ['bookings', input.id],
      ['schedules', scheduleIdOf(input.venueId, dayOf(input.start))],
    ],
  );
