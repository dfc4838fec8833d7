// How a bay's status is coloured and worded, for players and for staff.
import type { Wording } from '@/i18n/useWording';
import type { Tone } from '@/theme/palette';
import type { BayState } from '@domain/records/venue';
import type { BayStatus } from '@domain/schedule/bayState';
import { dayOf, type Instant } from '@domain/time';

export const TONE_OF_BAY: Record<BayState, Tone> = {
  free: 'soft',
  inUse: 'inUse',
  booked: 'booked',
  closed: 'muted',
};

export function whatComesNext({ t, say }: Wording, { state, span }: BayStatus, now: Instant) {
  if (!span) return t('venue.next.nothing');
  const at = state === 'free' || state === 'booked' ? span.start : span.end;
  return t(`venue.next.${state}`, {
    time: dayOf(at) === dayOf(now) ? say.time(at) : say.nearMoment(at, now),
  });
}
