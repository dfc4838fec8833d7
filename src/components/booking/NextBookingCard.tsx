import { useWording } from '@/i18n/useWording';
import { space } from '@/theme/metrics';
import type { Booking } from '@domain/records/booking';
import { dayOf, type Instant } from '@domain/time';
import chevronRight from '@iconify-icons/mdi/chevron-right';
import { Icon } from '../controls/Icon';
import { Tag } from '../controls/Tag';
import { Words } from '../controls/Words';
import { Card } from '../layout/Card';
import { Row } from '../layout/Row';

export function NextBookingCard({
  booking,
  now,
  onPress,
}: {
  booking: Booking;
  now: Instant;
  onPress(): void;
}) {
  const { t, say } = useWording();
  const day = dayOf(booking.start);
  const when = say.nearDay(day, now) ?? say.date(day);
  return (
    <Card tone="brand" onPress={onPress} style={{ padding: space.gutter }}>
      <Row spread>
        <Tag>
          {booking.status === 'confirmed'
            ? t('home.nextBooking', { day: when })
            : `${t(`booking.statuses.${booking.status}`)} · ${when}`}
        </Tag>
        <Icon glyph={chevronRight} size={30} />
      </Row>
      <Words size="title">{`${say.weekday(day)} ${say.time(booking.start)}`}</Words>
      <Words>{`${booking.venueName} · ${say.bay(booking.bayLabel)}`}</Words>
    </Card>
  );
}
