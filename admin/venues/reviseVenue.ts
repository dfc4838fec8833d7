// What a row of the sheet makes of a stored venue.
import type { Booking } from '@domain/records/booking';
import type { SheetSettings, VenueSheetEntry } from '@domain/records/operator';
import type { BaySummary, Venue } from '@domain/records/venue';
import { hoursProblem } from '@domain/schedule/availability';
import type { SheetVenue } from '../sheet/venueOfRow';
import { koreanTimeOf } from '../terminal';
import { mergeSettings } from './mergeSettings';
import { reviseBays } from './reviseBays';
import { venueIdOf } from './venueCode';

const SLOT_MINUTES = 10;
/** Staff cannot edit these, so the sheet always decides. */
const DETAILS = ['name', 'address', 'lat', 'lon', 'phone', 'photos'] as const;

export interface ImportedVenue {
  venue: Venue;
  entry: VenueSheetEntry;
}

export interface Revision extends ImportedVenue {
  addedBays: BaySummary[];
  removedBays: BaySummary[];
  /** In words: what changed, and what stays although the sheet says otherwise. */
  changes: string[];
  kept: string[];
}

const settingsOf = (sheet: SheetVenue, earlier?: SheetSettings): SheetSettings => ({
  openTime: sheet.openTime,
  closeTime: sheet.closeTime,
  daysOff: sheet.daysOff,
  minutesPerGame: sheet.minutesPerGame,
  pricePerGame: { ...earlier?.pricePerGame, ...sheet.pricePerGame },
});

const bayName = ({ label, grade }: BaySummary) => `bay ${label} (${grade})`;

const fitsHours = (venue: Venue, booking: Booking) => !hoursProblem(venue, booking, booking.start);

export function reviseVenue(
  { venue, entry }: ImportedVenue,
  sheet: SheetVenue,
  liveBookings: Booking[],
): Revision {
  const details = DETAILS.map((field) => ({
    field,
    from: JSON.stringify(venue[field]),
    to: JSON.stringify(sheet[field]),
  })).filter(({ from, to }) => from !== to);
  const settings = mergeSettings(venue, entry.settings, sheet);
  const stranded = liveBookings.filter(
    (booking) => fitsHours(venue, booking) && !fitsHours(settings.merged, booking),
  );
  const bookedBayIds = liveBookings.map(({ bayId }) => bayId);
  const { bays, added, removed, spared } = reviseBays(venue, sheet.bayCounts, entry.baysIssued, bookedBayIds);
  return {
    venue: {
      ...settings.merged,
      ...Object.fromEntries(details.map(({ field }) => [field, sheet[field]])),
      bays,
    },
    entry: {
      ...entry,
      code: sheet.code,
      settings: settingsOf(sheet, entry.settings),
      baysIssued: entry.baysIssued + added.length,
    },
    addedBays: added,
    removedBays: removed,
    changes: [
      ...details.map(({ field, from, to }) => `${field}: ${from} → ${to}`),
      ...settings.changes,
      ...removed.map((bay) => `${bayName(bay)} removed`),
      ...added.map((bay) => `${bayName(bay)} added`),
    ],
    kept: [
      ...settings.kept,
      ...spared.map((bay) => `${bayName(bay)}, which has bookings ahead`),
      ...stranded.map(({ start }) => `a booking at ${koreanTimeOf(start)}, when the venue is now shut`),
    ],
  };
}

export function newVenue(sheet: SheetVenue): Revision {
  const { code, bayCounts, ...fields } = sheet;
  const id = venueIdOf(code);
  const venue = {
    ...fields,
    id,
    closedDates: [],
    slotMinutes: SLOT_MINUTES,
    bays: [],
    hidden: false,
    updatedAt: 0,
  };
  return reviseVenue({ venue, entry: { id, code, settings: settingsOf(sheet), baysIssued: 0 } }, sheet, []);
}
