import { PageFrame } from '@/components/layout/PageFrame';
import { useWording } from '@/i18n/useWording';

export function StatsScreen() {
  const { t } = useWording();
  return <PageFrame title={t('round.title')} />;
}
