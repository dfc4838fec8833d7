import { PageFrame } from '@/components/layout/PageFrame';
import { useWording } from '@/i18n/useWording';

export function JoinBoardScreen() {
  const { t } = useWording();
  return <PageFrame title={t('together.title')} />;
}
