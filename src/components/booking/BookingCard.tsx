import { useWording } from '@/i18n/useWording';
import type { Booking } from '@domain/records/booking';
import { dayOf } from '@domain/time';
import { partyOf } from '@domain/together/party';
import { Words } from '../controls/Words';
import { Card } from '../layout/Card';
import { Row } from '../layout/Row';
import { StatusTag } from './StatusTag';

interface BookingCardProps {
  booking: Booking;
  /** Whose list it is in. */
  memberId: string;
  onPress(): void;
}

export function BookingCard({ booking, memberId, onPress }: BookingCardProps) {
  const { t, say } = useWording();
  const others = partyOf(booking).filter(({ userId }) => userId !== memberId);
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
      {others.length > 0 && (
        <Words soft>
          {t('together.inbox.with', { nicknames: others.map(({ nickname }) => nickname).join(', ') })}
        </Words>
      )}
    </Card>
  );
}
