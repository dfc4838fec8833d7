// A map without streets gives no other sense of distance.
import { useWording } from '@/i18n/useWording';
import { space } from '@/theme/metrics';
import { palette } from '@/theme/palette';
import { StyleSheet, View } from 'react-native';
import { Words } from '../../controls/Words';
import { distanceWords } from '../venueWords';

export function ScaleBar({ metres, width }: { metres: number; width: number }) {
  return (
    <View aria-hidden style={styles.scale}>
      <Words soft>{distanceWords(useWording(), metres)}</Words>
      <View style={[styles.bar, { width }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { position: 'absolute', left: space.gutter, bottom: space.m, pointerEvents: 'none' },
  bar: { height: 8, borderWidth: 2, borderTopWidth: 0, borderColor: palette.inkSoft },
});
