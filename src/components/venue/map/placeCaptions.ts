// Which place names the web's map prints: those in view that neither a pin nor another name would cover.
import { toPixels, type Extent } from '@domain/venue/mapCamera';
import { PROVINCES, REGIONS, type PlaceName, type Point } from '@domain/venue/regions';
import type { MapSurfaceProps } from './surface';

type Box = Extent & { x: number; y: number };

const DISTRICTS_FROM_ZOOM = 9;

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

interface CaptionRequest extends Omit<MapSurfaceProps, 'onMove'> {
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

  return (camera.zoom < DISTRICTS_FROM_ZOOM ? PROVINCE_POINTS : REGIONS).filter((place) => {
    if (!collide(boxAround(place, { width: 0, height: 0 }), view)) return false;
    const words = wordsFor(place);
    const width = (words.length * (words === place.name ? 0.9 : 0.55) + 0.3) * font.fontSize;
    const box = boxAround(place, { width, height: font.lineHeight });
    if (occupied.some((other) => collide(box, other))) return false;
    occupied.push(box);
    return true;
  });
}
