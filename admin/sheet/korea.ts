/** South Korea in rectangles. A single one would take in Fukuoka, Tsushima and Kaesong. */
const AREAS = {
  mainland: { south: 34.9, north: 37.85, west: 125.9, east: 129.6 },
  southCoast: { south: 33.9, north: 34.9, west: 125, east: 128.9 },
  border: { south: 37.85, north: 38.35, west: 126.65, east: 128.9 },
  goseong: { south: 38.35, north: 38.62, west: 128.2, east: 128.6 },
  jeju: { south: 33.1, north: 33.6, west: 126.1, east: 127 },
  ulleungAndDokdo: { south: 37.2, north: 37.6, west: 130.7, east: 131.9 },
  westSeaIslands: { south: 37.6, north: 38, west: 124.6, east: 125.8 },
};

export const isInKorea = (lat: number, lon: number) =>
  Object.values(AREAS).some(
    ({ south, north, west, east }) => lat >= south && lat <= north && lon >= west && lon <= east,
  );
