import { palette } from './palette';

export const space = { xs: 4, s: 8, m: 12, l: 16, gutter: 20 } as const;
export const radius = { tag: 10, control: 16, card: 20, pill: 32 } as const;

export const MIN_TARGET = 56;
export const COLUMN_WIDTH = 460;
export const CARD_SHADOW = `0 1px 4px ${palette.shadow}`;
