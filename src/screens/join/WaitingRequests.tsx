// The requests that a host has yet to answer.
import { Button } from '@/components/controls/Button';
import { Callout } from '@/components/controls/Callout';
import { Problem } from '@/components/controls/Problem';
import { Card } from '@/components/layout/Card';
import { Grid } from '@/components/layout/Grid';
import { Heading } from '@/components/layout/Heading';
import { Loaded } from '@/components/layout/Loaded';
import { PersonRow } from '@/components/together/PersonRow';
import { useRequestsAwaiting } from '@/hooks/join/useJoins';
import { useSentInvitations } from '@/hooks/together/useInvitations';
import { useCall } from '@/hooks/useCall';
import { useWording } from '@/i18n/useWording';
import { space } from '@/theme/metrics';
import { bothLoaded } from '@/utils/loadable';
import type { Invitation, Join, JoinRequest } from '@domain/records/together';
import { reasonOf } from '@domain/refusal';
import { AskingButton, CallQuestion } from '../together/AskingButton';

interface RequestCardProps {
  request: JoinRequest;
  /** The invitation to give up if there is no other seat. */
  lastSent: Invitation | undefined;
}

function RequestCard({ request, lastSent }: RequestCardProps) {
  const { t } = useWording();
  const { joinId, userId, nickname } = request;
  const answer = useCall('answerJoinRequest');
  const inTheWay = reasonOf(answer.error) === 'seat-held' && lastSent;
  return (
    <Card gap="s" style={{ paddingTop: space.xs }}>
      <PersonRow name={nickname} />
      <Grid columns={2} minWidth={90}>
        <Button
          label={t('together.join.accept')}
          spoken={t('together.join.acceptWho', { nickname })}
          onPress={() => answer.run({ joinId, userId, accept: true })}
          busy={answer.busy}
          needsServer
        />
        <AskingButton
          button={{
            kind: 'destructive',
            label: t('together.join.decline'),
            spoken: t('together.join.declineWho', { nickname }),
          }}
          question={t('together.join.declineQuestion', { nickname })}
          consequence={t('together.join.declineConsequence')}
          confirm={{ label: t('together.inbox.confirmDecline') }}
          call="answerJoinRequest"
          input={{ joinId, userId, accept: false }}
          blockable={request}
        />
      </Grid>
      {inTheWay ? (
        <CallQuestion
          question={t('together.join.heldQuestion')}
          consequence={t('together.join.heldConsequence', { invited: inTheWay.toNickname, nickname })}
          confirm={{ label: t('together.join.confirmHeld') }}
          call="answerJoinRequest"
          input={{ joinId, userId, accept: true, uninviteId: inTheWay.toUserId }}
          onClose={answer.reset}
        />
      ) : (
        <Problem error={answer.error} />
      )}
    </Card>
  );
}

export function WaitingRequests({ join }: { join: Join }) {
  const { t } = useWording();
  const both = bothLoaded(useRequestsAwaiting(join.id), useSentInvitations(join.bookingId));
  if (join.waitingIds.length === 0)
    return join.status === 'open' && <Callout>{t('together.join.noRequests')}</Callout>;
  return (
    <>
      <Heading>{t('together.join.requests')}</Heading>
      <Loaded from={both} cards={1}>
        {([requests, invitations]) =>
          requests.map((request) => (
            <RequestCard
              key={request.id}
              request={request}
              lastSent={invitations.findLast(({ status }) => status === 'sent')}
            />
          ))
        }
      </Loaded>
    </>
  );
}
