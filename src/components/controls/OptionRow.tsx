// A full-width radio button, tick box or switch.
import { space } from '@/theme/metrics';
import checkCircle from '@iconify-icons/mdi/check-circle';
import boxBlank from '@iconify-icons/mdi/checkbox-blank-outline';
import boxMarked from '@iconify-icons/mdi/checkbox-marked';
import circle from '@iconify-icons/mdi/circle-outline';
import minusCircle from '@iconify-icons/mdi/minus-circle-outline';
import switchOn from '@iconify-icons/mdi/toggle-switch';
import switchOff from '@iconify-icons/mdi/toggle-switch-off-outline';
import { StyleSheet, View } from 'react-native';
import { Row } from '../layout/Row';
import { ChoiceFrame, type Selectable } from './Choice';
import { Icon } from './Icon';
import { Words } from './Words';

const MARKS = {
  radio: { on: checkCircle, off: circle, size: 28 },
  checkbox: { on: boxMarked, off: boxBlank, size: 32 },
  switch: { on: switchOn, off: switchOff, size: 40 },
};

interface OptionRowProps extends Selectable {
  selected: boolean;
  role?: keyof typeof MARKS;
  label: string;
  /** At the far end: a price, or "on". */
  value?: string;
  detail?: string;
}

export function OptionRow({ role = 'radio', label, value, detail, ...frame }: OptionRowProps) {
  const { on, off, size } = MARKS[role];
  const mark = frame.selected ? on : off;
  return (
    <ChoiceFrame
      role={role}
      spoken={[label, value, detail].filter(Boolean).join(' ')}
      style={styles.row}
      {...frame}
    >
      <Icon glyph={frame.disabled && role === 'radio' ? minusCircle : mark} size={size} />
      <View style={styles.text}>
        <Row spread>
          <Words bold>{label}</Words>
          {value !== undefined && <Words bold>{value}</Words>}
        </Row>
        {detail !== undefined && <Words soft>{detail}</Words>}
      </View>
    </ChoiceFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 60,
    paddingHorizontal: 14,
    paddingVertical: space.s,
  },
  text: { flex: 1 },
});
