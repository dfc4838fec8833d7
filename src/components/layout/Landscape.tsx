import { drawMark, type MarkCrop } from '@/theme/mark';
import { SKIES } from '@/theme/palette';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SvgXml } from 'react-native-svg';

interface LandscapeProps {
  crop: MarkCrop;
  /** The same seed always gets the same sky. */
  seed?: string;
  style: StyleProp<ViewStyle>;
}

/** The mark as a picture that fills its box. */
export function Landscape({ crop, seed = '', style }: LandscapeProps) {
  const sky =
    SKIES[[...seed].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % SKIES.length] ?? SKIES[0];
  return (
    <View aria-hidden style={[styles.box, style]}>
      <SvgXml xml={drawMark(crop, sky)} width="100%" height="100%" />
    </View>
  );
}

const styles = StyleSheet.create({ box: { overflow: 'hidden' } });
