// One of several tiles to pick from: a date, an hour, a tab.
import { radius, space } from '@/theme/metrics';
import { palette, tones } from '@/theme/palette';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Touch } from './Touch';
import { InkContext, Words } from './Words';

export interface Selectable {
  /** Left out for a tile that opens something instead. */
  selected?: boolean;
  disabled?: boolean;
  spoken?: string;
  onPress(): unknown;
}

type ChoiceFrameProps = PropsWithChildren<
  Selectable & { role?: 'radio' | 'checkbox' | 'switch'; style?: StyleProp<ViewStyle> }
>;

export function ChoiceFrame({
  selected,
  disabled,
  spoken,
  onPress,
  role = 'radio',
  style,
  children,
}: ChoiceFrameProps) {
  const { text, ground } = disabled ? tones.muted : selected ? tones.soft : tones.card;
  return (
    <Touch
      role={selected === undefined ? 'button' : role}
      aria-checked={selected}
      aria-label={spoken}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.frame,
        { backgroundColor: ground },
        disabled ? { borderColor: ground } : selected && styles.selected,
        style,
      ]}
    >
      <InkContext value={text}>{children}</InkContext>
    </Touch>
  );
}

interface ChoiceProps extends Selectable {
  label: string;
  /** A second line, such as why it is disabled. */
  detail?: string;
  icon?: Glyph;
}

export function Choice({ label, detail, icon, spoken, ...frame }: ChoiceProps) {
  return (
    <ChoiceFrame {...frame} spoken={spoken ?? (detail ? `${label} ${detail}` : label)} style={styles.tile}>
      <View style={styles.line}>
        {icon && <Icon glyph={icon} />}
        <Words bold centered>
          {label}
        </Words>
      </View>
      {detail !== undefined && (
        <Words bold centered>
          {detail}
        </Words>
      )}
    </ChoiceFrame>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 2, borderColor: palette.outline, borderRadius: radius.control },
  // An inner shadow thickens the border without moving the content.
  selected: { borderColor: palette.green, boxShadow: `inset 0 0 0 1px ${palette.green}` },
  tile: { flexGrow: 1, alignItems: 'center', paddingHorizontal: 2, paddingVertical: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.s, maxWidth: '100%' },
});
