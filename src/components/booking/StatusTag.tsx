import { useWording } from '@/i18n/useWording';
import type { Tone } from '@/theme/palette';
import type { BookingStatus } from '@domain/records/booking';
import { Tag } from '../controls/Tag';

const TONES: Record<BookingStatus, Tone> = {
  pending: 'booked',
  confirmed: 'soft',
  checkedIn: 'inUse',
  completed: 'muted',
  cancelled: 'muted',
  noShow: 'error',
};

export function StatusTag({ status }: { status: BookingStatus }) {
  const { t } = useWording();
  return <Tag tone={TONES[status]}>{t(`booking.statuses.${status}`)}</Tag>;
}
