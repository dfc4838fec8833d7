import { useWording } from '@/i18n/useWording';
import type { Booking } from '@domain/records/booking';
import { dayOf } from '@domain/time';
import { Words } from '../controls/Words';
import { Card } from '../layout/Card';
import { Row } from '../layout/Row';
import { StatusTag } from './StatusTag';

export function BookingCard({ booking, onPress }: { booking: Booking; onPress(): void }) {
  const { say } = useWording();
  return (
    <Card onPress={onPress}>
      <Row spread>
        <Words bold>{say.day(dayOf(booking.start))}</Words>
        <StatusTag status={booking.status} />
      </Row>
      <Words size="heading">{say.period(booking)}</Words>
      <Words bold>{booking.venueName}</Words>
      <Words soft>
        {[say.bay(booking.bayLabel), say.games(booking.games), say.people(booking.headcount)].join(' · ')}
      </Words>
    </Card>
  );
}
