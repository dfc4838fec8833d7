// The web's map: Leaflet over bundled outlines and place names, with no tile service.
import { useWording } from '@/i18n/useWording';
import { mapColors } from '@/theme/map';
import { useFontMetrics } from '@/theme/type';
import { scaleOf, toPixels } from '@domain/venue/mapCamera';
import type { Map as LeafletMap } from 'leaflet';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Words } from '../../controls/Words';
import { placeWords } from '../venueWords';
import { drawCountry, drawRings, ISLANDS } from './ground.web';
import { HereDot } from './HereDot';
import { LeafletMark } from './LeafletMark.web';
import { placeCaptions } from './placeCaptions';
import { ScaleBar } from './ScaleBar';
import type { MapSurfaceProps } from './surface';

export function MapSurface({ size, camera, onMove, marks, here, origin }: MapSurfaceProps) {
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

  const scale = scaleOf(camera);
  useEffect(() => {
    if (!map || !origin) return;
    const rings = drawRings(map, origin, scale.metres);
    return () => void rings.remove();
  }, [map, origin, scale.metres]);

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
      <ScaleBar {...scale} />
      {map && (
        <>
          {[...captions, ...ISLANDS].map((place) => (
            <LeafletMark key={`${place.name} ${place.lat}`} map={map} at={place}>
              <Words soft style={{ position: 'relative', top: place.lines * font.lineHeight }}>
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
