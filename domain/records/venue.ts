import type { ClockTime, Day, Instant } from '../time';

export const GRADES = ['standard', 'premium', 'room', 'VIP'] as const;
export type Grade = (typeof GRADES)[number];
export type BayState = 'free' | 'inUse' | 'booked' | 'closed';
/** Why a bay is closed: the `ref` of its `closed` span. */
export const CLOSURE_REASONS = ['repair', 'cleaning', 'event', 'other'] as const;

/** What a venue lists of each bay, so that a booking reads no bay documents. */
export interface BaySummary {
  id: string;
  /** The number on the bay, without a unit: "2". */
  label: string;
  grade: Grade;
  maxPlayers: number;
}

export interface Bay extends BaySummary {
  venueId: string;
  state: BayState;
  stateUpdatedAt: Instant;
}

export interface VenueHours {
  openTime: ClockTime;
  /** At or before `openTime` means on the next day. */
  closeTime: ClockTime;
  /** Weekdays, 0 for Sunday. */
  daysOff: number[];
  closedDates: Day[];
}

/** What staff may change. */
export interface VenueSettings extends VenueHours {
  minutesPerGame: number;
  pricePerGame: Partial<Record<Grade, number>>;
}

export interface Venue extends VenueSettings {
  id: string;
  name: string;
  address: string;
  lat: number;
  lon: number;
  phone: string;
  photos: string[];
  slotMinutes: number;
  bays: BaySummary[];
  /** Hidden venues stay stored, so that devices learn of the change. */
  hidden: boolean;
  updatedAt: Instant;
}

/** One venue's taken time on one business day. Any member can read it, so it holds nothing personal. */
export interface Schedule {
  id: string;
  venueId: string;
  day: Day;
  /** Each bay's packed spans by bay id. */
  bays: Record<string, string>;
  codesIssued: number;
  /** When the bays' states were last stored, and when one changes next. */
  updatedAt: Instant;
  dueAt: Instant | null;
}
