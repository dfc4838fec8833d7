import { useWording } from '@/i18n/useWording';
import { MIN_TARGET, radius } from '@/theme/metrics';
import { tones } from '@/theme/palette';
import minus from '@iconify-icons/mdi/minus';
import plus from '@iconify-icons/mdi/plus';
import { StyleSheet, View } from 'react-native';
import { Row } from '../layout/Row';
import { Icon, type Glyph } from './Icon';
import { Touch } from './Touch';
import { Words } from './Words';

interface StepperProps {
  label: string;
  value: number;
  /** The value with its unit. */
  shown: string;
  min?: number;
  max: number;
  step?: number;
  onChange(value: number): void;
}

export function Stepper({ label, value, shown, min = 1, max, step = 1, onChange }: StepperProps) {
  const { t } = useWording();
  const key = (glyph: Glyph, spoken: string, next: number) => {
    const { text, ground } = next === value ? tones.muted : tones.soft;
    return (
      <Touch
        aria-label={spoken}
        disabled={next === value}
        onPress={() => onChange(next)}
        style={[styles.key, { backgroundColor: ground }]}
      >
        <Icon glyph={glyph} color={text} size={30} />
      </Touch>
    );
  };
  return (
    <Row spread>
      <Words bold>{label}</Words>
      <View style={styles.keys}>
        {key(minus, t('general.fewer', { label }), Math.max(min, value - step))}
        <Words size="title" centered aria-live="polite" style={styles.value}>
          {shown}
        </Words>
        {key(plus, t('general.more', { label }), Math.min(max, value + step))}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  keys: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
  },
  key: { width: MIN_TARGET, alignItems: 'center', borderRadius: radius.pill },
  value: { minWidth: 128, paddingHorizontal: 4 },
});
