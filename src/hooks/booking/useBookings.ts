import { useMember } from '@/contexts/SessionContext';
import { mapLoaded, type Loadable } from '@/utils/loadable';
import { asOf, isLive } from '@domain/booking/lifecycle';
import { lastBookingBy, liveBookingsOf, pastBookingsOf } from '@domain/queries/bookings';
import type { Booking } from '@domain/records/booking';
import { useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useLiveRecord, useLiveRecords } from '../useLive';
import { useNow } from '../useNow';
import { usePagedRecords } from '../usePagedRecords';

const UPCOMING = 'upcomingBookings';
const PAST = 'pastBookings';

const useLiveBookings = () => useLiveRecords(liveBookingsOf(useMember().id), UPCOMING);

/** One that time has ended stays listed, under its true status, until the server moves it to the past. */
export function useUpcomingBookings() {
  const now = useNow();
  return mapLoaded(useLiveBookings(), (bookings) => bookings.map((booking) => asOf(booking, now)));
}

export const useNextBooking = () =>
  mapLoaded(useUpcomingBookings(), (bookings) => ({ next: bookings.find(isLive) }));

export function usePastBookings() {
  const past = usePagedRecords(pastBookingsOf(useMember().id), PAST);
  const { refetch } = past;
  // A booking that leaves the live list has become a past one.
  const liveCount = useLiveBookings().data?.length;
  useEffect(() => void refetch({ cancelRefetch: false }), [liveCount, refetch]);
  return past;
}

/** The last one that the member made themselves. */
export const useLastBooking = () => useLiveRecords(lastBookingBy(useMember().id), 'lastBooking').data?.[0];

/** Until the server answers, and offline, it is the copy in the stored lists. */
export function useBooking(id: string): Loadable<Booking | null> {
  const client = useQueryClient();
  const now = useNow();
  const live = useLiveRecord('bookings', id);
  const listed = [
    ...(client.getQueryData<Booking[]>(['list', UPCOMING]) ?? []),
    ...(client.getQueryData<InfiniteData<Booking[]>>(['pages', PAST])?.pages.flat() ?? []),
  ];
  const known = live.data === undefined ? listed.find((booking) => booking.id === id) : live.data;
  return { ...live, data: live.error ? undefined : known && asOf(known, now) };
}
