import { CARD_SHADOW, radius, space } from '@/theme/metrics';
import { tones, type Tone } from '@/theme/palette';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Touch } from '../controls/Touch';
import { InkContext } from '../controls/Words';

interface CardProps {
  tone?: Tone;
  gap?: keyof typeof space;
  /** For a card of `LinkRow`s, which bring their own height. */
  rows?: boolean;
  /** A card that is tapped holds no other control. */
  onPress?(): unknown;
  spoken?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  tone = 'card',
  gap = 'xs',
  rows,
  onPress,
  spoken,
  style,
  children,
}: PropsWithChildren<CardProps>) {
  const look = [
    styles.card,
    { backgroundColor: tones[tone].ground, gap: space[gap] },
    tone === 'card' && styles.raised,
    rows && styles.rows,
    style,
  ];
  const content = <InkContext value={tones[tone].text}>{children}</InkContext>;
  return onPress ? (
    <Touch onPress={onPress} aria-label={spoken} style={look}>
      {content}
    </Touch>
  ) : (
    <View style={look}>{content}</View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: space.l },
  raised: { boxShadow: CARD_SHADOW },
  rows: { paddingVertical: 2, gap: 0 },
});
