import type { Grade, Venue } from '@domain/records/venue';
import { randomUUID } from 'node:crypto';

export type VenueSketch = Partial<Venue> & { grades?: Grade[] };

/** An invented venue with one bay for each of `grades`. */
export function sketchVenue({ grades = ['standard'], id = randomUUID(), ...rest }: VenueSketch = {}): Venue {
  return {
    id,
    name: '솔밭 파크골프',
    address: '대구광역시 수성구 솔밭로 12, 2층',
    lat: 35.8582,
    lon: 128.6306,
    phone: '053-000-0012',
    openTime: '09:00',
    closeTime: '22:00',
    daysOff: [],
    closedDates: [],
    photos: [],
    slotMinutes: 10,
    minutesPerGame: 15,
    pricePerGame: { standard: 5000, premium: 7000, room: 9000, VIP: 12000 },
    bays: grades.map((grade, index) => ({
      id: `${id}-${index + 1}`,
      label: String(index + 1),
      grade,
      maxPlayers: 4,
    })),
    hidden: false,
    updatedAt: 0,
    ...rest,
  };
}
