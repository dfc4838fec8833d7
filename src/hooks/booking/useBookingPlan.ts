import type { Loadable } from '@/utils/loadable';
import type { BookingReason } from '@domain/calls/booking';
import type { Grade, Venue } from '@domain/records/venue';
import { playPeriod } from '@domain/schedule/availability';
import { gradesOnSale, requestProblem } from '@domain/schedule/offers';
import type { BaySpans } from '@domain/schedule/spans';
import type { Instant, Period } from '@domain/time';
import { businessDayAt } from '@domain/venue/hours';
import { useNow } from '../useNow';
import { useSchedule } from '../venue/useSchedule';
import { useVenue } from '../venue/useVenue';
import { useBookingDraft } from './useBookingDraft';

export interface BookingPlan {
  id: string;
  venue: Venue;
  taken: BaySpans;
  request: { start: Instant; games: number; headcount: number; grade: Grade };
  period: Period;
  pricePerGame: number;
  /** Why it cannot be booked as things stand. */
  problem: BookingReason | null;
  now: Instant;
}

/** The draft held against the live venue and schedule. `data` is null until a time is chosen. */
export function useBookingPlan(venueId: string): Loadable<BookingPlan | null> {
  const now = useNow();
  const { id, choices } = useBookingDraft(venueId);
  const { start, games, headcount } = choices;
  const venueSource = useVenue(venueId);
  const venue = venueSource.data;
  const schedule = useSchedule(venueId, venue && start ? businessDayAt(venue, start) : null);
  const taken = schedule.data;

  if (!id || !start) return { ...venueSource, data: null };
  if (!venue) return { ...venueSource, data: venue };
  if (!taken) return { ...schedule, data: undefined };

  const offers = gradesOnSale(venue).map(({ grade, price }) => {
    const request = { start, games, headcount, grade };
    return { request, pricePerGame: price, problem: requestProblem(venue, taken, request, now) };
  });
  const offer =
    offers.find(({ request }) => request.grade === choices.grade) ??
    offers.find(({ problem }) => !problem) ??
    offers[0];
  return {
    ...schedule,
    data: offer
      ? { ...offer, id, venue, taken, now, period: playPeriod(start, games, venue.minutesPerGame) }
      : null,
  };
}
