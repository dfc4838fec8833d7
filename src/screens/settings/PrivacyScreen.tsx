import { PageFrame } from '@/components/layout/PageFrame';
import { useWording } from '@/i18n/useWording';

export function PrivacyScreen() {
  const { t } = useWording();
  return <PageFrame title={t('legal.title')} />;
}
