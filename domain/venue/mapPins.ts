// Which pins a map shows: venues that would overlap share one.
import Supercluster from 'supercluster';
import type { Listing } from './listing';
import { CLOSEST_ZOOM, cornersOf, toPixels, WORLD_SIZE, type Extent, type MapCamera } from './mapCamera';
import type { Point } from './regions';

export interface Pin extends Point {
  id: string;
  listings: Listing[];
  /** The zoom at which its venues part. Null for one venue, and for venues in one building. */
  partsAt: number | null;
  /** No neighbour is near enough to be covered by a name. */
  hasRoom: boolean;
}

/** How many times wider a pin is with its venue's name. */
export const NAMED_PIN_WIDTH = 1.7;
// A phone's map reports zoom 12 as 11.99.
const ZOOM_SLACK = 0.05;

/** Indexes the venues once, and returns what gives the pins of any view, from its middle outwards. */
export function pinsOver(listings: Listing[], pinSize: Extent) {
  const index = new Supercluster<{ listing: Listing }, object>({
    radius: pinSize.width,
    extent: WORLD_SIZE,
    maxZoom: CLOSEST_ZOOM,
  }).load(
    listings.map((listing) => ({
      type: 'Feature',
      properties: { listing },
      geometry: { type: 'Point', coordinates: [listing.lon, listing.lat] },
    })),
  );

  function sharedPin(clusterId: number) {
    const partsAt = index.getClusterExpansionZoom(clusterId);
    return {
      id: `/${clusterId}`,
      listings: index.getLeaves(clusterId, Infinity).map(({ properties }) => properties.listing),
      partsAt: partsAt > CLOSEST_ZOOM ? null : partsAt,
    };
  }

  return (camera: MapCamera, map: Extent): Pin[] => {
    const { southWest, northEast } = cornersOf(camera, map);
    const level = Math.min(Math.floor(camera.zoom + ZOOM_SLACK), CLOSEST_ZOOM);
    const middle = toPixels(camera, camera.zoom);
    const placed = index
      .getClusters([southWest.lon, southWest.lat, northEast.lon, northEast.lat], level)
      .map(({ properties, geometry }) => {
        const [lon = 0, lat = 0] = geometry.coordinates;
        const { x, y } = toPixels({ lat, lon }, camera.zoom);
        const venues =
          'listing' in properties
            ? { id: properties.listing.id, listings: [properties.listing], partsAt: null }
            : sharedPin(properties.cluster_id);
        return { x: x - middle.x, y: y - middle.y, pin: { ...venues, lat, lon } };
      });
    const namedWidth = pinSize.width * NAMED_PIN_WIDTH;
    return placed
      .sort((a, b) => Math.hypot(a.x, a.y) - Math.hypot(b.x, b.y))
      .map(({ x, y, pin }) => ({
        ...pin,
        hasRoom:
          Math.abs(x) <= (map.width - namedWidth) / 2 &&
          !placed.some(
            (other) =>
              other.pin !== pin &&
              Math.abs(other.x - x) < namedWidth &&
              Math.abs(other.y - y) < pinSize.height,
          ),
      }));
  };
}

/** The venue of a pin that has only one. */
export const loneVenueOf = ({ listings }: Pin) => (listings.length === 1 ? listings[0] : undefined);
