import { DEFAULT_GAMES, DEFAULT_HEADCOUNT } from '@domain/booking/limits';
import { quote } from '@domain/money/price';
import type { Venue } from '@domain/records/venue';
import { reasonOf } from '@domain/refusal';
import { firstBookableDay } from '@domain/schedule/offers';
import { placeGuest, type GuestRequest } from '@domain/staff/guestBooking';
import type { Instant } from '@domain/time';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useCall } from '../useCall';
import { useSchedule } from '../venue/useSchedule';
import { useDeskDay } from './useDeskBookings';
import { useMinute } from './useMinute';

export interface GuestFormStart {
  walkIn: boolean;
  bayId?: string;
  day?: string;
}

/** A phone or walk-in booking being written. It previews with the rule that the server books by. */
export function useGuestForm(venue: Venue, from: GuestFormStart, onBooked: (bookingId: string) => void) {
  const now = useMinute();
  const { today, day: deskDay } = useDeskDay(venue, from.day);
  const [id] = useState(() => randomUUID());
  const [form, setForm] = useState(() => ({
    day: deskDay > today ? deskDay : firstBookableDay(venue, now),
    start: null as Instant | null,
    games: null as number | null,
    headcount: DEFAULT_HEADCOUNT,
    bayId: venue.bays.find((bay) => bay.id === from.bayId)?.id ?? null,
  }));
  const schedule = useSchedule(venue.id, from.walkIn ? today : form.day);
  // An earlier try went through though its answer was lost, and the form was changed since.
  const book = useCall('bookForGuest', (error) => reasonOf(error) === 'id-reused' && onBooked(id));

  const { start, headcount, bayId } = form;
  const placeWith = (change: Partial<GuestRequest> & { games: number }) =>
    placeGuest(venue, schedule.data ?? {}, { start, headcount, bayId, ...change }, now);
  const lacksRoomForUsual = from.walkIn && placeWith({ games: DEFAULT_GAMES }).problem !== null;
  const games = form.games ?? (lacksRoomForUsual ? 1 : DEFAULT_GAMES);
  const hasStart = from.walkIn || start !== null;
  const place = hasStart && schedule.data ? placeWith({ games }) : null;
  const total = quote({
    pricePerGame: (place?.bay && venue.pricePerGame[place.bay.grade]) ?? 0,
    games,
  }).total;

  async function submit(guest: { name: string; phone: string }) {
    if (!place?.bay) return;
    const request = { start, games, headcount, bayId, grade: place.bay.grade };
    if (await book.run({ id, venueId: venue.id, ...request, ...guest, expectedTotal: total })) onBooked(id);
  }

  return {
    form: { ...form, games },
    change: (change: Partial<typeof form>) => setForm((current) => ({ ...current, ...change })),
    schedule,
    place,
    total,
    problemAt: (slot: Instant) => placeWith({ games, start: slot }).problem,
    fitsIn: (other: string) => !hasStart || placeWith({ games, bayId: other }).problem === null,
    submit,
    busy: book.busy,
    error: book.error,
  };
}
