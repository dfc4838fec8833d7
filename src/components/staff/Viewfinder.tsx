import { useWording } from '@/i18n/useWording';
import { radius } from '@/theme/metrics';
import { palette } from '@/theme/palette';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const CORNERS = 'M16 32V21q0-5 5-5h11M68 16h11q5 0 5 5v11M84 68v11q0 5-5 5H68M32 84H21q-5 0-5-5V68';

/** Frames the camera's picture, which is its child. */
export function Viewfinder({ children }: PropsWithChildren) {
  const { t } = useWording();
  return (
    <View role="img" accessible aria-label={t('staff.checkIn.camera')} style={styles.box}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {children}
      </View>
      <Svg aria-hidden width="100%" height="100%" viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Path d={CORNERS} fill="none" stroke={palette.gold} strokeWidth={2} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { aspectRatio: 1, overflow: 'hidden', borderRadius: radius.card, backgroundColor: palette.greenDeep },
});
