import { serverNow } from '@/services/clock';
import { readRecord } from '@/services/firebase/records';
import { isLive } from '@domain/booking/lifecycle';
import type { Booking } from '@domain/records/booking';
import { refuse } from '@domain/refusal';
import { playPeriod } from '@domain/schedule/availability';
import { requestProblem, weeklyRepeats } from '@domain/schedule/offers';
import { scheduleIdOf, spansOf } from '@domain/schedule/spans';
import { overlaps } from '@domain/time';
import { businessDayAt } from '@domain/venue/hours';
import { useNavigation } from '@react-navigation/native';
import { useAction } from '../useAction';
import { useBeginBooking } from './useBookingDraft';
import { useUpcomingBookings } from './useBookings';

async function nextFreeRepeat(last: Booking, ownBookings: Booking[]) {
  const venue = await readRecord('venues', last.venueId);
  if (!venue || venue.hidden) refuse('venue-hidden');
  for (const start of weeklyRepeats(venue, last, serverNow())) {
    if (ownBookings.some((own) => overlaps(own, playPeriod(start, last.games, venue.minutesPerGame))))
      continue;
    const schedule = await readRecord('schedules', scheduleIdOf(venue.id, businessDayAt(venue, start)));
    if (!requestProblem(venue, spansOf(schedule), { ...last, start }, serverNow())) return start;
  }
  return null;
}

/** Opens the summary on the next same weekday and time that is free, or the time step if none is. */
export function useBookAgain() {
  const navigation = useNavigation();
  const begin = useBeginBooking();
  const ownBookings = useUpcomingBookings().data?.filter(isLive) ?? [];
  return useAction(async (last: Booking) => {
    const { venueId, games, headcount, grade } = last;
    const start = await nextFreeRepeat(last, ownBookings);
    begin(venueId, { start, games, headcount, grade });
    navigation.navigate(start ? 'BookSummary' : 'BookTime', { venueId });
  });
}
