import { matching, nearestFirst } from '@domain/venue/search';
import { useMemo } from 'react';
import { useLastBooking } from '../booking/useBookings';
import { useDirectory } from './useDirectory';
import { usePlace } from './usePlace';

/** The venues that match, nearest first. Without a place they start from the last one booked, and have no distance. */
export function useVenueSearch(typed: string) {
  const { data: directory, error, refetch } = useDirectory();
  const place = usePlace();
  const { point } = place;
  const lastBooking = useLastBooking();
  const usualId = point ? undefined : lastBooking?.venueId;
  const listings = directory?.listings;

  const ordered = useMemo(() => {
    const usual = listings?.find(({ id }) => id === usualId);
    const venues = nearestFirst(listings ?? [], usual ?? point);
    return usual ? venues.map((venue) => ({ ...venue, metres: null })) : venues;
  }, [listings, point, usualId]);
  const found = useMemo(() => matching(ordered, typed), [ordered, typed]);

  const partial = !directory?.complete;
  // A list about to be sorted again would move under the finger.
  const waiting = (place.pending && !typed) || (partial && found.length === 0);
  return { data: waiting ? undefined : found, error, refetch, partial, place };
}
