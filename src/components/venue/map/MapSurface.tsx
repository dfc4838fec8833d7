// The phone's own map: Apple's on iOS, Google's on Android.
import { useWording } from '@/i18n/useWording';
import { degreesAcross, zoomShowing } from '@domain/venue/mapCamera';
import type { Point } from '@domain/venue/regions';
import { useEffect, useEffectEvent, useRef, useState, type PropsWithChildren } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, type MapMarker, type MapMarkerProps, type Region } from 'react-native-maps';
import { HereDot } from './HereDot';
import type { MapSurfaceProps } from './surface';

const GLIDE = 250;
/** The share of the map's width within which two views count as the same. */
const SAME_VIEW = 0.02;

const isSameView = (a: Region, b: Region) =>
  (['latitude', 'longitude', 'longitudeDelta'] as const).every(
    (measure) => Math.abs(a[measure] - b[measure]) < a.longitudeDelta * SAME_VIEW,
  );

type StillMarkerProps = PropsWithChildren<Omit<MapMarkerProps, 'coordinate'> & { at: Point }>;

/** Google's map pictures a marker's view on every frame unless told when to. */
function StillMarker({ at, children, ...marker }: StillMarkerProps) {
  const ref = useRef<MapMarker>(null);
  return (
    <Marker
      ref={ref}
      coordinate={{ latitude: at.lat, longitude: at.lon }}
      tracksViewChanges={false}
      {...marker}
    >
      <View collapsable={false} onLayout={() => Platform.OS === 'android' && ref.current?.redraw()}>
        {children}
      </View>
    </Marker>
  );
}

export function MapSurface({ size, camera, onMove, marks, here }: MapSurfaceProps) {
  const { t } = useWording();
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  const longitudeDelta = degreesAcross(size.width, camera.zoom);
  // The map fits the whole region in, so a flat one lets the width alone set the zoom.
  const wanted = {
    latitude: camera.lat,
    longitude: camera.lon,
    longitudeDelta,
    latitudeDelta: longitudeDelta / 10,
  };
  const shown = useRef(wanted);

  const follow = useEffectEvent(() => {
    if (!ready || isSameView(wanted, shown.current)) return;
    shown.current = wanted;
    map.current?.animateToRegion(wanted, GLIDE);
  });
  useEffect(() => follow(), [ready, camera.lat, camera.lon, camera.zoom]);

  function settle(region: Region) {
    if (!ready) return;
    shown.current = region;
    if (isSameView(wanted, region)) return;
    onMove({
      lat: region.latitude,
      lon: region.longitude,
      zoom: zoomShowing(size.width, region.longitudeDelta),
    });
  }

  return (
    <MapView
      ref={map}
      accessibilityLabel={t('venue.map.label')}
      initialRegion={wanted}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={settle}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      userInterfaceStyle="light"
      style={StyleSheet.absoluteFill}
    >
      {here && (
        <StillMarker at={here} anchor={{ x: 0.5, y: 0.5 }} title={t('venue.map.myLocation')}>
          <HereDot />
        </StillMarker>
      )}
      {marks.map((mark) => (
        <StillMarker
          // A marker is pictured once, so one that reads differently is a new marker.
          key={`${mark.id} ${mark.spoken} ${mark.size.width}`}
          at={mark}
          zIndex={1}
          anchor={{ x: 0.5, y: 1 }}
          centerOffset={{ x: 0, y: -mark.size.height / 2 }}
          accessibilityRole="button"
          accessibilityLabel={mark.spoken}
          onPress={mark.onPress}
        >
          {mark.content}
        </StillMarker>
      ))}
    </MapView>
  );
}
