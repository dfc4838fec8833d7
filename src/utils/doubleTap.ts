export const DOUBLE_TAP_TIMEOUT_MS = 400;
export const DOUBLE_TAP_RADIUS = 24;

interface Tap {
  controlId: string;
  x: number;
  y: number;
  timestamp: number;
}

/**
 * Returns a predicate that rejects the second tap of a double tap if it hits a different control. The first tap may
 * have opened a screen or dialog whose Confirm button is now at the same position.
 */
export function createTapFilter() {
  let previousTap: Tap | null = null;
  return function acceptTap(tap: Tap) {
    // A keyboard or screen reader activates a control with no position.
    if (!tap.x && !tap.y) return true;
    const isAccidental =
      previousTap !== null &&
      tap.controlId !== previousTap.controlId &&
      tap.timestamp - previousTap.timestamp < DOUBLE_TAP_TIMEOUT_MS &&
      Math.hypot(tap.x - previousTap.x, tap.y - previousTap.y) < DOUBLE_TAP_RADIUS;
    if (!isAccidental) previousTap = tap;
    return !isAccidental;
  };
}
