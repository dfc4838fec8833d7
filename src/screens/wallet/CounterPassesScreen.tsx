import { PageFrame } from '@/components/layout/PageFrame';
import { useWording } from '@/i18n/useWording';

export function CounterPassesScreen() {
  const { t } = useWording();
  return <PageFrame title={t('wallet.title')} />;
}
