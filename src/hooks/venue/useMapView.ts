// Where the search's map looks, and the pins there. It frames the results until the member moves it.
import { usePinSize } from '@/theme/map';
import {
  cameraOver,
  CLOSEST_ZOOM,
  WHOLE_COUNTRY,
  withZoom,
  type Extent,
  type MapCamera,
} from '@domain/venue/mapCamera';
import { pinsOver } from '@domain/venue/mapPins';
import type { Point } from '@domain/venue/regions';
import type { FoundVenue } from '@domain/venue/search';
import { useMemo, useState } from 'react';
import type { Place } from './usePlace';

const NEIGHBOURHOOD_ZOOM = 13;
const NEAREST_FRAMED = 5;
/** In metres. Framing a venue much farther than the nearest would shrink the neighbourhood to a dot. */
const WORTH_FRAMING = 10_000;

/** The place and its nearest venues; for a search, or without a place, every result. */
function pointsToFrame(venues: FoundVenue[], search: string, point: Point | null): Point[] {
  if (search || !point) return venues.map(({ listing }) => listing);
  const reach = (venues[0]?.metres ?? 0) + WORTH_FRAMING;
  const nearest = venues.slice(0, NEAREST_FRAMED).filter(({ metres }) => (metres ?? 0) <= reach);
  return [point, ...nearest.map(({ listing }) => listing)];
}

export function useMapView(venues: FoundVenue[], search: string, { point, region }: Place) {
  const pinSize = usePinSize();
  const [size, setSize] = useState<Extent | null>(null);
  const [moved, setMoved] = useState<{ camera: MapCamera; search: string; region: Point | null } | null>(
    null,
  );
  if (moved && (moved.search !== search || moved.region !== region)) setMoved(null);

  const framed = useMemo(
    () => size && cameraOver(pointsToFrame(venues, search, point), size, pinSize, NEIGHBOURHOOD_ZOOM),
    [venues, search, point, size, pinSize],
  );
  const pinsIn = useMemo(
    () =>
      pinsOver(
        venues.map(({ listing }) => listing),
        pinSize,
      ),
    [venues, pinSize],
  );
  const camera = moved?.camera ?? framed ?? WHOLE_COUNTRY;
  const moveTo = (next: MapCamera) => setMoved({ camera: next, search, region });

  return {
    size,
    pinSize,
    camera,
    pins: useMemo(() => (size ? pinsIn(camera, size) : []), [pinsIn, camera, size]),
    // A screen that another covers is laid out with no size.
    measure: ({ width, height }: Extent) => width > 0 && height > 0 && setSize({ width, height }),
    moveTo,
    zoomTo: (zoom: number) => moveTo(withZoom(camera, zoom)),
    /** Closes in on venues that share a pin. */
    part(points: Point[], partsAt: number) {
      if (!size) return;
      const over = cameraOver(points, size, pinSize, CLOSEST_ZOOM);
      moveTo(withZoom(over, Math.max(over.zoom, partsAt)));
    },
    centreOnDevice: (here: Point) => (search ? moveTo(withZoom(here, NEIGHBOURHOOD_ZOOM)) : setMoved(null)),
    reset: () => setMoved(null),
  };
}
