import { mapColors } from '@/theme/map';
import { CARD_SHADOW } from '@/theme/metrics';
import { palette } from '@/theme/palette';
import { StyleSheet, View } from 'react-native';

const HERE_DOT_SIZE = 26;

export const HereDot = () => <View style={styles.dot} />;

const styles = StyleSheet.create({
  dot: {
    width: HERE_DOT_SIZE,
    height: HERE_DOT_SIZE,
    borderRadius: HERE_DOT_SIZE / 2,
    borderWidth: 4,
    borderColor: palette.white,
    backgroundColor: mapColors.here,
    boxShadow: CARD_SHADOW,
  },
});
