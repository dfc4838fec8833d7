import { refuse } from '@domain/refusal';
import { closureOf, daysOfClosure, latestClosureEnd } from '@domain/schedule/closure';
import { scheduleIdOf, type Span } from '@domain/schedule/spans';
import { dayOf, floorToMinute } from '@domain/time';
import { isDeepStrictEqual } from 'node:util';
import type { Handler } from '../calls/handler';
import type { VenueBook } from '../schedules/VenueBook';
import { withVenueBook } from '../schedules/withVenueBook';
import { bayOf, ownVenueId } from './ownVenue';

async function replaceClosure(book: VenueBook, bayId: string, next: Span | null) {
  const { work, venue } = book;
  const { id } = bayOf(book, bayId);
  async function changeDaysOf(closure: Span, change: (spans: Span[]) => Span[]) {
    const days = daysOfClosure(closure);
    await work.preload(days.map((day) => ['schedules', scheduleIdOf(venue.id, day)]));
    for (const day of days) await book.changeSpans(day, id, change);
  }
  const current = closureOf(await book.spansOn(dayOf(work.now)), id, work.now);
  if (current)
    await changeDaysOf(current, (spans) => spans.filter((span) => !isDeepStrictEqual(span, current)));
  if (next) await changeDaysOf(next, (spans) => [...spans, next]);
  return {};
}

/** Stops sales from now until `until`. The bookings in that time stay, for staff to move or cancel. */
export const closeBay: Handler<'closeBay'> = (server, { venueId, bayId, until, reason }, staff) =>
  withVenueBook(server, ownVenueId(staff, venueId), (book) => {
    const { now } = book.work;
    if (until <= now) refuse('start-passed');
    if (until > latestClosureEnd(now)) refuse('too-far-ahead');
    return replaceClosure(book, bayId, {
      kind: 'closed',
      ref: reason,
      start: floorToMinute(now),
      end: until,
      lapsesAt: null,
    });
  });

export const reopenBay: Handler<'reopenBay'> = (server, { venueId, bayId }, staff) =>
  withVenueBook(server, ownVenueId(staff, venueId), (book) => replaceClosure(book, bayId, null));
