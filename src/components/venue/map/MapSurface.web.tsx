// The web's map: Leaflet over bundled outlines and place names, with no tile service.
import { useWording } from '@/i18n/useWording';
import { mapColors } from '@/theme/map';
import { useFontMetrics } from '@/theme/type';
import { CLOSEST_ZOOM, FARTHEST_ZOOM, toPixels, WHOLE_COUNTRY } from '@domain/venue/mapCamera';
import { circleMarker, map as createMap, polygon, type LatLngTuple, type Map as LeafletMap } from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import outline from '../../../../assets/data/outline.json';
import { Words } from '../../controls/Words';
import { placeWords } from '../venueWords';
import { HereDot } from './HereDot';
import { LeafletMark } from './LeafletMark.web';
import { placeCaptions } from './placeCaptions';
import { ScaleBar } from './ScaleBar';
import type { MapSurfaceProps } from './surface';

// Named at every zoom. They are too small to carry their names, which stand this many lines lower.
const ISLANDS = [
  { name: '울릉도', latin: 'Ulleungdo', lat: 37.55, lon: 130.87, lines: -0.7 },
  { name: '독도', latin: 'Dokdo', lat: 37.2417, lon: 131.8656, lines: 0.7 },
] as const;

function drawCountry(element: HTMLElement) {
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

export function MapSurface({ size, camera, onMove, marks, here }: MapSurfaceProps) {
  const wording = useWording();
  const { t } = wording;
  const font = useFontMetrics('body');
  const [map, setMap] = useState<LeafletMap | null>(null);
  const mount = useCallback((element: HTMLDivElement) => {
    const drawn = drawCountry(element);
    setMap(drawn);
    return () => void drawn.remove();
  }, []);

  const settle = useEffectEvent((moved: LeafletMap) => {
    const { lat, lng } = moved.getCenter();
    const shown = { lat, lon: lng, zoom: moved.getZoom() };
    const [from, to] = [toPixels(camera, camera.zoom), toPixels(shown, camera.zoom)];
    // Leaflet also reports the moves that it was told to make, rounded to a pixel.
    if (shown.zoom !== camera.zoom || Math.hypot(from.x - to.x, from.y - to.y) > 3) onMove(shown);
  });
  useEffect(() => {
    if (!map) return;
    map.invalidateSize().setView([camera.lat, camera.lon], camera.zoom, { animate: false });
    const report = () => settle(map);
    map.on('moveend', report);
    return () => void map.off('moveend', report);
  }, [map, camera.lat, camera.lon, camera.zoom, size.width, size.height]);

  const captions = placeCaptions({
    camera,
    size,
    font,
    marks,
    here,
    wordsFor: (place) => placeWords(wording, place),
  });
  return (
    <>
      <div ref={mount} role="region" aria-label={t('venue.map.label')} style={CANVAS} />
      <ScaleBar camera={camera} />
      {map && (
        <>
          {[...captions, ...ISLANDS].map((place) => (
            <LeafletMark key={`${place.name} ${place.lat}`} map={map} at={place}>
              <Words
                soft
                style={'lines' in place && { position: 'relative', top: place.lines * font.lineHeight }}
              >
                {placeWords(wording, place)}
              </Words>
            </LeafletMark>
          ))}
          {here && (
            <LeafletMark map={map} at={here}>
              <View style={[styles.here, { paddingTop: font.lineHeight }]}>
                <HereDot />
                <Words bold color={mapColors.here}>
                  {t('venue.map.myLocation')}
                </Words>
              </View>
            </LeafletMark>
          )}
          {marks.map((mark) => (
            <LeafletMark key={mark.id} map={map} at={mark} button={mark}>
              {mark.content}
            </LeafletMark>
          ))}
        </>
      )}
    </>
  );
}

const CANVAS = { position: 'absolute', inset: 0, zIndex: 0, background: mapColors.sea } as const;

const styles = StyleSheet.create({ here: { alignItems: 'center' } });
