import { CARD_SHADOW, radius, space } from '@/theme/metrics';
import { tones } from '@/theme/palette';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touch } from '../controls/Touch';
import { Words } from '../controls/Words';
import { Row } from '../layout/Row';

interface BubbleProps {
  /** Left out for the reader's own message. */
  sender?: string;
  /** The time, or what is keeping it. */
  note?: string;
  text: string;
  /** For words of ours that stand in for a message. */
  muted?: boolean;
  onPress?(): void;
}

/** `children` stand under the message. */
export function Bubble({ sender, note, text, muted, onPress, children }: PropsWithChildren<BubbleProps>) {
  const mine = sender === undefined;
  const { text: ink, ground } = muted ? tones.muted : mine ? tones.highlight : tones.card;
  const look = [styles.bubble, mine ? styles.myBubble : styles.theirBubble, { backgroundColor: ground }];
  const words = <Words color={ink}>{text}</Words>;
  return (
    <View style={mine ? styles.mine : styles.theirs}>
      <Row>
        {!mine && <Words bold>{sender}</Words>}
        {note !== undefined && <Words soft>{note}</Words>}
      </Row>
      {onPress ? (
        <Touch onPress={onPress} style={look}>
          {words}
        </Touch>
      ) : (
        <View style={look}>{words}</View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  mine: { alignItems: 'flex-end', gap: space.xs, paddingLeft: 32 },
  theirs: { alignItems: 'flex-start', gap: space.xs, paddingRight: 32 },
  bubble: { maxWidth: '100%', borderRadius: radius.card, paddingHorizontal: space.l, paddingVertical: 14 },
  myBubble: { borderTopRightRadius: space.xs },
  theirBubble: { borderTopLeftRadius: space.xs, boxShadow: CARD_SHADOW },
});
