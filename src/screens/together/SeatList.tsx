// The host's view of every seat, and of what became of each invitation.
import { Card } from '@/components/layout/Card';
import { PersonRow } from '@/components/together/PersonRow';
import { useWording } from '@/i18n/useWording';
import type { Booking } from '@domain/records/booking';
import type { Invitation } from '@domain/records/together';
import { isCompanion, seatsLeftOf } from '@domain/together/seats';
import { AskingButton } from './AskingButton';
import { RemoveCompanion } from './Party';

interface SeatListProps {
  booking: Booking;
  invitations: Invitation[];
  canChange: boolean;
}

export function SeatList({ booking, invitations, canChange }: SeatListProps) {
  const { t } = useWording();
  const bookingId = booking.id;
  const unseated = invitations.filter(({ toUserId }) => !isCompanion(booking, toUserId));

  const invitationRow = ({ toUserId: userId, toNickname: nickname, status }: Invitation) => (
    <PersonRow
      key={userId}
      name={nickname}
      detail={t(`together.invite.statuses.${status === 'sent' && !canChange ? 'expired' : status}`)}
    >
      {canChange && status === 'sent' && (
        <AskingButton
          button={{
            kind: 'plain',
            label: t('together.invite.withdraw'),
            spoken: t('together.invite.withdrawWho', { nickname }),
          }}
          question={t('together.invite.withdrawQuestion', { nickname })}
          consequence={t('together.invite.withdrawConsequence')}
          confirm={{ label: t('together.invite.confirmWithdraw') }}
          call="withdrawInvitation"
          input={{ bookingId, userId }}
        />
      )}
    </PersonRow>
  );
  return (
    <Card rows>
      {booking.companions.map((person) => (
        <PersonRow key={person.userId} name={person.nickname} detail={t('together.invite.statuses.accepted')}>
          {canChange && <RemoveCompanion bookingId={bookingId} person={person} />}
        </PersonRow>
      ))}
      {unseated.filter(({ status }) => status === 'sent').map(invitationRow)}
      {Array.from({ length: seatsLeftOf(booking) }, (_, seat) => (
        <PersonRow key={seat} name={t('together.invite.emptySeat')} vacant />
      ))}
      {unseated.filter(({ status }) => status === 'declined' || status === 'expired').map(invitationRow)}
    </Card>
  );
}
