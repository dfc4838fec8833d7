// Who plays in a booking. Before the start, the host can remove a companion and a companion can leave.
import { Tag } from '@/components/controls/Tag';
import { Card } from '@/components/layout/Card';
import { Heading } from '@/components/layout/Heading';
import { PersonRow } from '@/components/together/PersonRow';
import { useMember } from '@/contexts/SessionContext';
import { useNow } from '@/hooks/useNow';
import { useWording } from '@/i18n/useWording';
import type { Booking } from '@domain/records/booking';
import type { Person } from '@domain/records/together';
import { partyOf } from '@domain/together/party';
import { isCompanion, seatsCanChange } from '@domain/together/seats';
import { StackActions, useNavigation } from '@react-navigation/native';
import { AskingButton } from './AskingButton';

export function RemoveCompanion({
  bookingId,
  person: { userId, nickname },
}: {
  bookingId: string;
  person: Person;
}) {
  const { t } = useWording();
  return (
    <AskingButton
      button={{
        kind: 'plain',
        label: t('together.party.remove'),
        spoken: t('together.party.removeWho', { nickname }),
      }}
      question={t('together.party.removeQuestion', { nickname })}
      consequence={t('together.party.removeConsequence')}
      confirm={{ label: t('together.party.confirmRemove') }}
      call="removeCompanion"
      input={{ bookingId, userId }}
    />
  );
}

export function Party({ booking }: { booking: Booking }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const { id: memberId } = useMember();
  const canChange = seatsCanChange(booking, useNow());
  const hostId = booking.userId;
  return (
    <>
      <Heading>{t('together.party.title')}</Heading>
      <Card rows>
        {partyOf(booking).map((person) => (
          <PersonRow
            key={person.userId}
            name={
              person.userId === memberId ? `${person.nickname} (${t('together.party.me')})` : person.nickname
            }
          >
            {person.userId === hostId ? (
              <Tag>{t('together.party.host')}</Tag>
            ) : (
              canChange && memberId === hostId && <RemoveCompanion bookingId={booking.id} person={person} />
            )}
          </PersonRow>
        ))}
      </Card>
      {canChange && isCompanion(booking, memberId) && (
        <AskingButton
          button={{ kind: 'destructive', label: t('together.party.leave') }}
          question={t('together.party.leaveQuestion')}
          consequence={t('together.party.leaveConsequence')}
          confirm={{ label: t('together.party.confirmLeave') }}
          call="leaveBooking"
          input={{ bookingId: booking.id }}
          onDone={() => navigation.dispatch(StackActions.popTo('Home'))}
        />
      )}
    </>
  );
}
