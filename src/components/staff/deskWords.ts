import type { Wording } from '@/i18n/useWording';
import type { VenueHours } from '@domain/records/venue';
import type { DeskEntry } from '@domain/staff/dayBook';
import type { Day } from '@domain/time';

export const guestNameOf = ({ t }: Wording, { booking, contact }: DeskEntry) =>
  booking.hostNickname ?? contact?.name ?? t(`staff.unnamed.${booking.source}`);

/** 순자 (1234). Without a number, the code tells one unnamed guest from another. */
export function guestLabelOf(wording: Wording, entry: DeskEntry) {
  const { booking, contact } = entry;
  const name = guestNameOf(wording, entry);
  const mark =
    contact?.phone?.slice(-4) ?? (booking.counterRefundDue ? wording.say.code(booking.code) : null);
  return mark ? `${name} (${mark})` : name;
}

export const deskDayName = ({ t, say }: Wording, day: Day, today: Day) =>
  day === today ? t('calendar.today') : say.date(day);

export function hoursInWords(
  { t, say }: Wording,
  { openTime, closeTime }: Pick<VenueHours, 'openTime' | 'closeTime'>,
) {
  const time = say.clock(closeTime);
  const until = closeTime <= openTime ? t('staff.settings.nextDay', { time }) : time;
  return t('calendar.range', { from: say.clock(openTime), until });
}
