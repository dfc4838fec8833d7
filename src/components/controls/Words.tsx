// All of the app's text.
import { palette } from '@/theme/palette';
import { useFontMetrics, type TextSize } from '@/theme/type';
import { faces } from '@/theme/typefaces';
import { createContext, use } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

/** The text colour that suits the ground behind. Cards and controls set it for what they hold. */
export const InkContext = createContext<string>(palette.ink);

interface WordsProps extends TextProps {
  size?: TextSize;
  /** Sizes above `body` are bold unless told otherwise. */
  bold?: boolean;
  /** Secondary text. */
  soft?: boolean;
  centered?: boolean;
  color?: string;
}

export function Words({
  size = 'body',
  bold = size !== 'body',
  soft,
  centered,
  color,
  style,
  ...text
}: WordsProps) {
  const ink = use(InkContext);
  return (
    <Text
      // The text factor already includes the system's scale.
      allowFontScaling={false}
      lineBreakStrategyIOS="hangul-word"
      style={[
        styles.text,
        bold ? styles.bold : styles.regular,
        useFontMetrics(size),
        { color: color ?? (soft && ink === palette.ink ? palette.inkSoft : ink) },
        centered && styles.centered,
        style,
      ]}
      {...text}
    />
  );
}

const styles = StyleSheet.create({
  ...faces,
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
