import type { TextScale } from '@domain/records/member';
import { createContext, use } from 'react';

export const FONTS = { regular: 'Pretendard-Regular', bold: 'Pretendard-Bold' } as const;
const SIZES = { body: 20, heading: 24, title: 30, figure: 40 } as const;
export type TextSize = keyof typeof SIZES;

// Above this size, an amount wraps between digits on a 360-point screen. Body text is never capped.
const MAX_DISPLAY_FONT_SIZE = 48;

export const TEXT_FACTORS: Record<TextScale, number> = { L: 1, XL: 1.2 };

/** The larger of the app's text size and the system's. */
export const TextFactorContext = createContext(1);
export const useTextFactor = () => use(TextFactorContext);

export function useFontMetrics(size: TextSize) {
  const textFactor = useTextFactor();
  const maxFontSize = Math.max(MAX_DISPLAY_FONT_SIZE, SIZES.body * textFactor);
  const fontSize = Math.round(Math.min(SIZES[size] * textFactor, maxFontSize));
  return { fontSize, lineHeight: Math.round(fontSize * 1.35) };
}
