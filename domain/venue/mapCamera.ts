// What a map shows, in the Web Mercator zoom levels that every map shares.
import metresBetween from 'haversine-distance';
import type { Point } from './regions';

export const FARTHEST_ZOOM = 6;
export const CLOSEST_ZOOM = 17;
/** The world's width on screen at zoom 0. */
export const WORLD_SIZE = 256;

export interface MapCamera extends Point {
  zoom: number;
}

export interface Extent {
  width: number;
  height: number;
}

export const WHOLE_COUNTRY: MapCamera = { lat: 36.1, lon: 128.6, zoom: FARTHEST_ZOOM };

const RADIANS = Math.PI / 180;
const pixelsADegree = (zoom: number) => (WORLD_SIZE * 2 ** zoom) / 360;

/** `y` grows northwards. */
export const toPixels = ({ lat, lon }: Point, zoom: number) => ({
  x: lon * pixelsADegree(zoom),
  y: (Math.asinh(Math.tan(lat * RADIANS)) / RADIANS) * pixelsADegree(zoom),
});

const fromPixels = (x: number, y: number, zoom: number): Point => ({
  lat: Math.atan(Math.sinh((y / pixelsADegree(zoom)) * RADIANS)) / RADIANS,
  lon: x / pixelsADegree(zoom),
});

export const degreesAcross = (width: number, zoom: number) => width / pixelsADegree(zoom);
export const zoomShowing = (width: number, degrees: number) => Math.log2(degreesAcross(width, 0) / degrees);

export const withZoom = (camera: Point, zoom: number): MapCamera => ({
  lat: camera.lat,
  lon: camera.lon,
  zoom: Math.min(Math.max(zoom, FARTHEST_ZOOM), CLOSEST_ZOOM),
});

export function cornersOf(camera: MapCamera, { width, height }: Extent) {
  const { x, y } = toPixels(camera, camera.zoom);
  return {
    southWest: fromPixels(x - width / 2, y - height / 2, camera.zoom),
    northEast: fromPixels(x + width / 2, y + height / 2, camera.zoom),
  };
}

/** The closest view, up to `closest`, with room for a pin to stand on each point. */
export function cameraOver(points: Point[], map: Extent, pin: Extent, closest: number): MapCamera {
  if (points.length === 0) return WHOLE_COUNTRY;
  const pixels = points.map((point) => toPixels(point, 0));
  const spanOf = (axis: 'x' | 'y') => {
    const values = pixels.map((pixel) => pixel[axis]);
    const [low, high] = [Math.min(...values), Math.max(...values)];
    return { middle: (low + high) / 2, length: high - low };
  };
  const [across, up] = [spanOf('x'), spanOf('y')];
  const scale = Math.min(
    Math.max(map.width - pin.width, 1) / across.length,
    Math.max(map.height - pin.height * 1.5, 1) / up.length,
  );
  const zoom = Math.max(Math.min(Math.floor(Math.log2(scale)), closest), FARTHEST_ZOOM);
  return { ...fromPixels(across.middle, up.middle + pin.height / 3 / 2 ** zoom, 0), zoom };
}

const LONGEST_SCALE = 120;

/** A round distance that is about a thumb long on this view, and its width. */
export function scaleOf({ lat, zoom }: MapCamera) {
  const longest = metresBetween({ lat, lon: 0 }, { lat, lon: degreesAcross(LONGEST_SCALE, zoom) });
  const unit = 10 ** Math.floor(Math.log10(longest));
  const metres = [5 * unit, 2 * unit].find((round) => round <= longest) ?? unit;
  return { metres, width: (LONGEST_SCALE * metres) / longest };
}
