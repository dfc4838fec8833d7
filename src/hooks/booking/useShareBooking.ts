import { useWording } from '@/i18n/useWording';
import { shareText } from '@/services/device/shareText';
import type { Booking } from '@domain/records/booking';
import { useState } from 'react';

/** Shares a booking as plain text. `copiedNotice` says so when it went to the clipboard instead. */
export function useShareBooking(booking: Booking) {
  const { t, say } = useWording();
  const [copied, setCopied] = useState(false);
  const text = [
    t('booking.shareHeading'),
    say.moment(booking.start),
    `${booking.venueName} · ${say.bay(booking.bayLabel)} · ${say.games(booking.games)}`,
    booking.venueAddress,
    booking.venuePhone,
    `${t('booking.code')} ${say.code(booking.code)}`,
  ].join('\n');
  return {
    share: async () => setCopied((await shareText(text)) === 'copied'),
    copiedNotice: copied ? t('booking.copied') : null,
  };
}
