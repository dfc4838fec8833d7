import { Button } from '@/components/controls/Button';
import { Callout } from '@/components/controls/Callout';
import { Problem } from '@/components/controls/Problem';
import { Tag } from '@/components/controls/Tag';
import { Card } from '@/components/layout/Card';
import { Grid } from '@/components/layout/Grid';
import { Heading } from '@/components/layout/Heading';
import { Row } from '@/components/layout/Row';
import { OutingFacts } from '@/components/together/OutingFacts';
import { useInvitationInbox } from '@/hooks/together/useInvitations';
import { useCall } from '@/hooks/useCall';
import { useWording } from '@/i18n/useWording';
import type { Invitation } from '@domain/records/together';
import { useState } from 'react';
import { AskingButton } from './AskingButton';

function InvitationCard({ invitation, onAccepted }: { invitation: Invitation; onAccepted(): void }) {
  const { t } = useWording();
  const { bookingId, fromUserId: userId, fromNickname: nickname } = invitation;
  const answer = useCall('answerInvitation');
  return (
    <Card gap="m">
      <Row>
        <Tag>{t('together.inbox.from', { nickname })}</Tag>
      </Row>
      <OutingFacts outing={invitation} />
      <Grid columns={2} minWidth={115}>
        <Button
          label={t('together.inbox.accept')}
          onPress={async () => (await answer.run({ bookingId, accept: true })) && onAccepted()}
          busy={answer.busy}
          needsServer
        />
        <AskingButton
          button={{ kind: 'destructive', label: t('together.inbox.decline') }}
          question={t('together.inbox.declineQuestion', { nickname })}
          consequence={t('together.inbox.declineConsequence')}
          confirm={{ label: t('together.inbox.confirmDecline') }}
          call="answerInvitation"
          input={{ bookingId, accept: false }}
          blockable={{ userId, nickname }}
        />
      </Grid>
      <Problem error={answer.error} />
    </Card>
  );
}

export function InvitationInbox() {
  const { t } = useWording();
  const { data: invitations = [], error } = useInvitationInbox();
  const [accepted, setAccepted] = useState(false);
  return (
    <>
      {invitations.length > 0 && (
        <Heading>{t('together.inbox.count', { count: invitations.length })}</Heading>
      )}
      {invitations.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} onAccepted={() => setAccepted(true)} />
      ))}
      {Boolean(error) && <Callout tone="error">{t('together.inbox.loadFailed')}</Callout>}
      {accepted && <Callout>{t('together.inbox.accepted')}</Callout>}
    </>
  );
}
