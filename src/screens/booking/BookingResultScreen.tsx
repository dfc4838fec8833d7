import { Icon } from '@/components/controls/Icon';
import { Words } from '@/components/controls/Words';
import { PlacementContext } from '@/components/layout/Frame';
import { LoadedPage } from '@/components/layout/LoadedPage';
import { PageFrame } from '@/components/layout/PageFrame';
import { useMember } from '@/contexts/SessionContext';
import { useBooking } from '@/hooks/booking/useBookings';
import { useNow } from '@/hooks/useNow';
import { useWording } from '@/i18n/useWording';
import { space } from '@/theme/metrics';
import { palette } from '@/theme/palette';
import { asOf } from '@domain/booking/lifecycle';
import type { Booking } from '@domain/records/booking';
import { SECOND } from '@domain/time';
import checkCircle from '@iconify-icons/mdi/check-circle';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AwaitedPayment } from '../payment/AwaitedPayment';
import { PaidTicket } from '../payment/PaidTicket';
import { BookingDetail } from './BookingDetailScreen';
import { BookingShortcuts } from './BookingShortcuts';

function Confirmation({ booking }: { booking: Booking }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const headline = (
    <View role="status" style={styles.headline}>
      <Icon glyph={checkCircle} size={44} color={palette.green} />
      <Words size="title" role="heading" aria-level={1}>
        {t('booking.booked')}
      </Words>
    </View>
  );
  return (
    // The steps are over, so the only way on is Home.
    <PlacementContext value={{}}>
      <PageFrame
        lead={headline}
        action={{
          label: t('booking.toHome'),
          onPress: () => navigation.dispatch(StackActions.popTo('Home')),
        }}
      >
        <PaidTicket booking={booking} brief />
        <BookingShortcuts booking={booking} />
      </PageFrame>
    </PlacementContext>
  );
}

function Outcome({ known }: { known: Booking }) {
  const isHost = useMember().id === known.userId;
  const now = useNow(known.status === 'pending' ? SECOND : undefined);
  const booking = asOf(known, now);
  if (booking.status === 'confirmed') return <Confirmation booking={booking} />;
  if (booking.status === 'pending' && isHost) return <AwaitedPayment booking={booking} now={now} />;
  return <BookingDetail booking={booking} />;
}

export function BookingResultScreen({ route }: StaticScreenProps<{ bookingId: string }>) {
  const { t } = useWording();
  return (
    <LoadedPage title={t('booking.ticket')} from={useBooking(route.params.bookingId)}>
      {(booking) => <Outcome known={booking} />}
    </LoadedPage>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: space.s, paddingTop: space.l },
});
