// From the moment that deletion begins until the member has read that it is done.
import { Button } from '@/components/controls/Button';
import { Problem } from '@/components/controls/Problem';
import { PlacementContext } from '@/components/layout/Frame';
import { PageFrame } from '@/components/layout/PageFrame';
import { Vacant } from '@/components/layout/Vacant';
import { useSession } from '@/contexts/SessionContext';
import { useDeleteAccount } from '@/hooks/account/useDeleteAccount';
import { useWording } from '@/i18n/useWording';
import { signOut } from '@/services/firebase/session';
import { deviceStore } from '@/services/storage/deviceStore';
import handWave from '@iconify-icons/mdi/hand-wave-outline';

const NO_WAY_BACK = {};

export function FarewellScreen() {
  const { t } = useWording();
  const { run, busy, error } = useDeleteAccount();
  const done = useSession().stage === 'deleted';
  const phase = done ? 'done' : 'working';
  return (
    <PlacementContext value={NO_WAY_BACK}>
      <PageFrame
        title={t('settings.deletion.action')}
        offlineNotice={null}
        footer={<Problem error={error} />}
        action={
          done
            ? {
                label: t('settings.deletion.toStart'),
                onPress: () => deviceStore.setState({ accountDeleted: false }),
              }
            : { label: t('settings.deletion.finish'), onPress: run, busy, needsServer: true }
        }
      >
        <Vacant
          icon={handWave}
          title={t(`settings.deletion.${phase}Title`)}
          detail={t(`settings.deletion.${phase}Detail`)}
        />
        {!done && !busy && <Button label={t('settings.signOut.action')} onPress={signOut} />}
      </PageFrame>
    </PlacementContext>
  );
}
