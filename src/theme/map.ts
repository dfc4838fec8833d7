// The web map's drawing, and the size of a pin on every map.
import { useMemo } from 'react';
import { useTextFactor } from './type';

export const mapColors = {
  sea: '#CFE8F2',
  land: '#EDF5E4',
  abroad: '#E9ECE7',
  border: '#7DB98A',
  ring: '#4FA86B',
  here: '#0A3F94',
} as const;

export const PIN_TAIL = 10;

/** Two lines of text and the tail, without a venue's name. */
export function usePinSize() {
  const factor = useTextFactor();
  return useMemo(
    () => ({ width: Math.round(72 * factor) + 20, height: Math.round(54 * factor) + 10 + PIN_TAIL }),
    [factor],
  );
}
