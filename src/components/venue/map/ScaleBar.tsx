// A map without streets gives no other sense of distance.
import { useWording } from '@/i18n/useWording';
import { space } from '@/theme/metrics';
import { palette } from '@/theme/palette';
import { degreesAcross, type MapCamera } from '@domain/venue/mapCamera';
import metresBetween from 'haversine-distance';
import { StyleSheet, View } from 'react-native';
import { Words } from '../../controls/Words';
import { distanceWords } from '../venueWords';

const LONGEST_BAR = 120;

export function ScaleBar({ camera: { lat, zoom } }: { camera: MapCamera }) {
  const longest = metresBetween({ lat, lon: 0 }, { lat, lon: degreesAcross(LONGEST_BAR, zoom) });
  const unit = 10 ** Math.floor(Math.log10(longest));
  const metres = [5 * unit, 2 * unit].find((round) => round <= longest) ?? unit;
  return (
    <View aria-hidden style={styles.scale}>
      <Words soft>{distanceWords(useWording(), metres)}</Words>
      <View style={[styles.bar, { width: (LONGEST_BAR * metres) / longest }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { position: 'absolute', left: space.gutter, bottom: space.m, pointerEvents: 'none' },
  bar: { height: 8, borderWidth: 2, borderTopWidth: 0, borderColor: palette.inkSoft },
});
