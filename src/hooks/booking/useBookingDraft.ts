// The choices made so far in the booking steps. They survive Back, a reload and a taken slot.
import { DEFAULT_GAMES, DEFAULT_HEADCOUNT } from '@domain/booking/limits';
import type { Grade } from '@domain/records/venue';
import type { Instant } from '@domain/time';
import { randomUUID } from 'expo-crypto';
import { useStoredValue } from '../useStoredValue';

export interface BookingChoices {
  start: Instant | null;
  games: number;
  headcount: number;
  /** Null takes the cheapest that is free. */
  grade: Grade | null;
}

interface BookingDraft extends BookingChoices {
  /** The booking's id. It stays the same through every retry, so that they make one booking. */
  id: string;
  venueId: string;
}

const USUAL: BookingChoices = {
  start: null,
  games: DEFAULT_GAMES,
  headcount: DEFAULT_HEADCOUNT,
  grade: null,
};
const freshDraft = (venueId: string): BookingDraft => ({ ...USUAL, id: randomUUID(), venueId });
const useStoredDraft = () => useStoredValue<BookingDraft>('bookingDraft');

export function useBeginBooking() {
  const [, setDraft] = useStoredDraft();
  return (venueId: string, choices: Partial<BookingChoices> = {}) =>
    setDraft({ ...freshDraft(venueId), ...choices });
}

export function useBookingDraft(venueId: string) {
  const [stored, setDraft] = useStoredDraft();
  const draft = stored?.venueId === venueId ? stored : null;
  return {
    id: draft?.id,
    choices: draft ?? USUAL,
    choose: (change: Partial<BookingChoices>) =>
      setDraft((current) => ({
        ...(current?.venueId === venueId ? current : freshDraft(venueId)),
        ...change,
      })),
    discard: () => setDraft(null),
  };
}
