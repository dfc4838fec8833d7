import { listingOf } from '@domain/venue/listing';
import { cameraOver, CLOSEST_ZOOM, degreesAcross, WHOLE_COUNTRY, zoomShowing } from '@domain/venue/mapCamera';
import { pinsOver } from '@domain/venue/mapPins';
import { sketchVenue } from '../../dev/sample/sketchVenue';
import { manyVenues } from '../support/manyVenues';

const MAP = { width: 390, height: 440 };
const PIN = { width: 92, height: 74 };
const venueAt = (lat, lon) => listingOf(sketchVenue({ lat, lon }));

test('the whole country is a few pins that hold every venue', () => {
  const pins = pinsOver(manyVenues(3000, 0).map(listingOf), PIN)(WHOLE_COUNTRY, MAP);
  expect(pins.length).toBeLessThan(15);
  expect(pins.flatMap(({ listings }) => listings)).toHaveLength(3000);
});

test('neighbours share a pin until the zoom at which it parts', () => {
  const pinsIn = pinsOver([venueAt(35.85, 128.63), venueAt(35.85, 128.64)], PIN);
  const [shared] = pinsIn({ lat: 35.85, lon: 128.63, zoom: 10 }, MAP);
  expect(shared.listings).toHaveLength(2);
  expect(pinsIn({ ...shared, zoom: shared.partsAt - 1 }, MAP)).toHaveLength(1);
  expect(pinsIn({ ...shared, zoom: shared.partsAt - 0.01 }, MAP)).toHaveLength(2);
});

test('venues in one building never part', () => {
  const venues = [venueAt(35.85, 128.63), venueAt(35.85, 128.63)];
  const pins = pinsOver(venues, PIN)(cameraOver(venues, MAP, PIN, CLOSEST_ZOOM), MAP);
  expect(pins).toMatchObject([{ partsAt: null, listings: { length: 2 } }]);
});

test('a framed view shows every venue, and one step closer would not', () => {
  const venues = [venueAt(37.5, 127), venueAt(35.2, 129.1)];
  const camera = cameraOver(venues, MAP, PIN, CLOSEST_ZOOM);
  expect(pinsOver(venues, PIN)(camera, MAP)).toHaveLength(2);
  expect(pinsOver(venues, PIN)({ ...camera, zoom: camera.zoom + 1 }, MAP).length).toBeLessThan(2);
});

test('a phone map’s width in degrees gives its zoom', () => {
  expect(degreesAcross(256, 1)).toBe(180);
  expect(zoomShowing(390, degreesAcross(390, 13))).toBeCloseTo(13);
});
