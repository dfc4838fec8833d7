import { PageFrame } from '@/components/layout/PageFrame';
import { useWording } from '@/i18n/useWording';

export function StaffDeskScreen() {
  const { t } = useWording();
  return <PageFrame title={t('staff.title')} />;
}
