// The server's clock decides, so the app keeps its distance from the phone's.
import { SECOND, type Instant } from '@domain/time';
import { deviceStore } from './storage/deviceStore';

// Below this, a difference is only the answer's travel time.
const TOLERANCE = 2 * SECOND;

export const serverNow = (): Instant => Date.now() + deviceStore.getState().clockOffset;

export function learnServerTime(now: Instant) {
  // Writing before the store has loaded would overwrite what it holds.
  if (!deviceStore.persist.hasHydrated() || Math.abs(now - serverNow()) <= TOLERANCE) return;
  deviceStore.setState({ clockOffset: now - Date.now() });
}
