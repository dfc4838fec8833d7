import type { Point } from './regions';

/** `blocked` is a denial that only the system's settings can undo. */
export type FixTrouble = 'unasked' | 'denied' | 'blocked' | 'off' | 'noFix';

/** The device's position, or why there is none. */
export type Fix = { point: Point; trouble?: undefined } | { point?: undefined; trouble: FixTrouble };

/** A later look that learns nothing new keeps the position, or the refusal, that the member already saw. */
export function betterFix(known: Fix | undefined, latest: Fix): Fix {
  if (known && latest.trouble === 'unasked') return known;
  return known?.point && latest.trouble === 'noFix' ? known : latest;
}
