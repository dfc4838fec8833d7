import { serverNow } from '@/services/clock';
import { floorToMinute, SECOND } from '@domain/time';
import { useSyncExternalStore } from 'react';

function everySecond(look: () => void) {
  const timer = setInterval(look, SECOND);
  return () => clearInterval(timer);
}

/** The server's current minute, never stale: a walk-in or closure starts on it, and must show as begun at once. */
export const useMinute = () => useSyncExternalStore(everySecond, () => floorToMinute(serverNow()));
