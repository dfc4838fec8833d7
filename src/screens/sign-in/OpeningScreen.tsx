// Between a correct code and the first answer about the member.
import { Loaded } from '@/components/layout/Loaded';
import { PageFrame } from '@/components/layout/PageFrame';
import { useSession } from '@/contexts/SessionContext';
import { useWording } from '@/i18n/useWording';

export function OpeningScreen() {
  const { t } = useWording();
  return (
    <PageFrame title={t('general.appName')} offlineNotice={null}>
      <Loaded from={useSession().record}>{() => null}</Loaded>
    </PageFrame>
  );
}
