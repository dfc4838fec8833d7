// What the web's map draws beneath its names and pins.
import { mapColors } from '@/theme/map';
import { CLOSEST_ZOOM, FARTHEST_ZOOM, WHOLE_COUNTRY } from '@domain/venue/mapCamera';
import type { Point } from '@domain/venue/regions';
import {
  circle,
  circleMarker,
  layerGroup,
  map as createMap,
  polygon,
  type LatLngTuple,
  type Map as LeafletMap,
} from 'leaflet';
import 'leaflet/dist/leaflet.css';
import outline from '../../../../assets/data/outline.json';

// Named at every zoom. They are too small to carry their names, which stand this many lines lower.
export const ISLANDS = [
  { name: '울릉도', latin: 'Ulleungdo', lat: 37.55, lon: 130.87, lines: -0.7 },
  { name: '독도', latin: 'Dokdo', lat: 37.2417, lon: 131.8656, lines: 0.7 },
] as const;

export function drawCountry(element: HTMLElement) {
  const map = createMap(element, {
    center: [WHOLE_COUNTRY.lat, WHOLE_COUNTRY.lon],
    zoom: WHOLE_COUNTRY.zoom,
    minZoom: FARTHEST_ZOOM,
    maxZoom: CLOSEST_ZOOM,
    zoomControl: false,
    attributionControl: false,
    trackResize: false,
    // Leaflet drops a zoom that is asked for while another is animated.
    zoomAnimation: false,
  });
  const draw = (ring: number[][], fillColor: string, color: string) =>
    polygon(ring as LatLngTuple[], {
      fillColor,
      color,
      fillOpacity: 1,
      weight: 1.5,
      interactive: false,
    }).addTo(map);
  for (const ring of outline.north) draw(ring, mapColors.abroad, mapColors.abroad);
  for (const ring of outline.provinces) draw(ring, mapColors.land, mapColors.border);
  // Dokdo's outline is less than a pixel wide from afar.
  const [, dokdo] = ISLANDS;
  circleMarker([dokdo.lat, dokdo.lon], { radius: 2, color: mapColors.border, interactive: false }).addTo(map);
  return map;
}

const RING = { color: mapColors.ring, weight: 1.5, opacity: 0.5, fillOpacity: 0.07, interactive: false };

/** Rings around the place, one length of the scale bar apart. */
export const drawRings = (map: LeafletMap, { lat, lon }: Point, metres: number) =>
  layerGroup([1, 2, 3, 4].map((step) => circle([lat, lon], { ...RING, radius: step * metres }))).addTo(map);
