// How a venue's distance, area, hours and vacancy are worded.
import type { Wording } from '@/i18n/useWording';
import type { Tone } from '@/theme/palette';
import type { VenueHours } from '@domain/records/venue';
import type { PlaceName, Region } from '@domain/venue/regions';
import type { Vacancy } from '@domain/venue/vacancy';

export const TONE_OF_VACANCY: Record<Vacancy['kind'], Tone> = {
  free: 'soft',
  open: 'soft',
  freeLater: 'booked',
  full: 'inUse',
  closingSoon: 'muted',
  opensLater: 'muted',
  closedForToday: 'muted',
  dayOff: 'muted',
};

export const vacancyWords = ({ t, say }: Wording, vacancy: Vacancy) =>
  t(`venue.vacancy.${vacancy.kind}`, {
    count: 'count' in vacancy ? vacancy.count : 0,
    time: 'at' in vacancy ? say.time(vacancy.at) : '',
  });

export function distanceWords({ t }: Wording, metres: number) {
  const rounded = Math.max(10, Math.round(metres / 10) * 10);
  if (rounded < 1000) return t('venue.metres', { amount: rounded });
  return t('venue.kilometres', { amount: (metres / 1000).toFixed(metres < 9950 ? 1 : 0) });
}

/** Each language's text picks the spelling that it reads. */
export const placeWords = ({ t }: Wording, { name, latin }: PlaceName) =>
  t('venue.place.name', { name, latin });

export const regionWords = (wording: Wording, region: Region) =>
  region.name.startsWith(`${region.province.name}시`)
    ? placeWords(wording, region)
    : `${placeWords(wording, region.province)} ${placeWords(wording, region)}`;

export function hoursWords({ t, say }: Wording, { openTime, closeTime }: VenueHours) {
  if (openTime === closeTime) return t('venue.allDay');
  const time = say.clock(closeTime);
  const until = closeTime < openTime ? t('venue.nextDay', { time }) : time;
  return t('calendar.range', { from: say.clock(openTime), until });
}
