// Listings as a device stores them: rows without field names, in parts. Any change here is a new format version.
import type { Listing } from './listing';

/** Keeps a part far below the 2 MB that Android can read as one entry. */
const ROWS_A_PART = 250;
/** Stands for the venue's id within a bay's. No document id holds a slash. */
const VENUE_ID = '/';

const toRow = (listing: Listing) =>
  [
    listing.id,
    listing.name,
    listing.address,
    listing.regionId,
    listing.lat,
    listing.lon,
    listing.phone,
    listing.photo,
    listing.lowestPrice,
    listing.openTime,
    listing.closeTime,
    listing.daysOff,
    listing.closedDates,
    listing.slotMinutes,
    listing.minutesPerGame,
    listing.bayIds.map((bayId) => bayId.replace(listing.id, VENUE_ID)),
  ] as const;
type PackedRow = ReturnType<typeof toRow>;

const fromRow = (row: PackedRow): Listing => ({
  id: row[0],
  name: row[1],
  address: row[2],
  regionId: row[3],
  lat: row[4],
  lon: row[5],
  phone: row[6],
  photo: row[7],
  lowestPrice: row[8],
  openTime: row[9],
  closeTime: row[10],
  daysOff: row[11],
  closedDates: row[12],
  slotMinutes: row[13],
  minutesPerGame: row[14],
  bayIds: row[15].map((bayId) => bayId.replace(VENUE_ID, () => row[0])),
});

export const packListings = (listings: Listing[]) =>
  Array.from({ length: Math.ceil(listings.length / ROWS_A_PART) }, (_, part) =>
    JSON.stringify(listings.slice(part * ROWS_A_PART, (part + 1) * ROWS_A_PART).map(toRow)),
  );

export const unpackListings = (parts: string[]) =>
  parts.flatMap((part) => (JSON.parse(part) as PackedRow[]).map(fromRow));
