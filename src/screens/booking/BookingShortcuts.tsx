// What can be done with a confirmed booking, on its result and its detail.
import { Button } from '@/components/controls/Button';
import { Callout } from '@/components/controls/Callout';
import { Grid } from '@/components/layout/Grid';
import { useBeginBooking } from '@/hooks/booking/useBookingDraft';
import { useShareBooking } from '@/hooks/booking/useShareBooking';
import { useNow } from '@/hooks/useNow';
import { useWording } from '@/i18n/useWording';
import type { Booking } from '@domain/records/booking';
import plus from '@iconify-icons/mdi/plus';
import shareVariant from '@iconify-icons/mdi/share-variant';
import { useNavigation } from '@react-navigation/native';

export function BookingShortcuts({ booking }: { booking: Booking }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const now = useNow();
  const beginBooking = useBeginBooking();
  const { share, copiedNotice } = useShareBooking(booking);
  const { venueId, start, games, headcount, status } = booking;
  if (status !== 'confirmed' && status !== 'checkedIn') return null;

  function bookAnotherBay() {
    beginBooking(venueId, { start, games, headcount });
    navigation.navigate('BookOptions', { venueId });
  }
  return (
    <>
      <Grid columns={2} minWidth={165}>
        <Button icon={shareVariant} label={t('booking.share')} onPress={share} />
        {now < start && (
          <Button icon={plus} label={t('booking.oneMoreBay')} onPress={bookAnotherBay} needsServer />
        )}
      </Grid>
      {copiedNotice && <Callout>{copiedNotice}</Callout>}
    </>
  );
}
