import { DeskBanner } from '@/components/staff/DeskBanner';
import { useWording } from '@/i18n/useWording';
import type { Booking } from '@domain/records/booking';
import bellRing from '@iconify-icons/mdi/bell-ring-outline';
import { useNavigation } from '@react-navigation/native';

export function NewsBanner({ news }: { news: Booking[] }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const cancelled = news.filter(({ status }) => status === 'cancelled').length;
  const booked = news.length - cancelled;
  const counts = [
    booked > 0 && t('staff.news.bookedCount', { count: booked }),
    cancelled > 0 && t('staff.news.cancelledCount', { count: cancelled }),
  ];
  return (
    <DeskBanner
      tone="highlight"
      icon={bellRing}
      label={counts.filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('StaffNews')}
    />
  );
}
