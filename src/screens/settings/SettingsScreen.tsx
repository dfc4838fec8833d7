import { PageFrame } from '@/components/layout/PageFrame';
import { useWording } from '@/i18n/useWording';

export function SettingsScreen() {
  const { t } = useWording();
  return <PageFrame title={t('settings.title')} />;
}
