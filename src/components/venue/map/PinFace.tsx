// How a pin looks: a venue's free bays in a bubble, or several venues in a gold disc.
import { useWording } from '@/i18n/useWording';
import { PIN_TAIL } from '@/theme/map';
import { radius } from '@/theme/metrics';
import { palette, tones } from '@/theme/palette';
import type { Extent } from '@domain/venue/mapCamera';
import type { Vacancy } from '@domain/venue/vacancy';
import { StyleSheet, View } from 'react-native';
import { Words } from '../../controls/Words';
import { TONE_OF_VACANCY } from '../venueWords';

interface VenuePinFaceProps {
  size: Extent;
  vacancy: Vacancy;
  /** Left out where pins are crowded. */
  name?: string;
}

export function VenuePinFace({ size, vacancy, name }: VenuePinFaceProps) {
  const { t } = useWording();
  const { text, ground } = vacancy.kind === 'free' ? tones.brand : tones[TONE_OF_VACANCY[vacancy.kind]];
  const edge = vacancy.kind === 'free' ? ground : text;
  const state = t(`venue.map.pins.${vacancy.kind}`, { count: 'count' in vacancy ? vacancy.count : 0 });
  return (
    <View style={[styles.pin, size]}>
      <View style={[styles.bubble, { backgroundColor: ground, borderColor: edge }]}>
        {name !== undefined && (
          <Words color={text} numberOfLines={1}>
            {name}
          </Words>
        )}
        <Words bold centered color={text}>
          {name === undefined ? state : state.replace('\n', ' ')}
        </Words>
      </View>
      <View style={[styles.tail, { borderTopColor: edge }]} />
    </View>
  );
}

export function SharedPinFace({ size, count }: { size: Extent; count: number }) {
  const { t } = useWording();
  return (
    <View style={[styles.pin, size]}>
      <View style={[styles.bubble, styles.shared]}>
        <Words bold centered color={tones.highlight.text}>
          {t('venue.map.pins.shared', { count })}
        </Words>
      </View>
      <View style={styles.tail} />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { alignItems: 'center' },
  bubble: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: 2,
    paddingHorizontal: 4,
    borderWidth: 2,
    borderRadius: radius.control,
  },
  shared: { borderRadius: 100, borderColor: palette.ink, backgroundColor: tones.highlight.ground },
  tail: {
    marginTop: -1,
    borderTopWidth: PIN_TAIL,
    borderLeftWidth: 8,
    borderRightWidth: 8,
    borderTopColor: palette.ink,
    borderLeftColor: 'transparent',
    borderRightColor: 'transparent',
  },
});
