// What can be done with a booking, and who is in it, on its result and its detail.
import { Button } from '@/components/controls/Button';
import { Callout } from '@/components/controls/Callout';
import { Grid } from '@/components/layout/Grid';
import { useMember } from '@/contexts/SessionContext';
import { useBeginBooking } from '@/hooks/booking/useBookingDraft';
import { useShareBooking } from '@/hooks/booking/useShareBooking';
import { useNow } from '@/hooks/useNow';
import { useWording } from '@/i18n/useWording';
import type { Booking } from '@domain/records/booking';
import { openSeatsOf, seatsCanChange } from '@domain/together/seats';
import accountGroup from '@iconify-icons/mdi/account-group';
import accountPlus from '@iconify-icons/mdi/account-plus';
import chat from '@iconify-icons/mdi/chat';
import plus from '@iconify-icons/mdi/plus';
import shareVariant from '@iconify-icons/mdi/share-variant';
import { useNavigation } from '@react-navigation/native';
import { Children, type PropsWithChildren } from 'react';
import { AskingButton } from '../together/AskingButton';
import { Party } from '../together/Party';

/** An odd one out takes the whole width. */
function InPairs({ children }: PropsWithChildren) {
  const buttons = Children.toArray(children);
  const paired = buttons.length - (buttons.length % 2);
  return (
    <>
      {paired > 0 && (
        <Grid columns={2} minWidth={165}>
          {buttons.slice(0, paired)}
        </Grid>
      )}
      {buttons.slice(paired)}
    </>
  );
}

export function BookingShortcuts({ booking }: { booking: Booking }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const beginBooking = useBeginBooking();
  const { share, copiedNotice } = useShareBooking(booking);
  const { id: bookingId, joinId, venueId, start, games, headcount, status } = booking;
  const stands = status === 'confirmed' || status === 'checkedIn';
  const upcoming = seatsCanChange(booking, useNow());
  const fillsSeats = useMember().id === booking.userId && upcoming && headcount > 1;

  function bookAnotherBay() {
    beginBooking(venueId, { start, games, headcount });
    navigation.navigate('BookOptions', { venueId });
  }
  return (
    <>
      <InPairs>
        {fillsSeats && (
          <Button
            icon={accountPlus}
            label={t('together.invite.title')}
            onPress={() => navigation.navigate('Invite', { bookingId })}
            needsServer
          />
        )}
        {fillsSeats && joinId === null && openSeatsOf(booking) > 0 && (
          <AskingButton
            button={{ icon: accountGroup, label: t('together.join.open') }}
            question={t('together.join.openQuestion')}
            consequence={t('together.join.openConsequence')}
            confirm={{ kind: 'main', label: t('together.join.confirmOpen') }}
            call="openJoin"
            input={{ bookingId }}
            onDone={(opened) => navigation.navigate('JoinDetail', { joinId: opened.joinId })}
          />
        )}
        {joinId !== null && (
          <Button
            icon={chat}
            label={t('together.chat.title')}
            onPress={() => navigation.navigate('JoinChat', { joinId }, { pop: true })}
          />
        )}
        {stands && <Button icon={shareVariant} label={t('booking.share')} onPress={share} />}
        {upcoming && (
          <Button icon={plus} label={t('booking.oneMoreBay')} onPress={bookAnotherBay} needsServer />
        )}
      </InPairs>
      {copiedNotice && <Callout>{copiedNotice}</Callout>}
      {booking.companions.length > 0 && <Party booking={booking} />}
    </>
  );
}
