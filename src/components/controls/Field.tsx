// A text input with its label, hint and error. It never rewrites or cuts what is typed, which would break Hangul.
import { radius, space } from '@/theme/metrics';
import { palette } from '@/theme/palette';
import { useFontMetrics, type TextSize } from '@/theme/type';
import { faces } from '@/theme/typefaces';
import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Callout } from './Callout';
import { Icon, type Glyph } from './Icon';
import { Words } from './Words';

interface FieldProps extends Omit<TextInputProps, 'maxLength' | 'style'> {
  label: string;
  /** Makes a pill-shaped search box, with the label inside. */
  icon?: Glyph;
  /** Puts the label inside, as a placeholder. */
  compact?: boolean;
  hint?: string;
  error?: string | null;
  size?: TextSize;
  ref?: Ref<TextInput>;
}

/**
 * Inside a Sheet, `value` passes through a portal and arrives one render after the keystroke. On a phone, TextInput
 * would restore the stale text and interrupt Hangul composition, so the displayed text is also held locally.
 */
function useDisplayedText(value: string | undefined) {
  const [displayedText, setDisplayedText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setDisplayedText(value);
  }
  return [value === undefined ? undefined : displayedText, setDisplayedText] as const;
}

export function Field({ label, icon, compact = !!icon, hint, error, size = 'body', ...input }: FieldProps) {
  const [displayedText, setDisplayedText] = useDisplayedText(input.value);
  const [focused, setFocused] = useState(false);
  const { fontSize } = useFontMetrics(size);
  return (
    <View style={styles.field}>
      {!compact && <Words bold>{label}</Words>}
      <View style={[styles.box, icon && styles.pill, focused && styles.focused, !!error && styles.wrong]}>
        {icon && <Icon glyph={icon} color={palette.ink} />}
        <TextInput
          aria-label={label}
          allowFontScaling={false}
          placeholder={compact ? label : undefined}
          placeholderTextColor={palette.inkSoft}
          {...input}
          value={displayedText}
          onChangeText={(text) => {
            setDisplayedText(text);
            input.onChangeText?.(text);
          }}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[
            styles.input,
            size === 'body' ? faces.regular : faces.bold,
            { fontSize },
            input.multiline && styles.multiline,
          ]}
        />
      </View>
      {error ? <Callout tone="error">{error}</Callout> : hint !== undefined && <Words soft>{hint}</Words>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.s },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    borderWidth: 2,
    borderColor: palette.outline,
    borderRadius: radius.control,
    backgroundColor: palette.white,
  },
  multiline: { paddingVertical: 17 },
  pill: { borderRadius: radius.pill },
  focused: { borderColor: palette.green, boxShadow: `0 0 0 1px ${palette.green}` },
  wrong: { borderColor: palette.red, boxShadow: `0 0 0 1px ${palette.red}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 60,
    paddingVertical: space.s,
    color: palette.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
