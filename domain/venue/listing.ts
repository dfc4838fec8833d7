import type { Venue, VenueHours } from '../records/venue';
import { gradesOnSale } from '../schedule/offers';
import { readAddress } from './regions';

/** What a device keeps of every venue: enough to search, count free bays and phone it offline. */
export interface Listing
  extends
    VenueHours,
    Pick<Venue, 'id' | 'name' | 'address' | 'lat' | 'lon' | 'phone' | 'slotMinutes' | 'minutesPerGame'> {
  regionId: string | null;
  photo: string | null;
  lowestPrice: number | null;
  bayIds: string[];
}

export const listingOf = (venue: Venue): Listing => ({
  id: venue.id,
  name: venue.name.normalize('NFC'),
  ...readAddress(venue.address, venue),
  lat: venue.lat,
  lon: venue.lon,
  phone: venue.phone,
  photo: venue.photos[0] ?? null,
  lowestPrice: gradesOnSale(venue)[0]?.price ?? null,
  openTime: venue.openTime,
  closeTime: venue.closeTime,
  daysOff: venue.daysOff,
  closedDates: venue.closedDates,
  slotMinutes: venue.slotMinutes,
  minutesPerGame: venue.minutesPerGame,
  bayIds: venue.bays.map((bay) => bay.id),
});
