import { useWording } from '@/i18n/useWording';
import { cancelDeadline } from '@domain/booking/lifecycle';
import type { Instant } from '@domain/time';
import { Callout } from '../controls/Callout';

/** Until when a booking can be cancelled, or that only the venue will be able to. */
export function CancelTerms({ start, now }: { start: Instant; now: Instant }) {
  const { t, say } = useWording();
  const deadline = cancelDeadline(start);
  return now <= deadline ? (
    <Callout>{t('booking.freeCancelUntil', { moment: say.nearMoment(deadline, now) })}</Callout>
  ) : (
    <Callout tone="booked">{t('booking.onlyVenueCancels')}</Callout>
  );
}
