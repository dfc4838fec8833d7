import type { Wording } from '@/i18n/useWording';
import type { Hole, Outing } from '@domain/round/draft';
import { calendarOf, dayOf, type Day, type Instant } from '@domain/time';

export const toParWords = ({ t }: Wording, toPar: number) =>
  toPar === 0
    ? t('round.evenPar')
    : t(toPar > 0 ? 'round.overPar' : 'round.underPar', { count: Math.abs(toPar) });

/** With the year only when it is not this one. */
export const playDayWords = ({ say }: Wording, day: Day, now: Instant) =>
  calendarOf(day).year === calendarOf(dayOf(now)).year ? say.day(day) : say.dateWithYear(day);

export const outingWords = ({ t }: Wording, { venueName, holes }: Outing) =>
  [venueName, t('round.holes', { count: holes })].filter(Boolean).join(' · ');

export const spokenHole = ({ t }: Wording, { index, par, strokes }: Hole) =>
  [
    t('round.hole', { number: index + 1 }),
    t('round.par', { par }),
    strokes === null ? t('round.empty') : t('round.strokes', { count: strokes }),
  ].join(', ');
