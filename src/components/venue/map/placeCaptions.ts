// Which place names the web's map prints: those in view that neither a pin nor another name would cover.
import { toPixels, type Extent } from '@domain/venue/mapCamera';
import { PROVINCES, REGIONS, type PlaceName, type Point } from '@domain/venue/regions';
import type { MapSurfaceProps } from './surface';

type Box = Extent & { x: number; y: number };

const DISTRICTS_FROM_ZOOM = 9;
/** From here on a district is large enough for its name to step aside, by this many lines down. */
const NUDGES_FROM_ZOOM = 11;
const NUDGES = [0, 1, -1, 2];

const middleOf = (points: Point[], axis: keyof Point) =>
  points.reduce((sum, point) => sum + point[axis], 0) / points.length;

const PROVINCE_POINTS = PROVINCES.map(({ name, latin, regions }) => ({
  name,
  latin,
  lat: middleOf(regions, 'lat'),
  lon: middleOf(regions, 'lon'),
}));

const collide = (a: Box, b: Box) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2;

interface CaptionRequest extends Omit<MapSurfaceProps, 'onMove' | 'origin'> {
  font: { fontSize: number; lineHeight: number };
  wordsFor(place: PlaceName): string;
}

export function placeCaptions({ camera, size, marks, here, font, wordsFor }: CaptionRequest) {
  const boxAround = (point: Point, extent: Extent): Box => ({ ...toPixels(point, camera.zoom), ...extent });
  const view = boxAround(camera, size);
  const occupied = marks
    .map((mark) => boxAround(mark, mark.size))
    .map((box) => ({ ...box, y: box.y + box.height / 2 }));
  if (here) occupied.push(boxAround(here, { width: 4 * font.fontSize, height: 3 * font.lineHeight }));

  const nudges = camera.zoom < NUDGES_FROM_ZOOM ? [0] : NUDGES;
  return (camera.zoom < DISTRICTS_FROM_ZOOM ? PROVINCE_POINTS : REGIONS).flatMap((place) => {
    if (!collide(boxAround(place, { width: 0, height: 0 }), view)) return [];
    const words = wordsFor(place);
    const width = (words.length * (words === place.name ? 0.9 : 0.55) + 0.3) * font.fontSize;
    const box = boxAround(place, { width, height: font.lineHeight });
    const clear = nudges
      .map((lines) => ({ ...box, y: box.y - lines * font.lineHeight, lines }))
      .find((nudged) => !occupied.some((other) => collide(nudged, other)));
    if (!clear) return [];
    occupied.push(clear);
    return { ...place, lines: clear.lines };
  });
}
