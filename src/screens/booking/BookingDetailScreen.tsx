import { Button } from '@/components/controls/Button';
import { Callout } from '@/components/controls/Callout';
import { Words } from '@/components/controls/Words';
import { Card } from '@/components/layout/Card';
import { Heading } from '@/components/layout/Heading';
import { LoadedPage } from '@/components/layout/LoadedPage';
import { PageFrame } from '@/components/layout/PageFrame';
import { useMember } from '@/contexts/SessionContext';
import { useBooking } from '@/hooks/booking/useBookings';
import { useWording } from '@/i18n/useWording';
import { dial } from '@/services/device/dial';
import type { Booking } from '@domain/records/booking';
import phone from '@iconify-icons/mdi/phone';
import type { StaticScreenProps } from '@react-navigation/native';
import { PaidTicket } from '../payment/PaidTicket';
import { BookingScores } from '../round/BookingScores';
import { BookingShortcuts } from './BookingShortcuts';
import { CancelBooking } from './CancelBooking';

export function BookingDetail({ booking }: { booking: Booking }) {
  const { t } = useWording();
  const isHost = useMember().id === booking.userId;
  const { cancellation, status } = booking;
  return (
    // Keyed, so that a change of status scrolls back up to where it is told.
    <PageFrame key={status} title={t('booking.ticket')}>
      {cancellation && (
        <Callout tone="booked">
          {t(`booking.cancelledBy.${cancellation.by}`, { reason: cancellation.reason })}
        </Callout>
      )}
      {status === 'confirmed' && <Words soft>{t('booking.showAtCounter')}</Words>}
      <BookingScores booking={booking} />
      <PaidTicket booking={booking} />
      <BookingShortcuts booking={booking} />
      <Card gap="s">
        <Heading>{booking.venueName}</Heading>
        <Words soft selectable>
          {booking.venueAddress}
        </Words>
        <Words bold selectable>
          {booking.venuePhone}
        </Words>
        <Button icon={phone} label={t('booking.callVenue')} onPress={() => dial(booking.venuePhone)} />
      </Card>
      {isHost && <CancelBooking booking={booking} />}
    </PageFrame>
  );
}

export function BookingDetailScreen({ route }: StaticScreenProps<{ bookingId: string }>) {
  const { t } = useWording();
  return (
    <LoadedPage title={t('booking.ticket')} from={useBooking(route.params.bookingId)}>
      {(booking) => <BookingDetail booking={booking} />}
    </LoadedPage>
  );
}
