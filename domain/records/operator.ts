import type { VenueSettings } from './venue';

/** What the last import said of a venue, which tells a staff edit from a change in the sheet. */
export interface VenueSheetEntry {
  /** The venue's id. */
  id: string;
  code: string;
  settings: VenueSettings;
}

export interface OperatorCollections {
  venueSheetEntries: VenueSheetEntry;
}
