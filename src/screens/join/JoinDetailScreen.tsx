import { Button } from '@/components/controls/Button';
import { Callout } from '@/components/controls/Callout';
import { LinkRow } from '@/components/controls/LinkRow';
import { Problem } from '@/components/controls/Problem';
import { JoinFeature } from '@/components/join/JoinCard';
import { Card } from '@/components/layout/Card';
import { Loaded } from '@/components/layout/Loaded';
import { PageFrame } from '@/components/layout/PageFrame';
import { useMember } from '@/contexts/SessionContext';
import { useBooking } from '@/hooks/booking/useBookings';
import { useCall } from '@/hooks/useCall';
import { useNow } from '@/hooks/useNow';
import { useWording } from '@/i18n/useWording';
import type { Join } from '@domain/records/together';
import { seatsCanChange } from '@domain/together/seats';
import accountPlus from '@iconify-icons/mdi/account-plus';
import chat from '@iconify-icons/mdi/chat';
import ticket from '@iconify-icons/mdi/ticket-confirmation';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { AskingButton } from '../together/AskingButton';
import { Party } from '../together/Party';
import { MembersOnly } from './MembersOnly';
import { WaitingRequests } from './WaitingRequests';

function ListingSwitch({ join: { bookingId, listed } }: { join: Join }) {
  const { t } = useWording();
  const reopen = useCall('openJoin');
  return listed ? (
    <AskingButton
      button={{ kind: 'destructive', label: t('together.join.close') }}
      question={t('together.join.closeQuestion')}
      consequence={t('together.join.closeConsequence')}
      confirm={{ label: t('together.join.confirmClose') }}
      call="closeJoin"
      input={{ bookingId }}
    />
  ) : (
    <>
      <Button
        label={t('together.join.reopen')}
        onPress={() => reopen.run({ bookingId })}
        busy={reopen.busy}
        needsServer
      />
      <Problem error={reopen.error} />
    </>
  );
}

function JoinDetail({ join }: { join: Join }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const now = useNow();
  const { id: joinId, bookingId } = join;
  const isHost = useMember().id === join.hostId;
  const source = useBooking(bookingId);
  const manages = isHost && !!source.data && seatsCanChange(source.data, now);
  return (
    <PageFrame
      title={t('together.join.title')}
      offlineNotice={t('together.offline')}
      action={{
        icon: chat,
        label: t('together.chat.enter'),
        onPress: () => navigation.navigate('JoinChat', { joinId }, { pop: true }),
      }}
    >
      {source.data?.cancellation && <Callout tone="booked">{t('booking.cancelledBy.player')}</Callout>}
      <JoinFeature post={join} now={now} />
      {manages && <WaitingRequests join={join} />}
      <Loaded from={source} cards={1}>
        {(booking) => <Party booking={booking} />}
      </Loaded>
      <Card rows>
        <LinkRow
          icon={ticket}
          label={t('booking.ticket')}
          onPress={() => navigation.navigate('BookingDetail', { bookingId }, { pop: true })}
        />
        {manages && (
          <LinkRow
            icon={accountPlus}
            label={t('together.invite.title')}
            onPress={() => navigation.navigate('Invite', { bookingId })}
          />
        )}
      </Card>
      {manages && <ListingSwitch join={join} />}
    </PageFrame>
  );
}

export function JoinDetailScreen({ route }: StaticScreenProps<{ joinId: string }>) {
  const { t } = useWording();
  return <MembersOnly title={t('together.join.title')} joinId={route.params.joinId} page={JoinDetail} />;
}
