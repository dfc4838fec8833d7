// Members whom the host could invite.
import { Button } from '@/components/controls/Button';
import { Problem } from '@/components/controls/Problem';
import { Tag } from '@/components/controls/Tag';
import { Card } from '@/components/layout/Card';
import { PersonRow } from '@/components/together/PersonRow';
import { useCall } from '@/hooks/useCall';
import { useWording } from '@/i18n/useWording';
import { space } from '@/theme/metrics';
import type { Booking } from '@domain/records/booking';
import type { Person } from '@domain/records/together';
import { isCompanion } from '@domain/together/seats';
import accountPlus from '@iconify-icons/mdi/account-plus';
import { AccessibilityInfo, View } from 'react-native';

type Candidate = Person & { last4?: string | null };

function CandidateRow({
  booking,
  person: { userId, nickname, last4 },
}: {
  booking: Booking;
  person: Candidate;
}) {
  const { t } = useWording();
  const invite = useCall('inviteMember');
  const seated = isCompanion(booking, userId);

  async function send() {
    if (await invite.run({ bookingId: booking.id, userId }))
      AccessibilityInfo.announceForAccessibility(t('together.invite.sent', { nickname }));
  }
  return (
    <View style={!!invite.error && { paddingBottom: space.m }}>
      <PersonRow name={nickname} detail={last4 ? t('together.invite.last4', { digits: last4 }) : undefined}>
        {seated || booking.invitedIds.includes(userId) ? (
          <Tag tone={seated ? 'soft' : 'booked'}>
            {t(seated ? 'together.invite.statuses.accepted' : 'together.invite.invited')}
          </Tag>
        ) : (
          <Button
            icon={accountPlus}
            label={t('together.invite.send')}
            spoken={t('together.invite.sendTo', { nickname })}
            onPress={send}
            busy={invite.busy}
            needsServer
          />
        )}
      </PersonRow>
      <Problem error={invite.error} />
    </View>
  );
}

export function Candidates({ booking, people }: { booking: Booking; people: Candidate[] }) {
  return (
    <Card rows>
      {people.map((person) => (
        <CandidateRow key={person.userId} booking={booking} person={person} />
      ))}
    </Card>
  );
}
