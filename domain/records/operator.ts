import type { VenueSettings } from './venue';

/** What both the operator's sheet and a venue's staff can set. */
export type SheetSettings = Omit<VenueSettings, 'closedDates'>;

/** What the last import said of a venue, which tells a staff edit from a change in the sheet. */
export interface VenueSheetEntry {
  /** The venue's id. */
  id: string;
  code: string;
  settings: SheetSettings;
  /** Numbers the bays' ids. None is used twice, so a new bay inherits nothing from a removed one. */
  baysIssued: number;
}

export interface OperatorCollections {
  venueSheetEntries: VenueSheetEntry;
}
