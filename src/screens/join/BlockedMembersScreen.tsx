import { Button } from '@/components/controls/Button';
import { Problem } from '@/components/controls/Problem';
import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Column';
import { ListFrame } from '@/components/layout/ListFrame';
import { PersonRow } from '@/components/together/PersonRow';
import { useBlockedMembers } from '@/hooks/together/useBlockedMembers';
import { useCall } from '@/hooks/useCall';
import { useWording } from '@/i18n/useWording';
import type { Person } from '@domain/records/together';
import accountCancel from '@iconify-icons/mdi/account-cancel';

function BlockedMember({ person: { userId, nickname } }: { person: Person }) {
  const { t } = useWording();
  const unblock = useCall('unblockMember');
  return (
    <Column>
      <Card rows>
        <PersonRow name={nickname}>
          <Button
            label={t('together.safety.unblock')}
            spoken={t('together.safety.unblockWho', { nickname })}
            onPress={() => unblock.run({ userId })}
            busy={unblock.busy}
            needsServer
          />
        </PersonRow>
      </Card>
      <Problem error={unblock.error} />
    </Column>
  );
}

export function BlockedMembersScreen() {
  const { t } = useWording();
  return (
    <ListFrame
      title={t('together.safety.blockedTitle')}
      offlineNotice={t('together.offline')}
      items={useBlockedMembers()}
      renderItem={(person) => <BlockedMember person={person} />}
      empty={{
        icon: accountCancel,
        title: t('together.safety.noneBlocked'),
        detail: t('together.safety.noneBlockedDetail'),
      }}
    />
  );
}
