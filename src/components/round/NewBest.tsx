import { useWording } from '@/i18n/useWording';
import { palette } from '@/theme/palette';
import trophy from '@iconify-icons/mdi/trophy';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Icon } from '../controls/Icon';
import { Words } from '../controls/Words';
import { Card } from '../layout/Card';

const COLOURS = [palette.flag, palette.white, palette.hillMiddle, palette.green];
// Scattered on both sides of the trophy.
const CONFETTI = Array.from({ length: 20 }, (_, index) => ({
  x: 8 + index * 12.5 + (index < 10 ? 0 : 62),
  y: 4 + ((index * 17) % 38),
  turn: (index * 53) % 180,
  fill: COLOURS[index % COLOURS.length],
}));

export function NewBest() {
  const words = useWording().t('round.newBest');
  useEffect(() => AccessibilityInfo.announceForAccessibility(words), [words]);
  return (
    <Card tone="highlight">
      <View style={styles.picture}>
        <Svg aria-hidden width="100%" height="100%" viewBox="0 0 320 56" style={StyleSheet.absoluteFill}>
          {CONFETTI.map(({ x, y, turn, fill }) => (
            <Rect
              key={x}
              x={x}
              y={y}
              width={10}
              height={5}
              rx={1.5}
              fill={fill}
              transform={`rotate(${turn} ${x + 5} ${y + 2})`}
            />
          ))}
        </Svg>
        <Icon glyph={trophy} size={56} color={palette.green} />
      </View>
      <Words size="heading" centered role="status">
        {words}
      </Words>
    </Card>
  );
}

const styles = StyleSheet.create({ picture: { alignItems: 'center' } });
