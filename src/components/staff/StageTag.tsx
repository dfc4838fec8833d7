import { useWording } from '@/i18n/useWording';
import type { Tone } from '@/theme/palette';
import { isWaiting } from '@domain/booking/arrival';
import type { Booking, BookingStatus } from '@domain/records/booking';
import type { Instant } from '@domain/time';
import { Tag } from '../controls/Tag';

const TONES: Record<BookingStatus | 'waiting', Tone> = {
  pending: 'muted',
  confirmed: 'booked',
  waiting: 'soft',
  checkedIn: 'inUse',
  completed: 'muted',
  cancelled: 'muted',
  noShow: 'error',
};

/** A booking's status as the counter sees it, in the colour that its bay has. */
export function StageTag({ booking, now }: { booking: Booking; now: Instant }) {
  const { t } = useWording();
  const stage = isWaiting(booking, now) ? 'waiting' : booking.status;
  return <Tag tone={TONES[stage]}>{t(`staff.stages.${stage}`)}</Tag>;
}
