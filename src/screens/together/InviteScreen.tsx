import { Button } from '@/components/controls/Button';
import { Callout } from '@/components/controls/Callout';
import { Tag } from '@/components/controls/Tag';
import { Words } from '@/components/controls/Words';
import { Heading } from '@/components/layout/Heading';
import { LoadedPage } from '@/components/layout/LoadedPage';
import { PageFrame } from '@/components/layout/PageFrame';
import { useMember } from '@/contexts/SessionContext';
import { useBooking } from '@/hooks/booking/useBookings';
import { useShareBooking } from '@/hooks/booking/useShareBooking';
import { useSentInvitations } from '@/hooks/together/useInvitations';
import { useRecentCompanions } from '@/hooks/together/useRecentCompanions';
import { useNow } from '@/hooks/useNow';
import { useWording } from '@/i18n/useWording';
import { space } from '@/theme/metrics';
import { bothLoaded, mapLoaded } from '@/utils/loadable';
import type { Booking } from '@domain/records/booking';
import type { Invitation } from '@domain/records/together';
import { seatsCanChange, seatsLeftOf } from '@domain/together/seats';
import shareVariant from '@iconify-icons/mdi/share-variant';
import type { StaticScreenProps } from '@react-navigation/native';
import { useRef } from 'react';
import { View, type ScrollView } from 'react-native';
import { Candidates } from './Candidates';
import { MemberSearch } from './MemberSearch';
import { SeatList } from './SeatList';

function Invite({ booking, invitations }: { booking: Booking; invitations: Invitation[] }) {
  const { t, say } = useWording();
  const now = useNow();
  const recent = useRecentCompanions(booking.id);
  const { share, copiedNotice } = useShareBooking(booking);
  const page = useRef<ScrollView>(null);
  const searchTop = useRef(0);
  const canChange = seatsCanChange(booking, now);
  const count = seatsLeftOf(booking);
  const seats =
    count > 0 ? (
      <Tag>{t('together.seatsLeft', { count })}</Tag>
    ) : (
      <Tag tone="muted">{t('together.noSeats')}</Tag>
    );

  return (
    <PageFrame
      scrollRef={page}
      title={t('together.invite.title')}
      besideTitle={canChange && seats}
      offlineNotice={t('together.offline')}
    >
      <View
        style={{ gap: space.m }}
        onLayout={({ nativeEvent: { layout } }) => (searchTop.current = layout.y + layout.height)}
      >
        <Words soft>{`${say.nearMoment(booking.start, now)} · ${booking.venueName}`}</Words>
        {!canChange && <Callout tone="booked">{t('refusals.seats-closed')}</Callout>}
        {booking.headcount > 1 && (
          <SeatList booking={booking} invitations={invitations} canChange={canChange} />
        )}
        {canChange && recent.length > 0 && (
          <>
            <Heading>{t('together.invite.recent')}</Heading>
            <Candidates booking={booking} people={recent} />
          </>
        )}
      </View>
      {canChange && (
        <>
          <MemberSearch
            booking={booking}
            onAnswerShown={() => page.current?.scrollTo({ y: searchTop.current })}
          />
          <Heading>{t('together.invite.noApp')}</Heading>
          <Button icon={shareVariant} label={t('together.invite.share')} onPress={share} />
          {copiedNotice && <Callout>{copiedNotice}</Callout>}
        </>
      )}
    </PageFrame>
  );
}

export function InviteScreen({ route }: StaticScreenProps<{ bookingId: string }>) {
  const { bookingId } = route.params;
  const { t } = useWording();
  const { id: memberId } = useMember();
  const hosted = mapLoaded(
    bothLoaded(useBooking(bookingId), useSentInvitations(bookingId)),
    ([booking, invitations]) => (booking?.userId === memberId ? { booking, invitations } : null),
  );
  return (
    <LoadedPage title={t('together.invite.title')} from={hosted}>
      {(loaded) => <Invite key={bookingId} {...loaded} />}
    </LoadedPage>
  );
}
