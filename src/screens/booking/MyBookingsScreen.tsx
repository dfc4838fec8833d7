import { BookingCard } from '@/components/booking/BookingCard';
import { Choice } from '@/components/controls/Choice';
import { Grid } from '@/components/layout/Grid';
import { ListFrame } from '@/components/layout/ListFrame';
import { useMember } from '@/contexts/SessionContext';
import { usePastBookings, useUpcomingBookings } from '@/hooks/booking/useBookings';
import { useWording } from '@/i18n/useWording';
import calendar from '@iconify-icons/mdi/calendar-check-outline';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { InvitationInbox } from '../together/InvitationInbox';

const LISTS = ['upcoming', 'past'] as const;

export function MyBookingsScreen() {
  const { t } = useWording();
  const navigation = useNavigation();
  const member = useMember();
  const [shown, setShown] = useState<(typeof LISTS)[number]>('upcoming');
  const lists = { upcoming: useUpcomingBookings(), past: usePastBookings() };
  return (
    <ListFrame
      title={t('booking.listTitle')}
      items={lists[shown]}
      renderItem={(booking) => (
        <BookingCard
          booking={booking}
          memberId={member.id}
          onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
        />
      )}
      empty={{
        icon: calendar,
        title: t(shown === 'upcoming' ? 'booking.noUpcoming' : 'booking.noPast'),
        detail: t('booking.emptyDetail'),
        action: { label: t('home.findVenue'), onPress: () => navigation.navigate('VenueSearch') },
      }}
    >
      <InvitationInbox />
      <Grid columns={2} minWidth={125}>
        {LISTS.map((list) => (
          <Choice
            key={list}
            label={t(`booking.${list}`)}
            selected={list === shown}
            onPress={() => setShown(list)}
          />
        ))}
      </Grid>
    </ListFrame>
  );
}
