import { REGIONS } from '@domain/venue/regions';
import { sketchVenue } from '../../dev/sample/sketchVenue';

const NAMES = [
  '솔밭',
  '느티나무',
  '해오름',
  '강변',
  '푸른언덕',
  '한마음',
  '꽃마루',
  '동백',
  '노을',
  '대숲',
  '달빛',
];
const GRADES = ['standard', 'standard', 'standard', 'standard', 'premium', 'premium', 'room', 'VIP'];

/** Invented venues of eight bays, spread over every district and stamped in batches as an import stamps them. */
export const manyVenues = (count, updatedAt) =>
  Array.from({ length: count }, (_, index) => {
    const region = REGIONS[index % REGIONS.length];
    return sketchVenue({
      name: `${NAMES[index % NAMES.length]} 스크린 파크골프 ${index}호점`,
      address: `${region.province.aliases[0]} ${region.name} 견본로 ${index}, 2층`,
      lat: Number((region.lat + Math.sin(index) * 0.03).toFixed(6)),
      lon: Number((region.lon + Math.cos(index) * 0.03).toFixed(6)),
      grades: GRADES,
      updatedAt: updatedAt + Math.floor(index / 70),
    });
  });

export async function storeVenues({ server: { db } }, venues) {
  for (let from = 0; from < venues.length; from += 500) {
    const batch = db.batch();
    for (const venue of venues.slice(from, from + 500)) batch.set(db.doc(`venues/${venue.id}`), venue);
    await batch.commit();
  }
}
