import { useMember } from '@/contexts/SessionContext';
import { mapLoaded, type Loadable } from '@/utils/loadable';
import { useOnline } from '@/utils/online';
import { asOf, isLive } from '@domain/booking/lifecycle';
import { lastBookingBy, liveBookingsOf, pastBookingsOf } from '@domain/queries/bookings';
import type { Booking } from '@domain/records/booking';
import { useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useLiveRecord, useLiveRecords } from '../useLive';
import { useNow } from '../useNow';
import { usePagedRecords } from '../usePagedRecords';

const UPCOMING = 'upcomingBookings';
const PAST = 'pastBookings';

const useLiveBookings = () => useLiveRecords(liveBookingsOf(useMember().id), UPCOMING);

/** Offline, time alone decides nothing: the booking may have been paid or checked in since the server was last heard. */
function useCurrentStatus() {
  const now = useNow();
  const online = useOnline();
  return (booking: Booking) => (online ? asOf(booking, now) : booking);
}

/** One that time has ended stays listed, under its true status, until the server moves it to the past. */
export function useUpcomingBookings() {
  const current = useCurrentStatus();
  return mapLoaded(useLiveBookings(), (bookings) => bookings.map(current));
}

export function useNextBooking() {
  const now = useNow();
  return mapLoaded(useUpcomingBookings(), (bookings) => ({
    next: bookings.find((booking) => isLive(booking) && now < booking.end),
  }));
}

/** Keeps both lists on the device whatever is on screen. The past is read only when missing, or when it has grown. */
export function useStoredBookings() {
  const liveCount = useLiveBookings().data?.length;
  const { data, refetch } = usePagedRecords(pastBookingsOf(useMember().id), PAST, { enabled: false });
  const isMissing = data === undefined;
  const before = useRef(liveCount);
  useEffect(() => {
    if (isMissing || (liveCount ?? 0) < (before.current ?? 0)) void refetch({ cancelRefetch: false });
    before.current = liveCount;
  }, [isMissing, liveCount, refetch]);
}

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
  const current = useCurrentStatus();
  const live = useLiveRecord('bookings', id);
  const listed = [
    ...(client.getQueryData<Booking[]>(['list', UPCOMING]) ?? []),
    ...(client.getQueryData<InfiniteData<Booking[]>>(['pages', PAST])?.pages.flat() ?? []),
  ];
  const known = live.data === undefined ? listed.find((booking) => booking.id === id) : live.data;
  return { ...live, data: live.error ? undefined : known && current(known) };
}
