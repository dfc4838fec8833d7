// The frame of the three booking steps.
import { useWording } from '@/i18n/useWording';
import { space } from '@/theme/metrics';
import { palette } from '@/theme/palette';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { PageFrame } from '../layout/PageFrame';

const STEPS = [1, 2, 3] as const;

export function StepFrame({
  step,
  ...page
}: ComponentProps<typeof PageFrame> & { step: (typeof STEPS)[number] }) {
  const { t } = useWording();
  const progress = (
    <View aria-hidden style={styles.progress}>
      {STEPS.map((each) => (
        <View key={each} style={[styles.step, each <= step && styles.reached]} />
      ))}
    </View>
  );
  return <PageFrame corner={t('booking.step', { step })} lead={progress} {...page} />;
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', gap: space.s },
  step: { flex: 1, height: 8, borderRadius: 4, backgroundColor: palette.divider },
  reached: { backgroundColor: palette.green },
});
