import { useTextFactor } from '@/theme/type';
import type { IconifyIcon } from '@iconify/types';
import { use } from 'react';
import Svg, { Path } from 'react-native-svg';
import { InkContext } from './Words';

/** One import from `@iconify-icons/mdi`. */
export type Glyph = IconifyIcon;

const MOST_GROWTH = 1.4;

/** Always beside a word, so screen readers skip it. */
export function Icon({ glyph, size = 26, color }: { glyph: Glyph; size?: number; color?: string }) {
  const side = Math.round(size * Math.min(useTextFactor(), MOST_GROWTH));
  const ink = use(InkContext);
  return (
    <Svg width={side} height={side} viewBox="0 0 24 24" aria-hidden style={{ flexShrink: 0 }}>
      <Path d={/ d="([^"]+)"/.exec(glyph.body)?.[1]} fill={color ?? ink} />
    </Svg>
  );
}
