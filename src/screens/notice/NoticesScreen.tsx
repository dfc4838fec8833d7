import { ListFrame } from '@/components/layout/ListFrame';
import { NoticeCard } from '@/components/notice/NoticeCard';
import { useNotices } from '@/hooks/notice/useNotices';
import { useNow } from '@/hooks/useNow';
import { useWording } from '@/i18n/useWording';
import bell from '@iconify-icons/mdi/bell';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { actionOpening } from './actionOpening';

export function NoticesScreen() {
  const { t } = useWording();
  const navigation = useNavigation();
  const now = useNow();
  const { notices, freshIds } = useNotices(useIsFocused());
  return (
    <ListFrame
      title={t('notice.title')}
      items={notices}
      renderItem={(notice) => (
        <NoticeCard
          notice={notice}
          fresh={freshIds.includes(notice.id)}
          now={now}
          onPress={() => navigation.dispatch(actionOpening(notice))}
        />
      )}
      empty={{
        icon: bell,
        title: t('notice.empty'),
        detail: t('notice.emptyDetail'),
        action: { label: t('home.findVenue'), onPress: () => navigation.navigate('VenueSearch') },
      }}
    />
  );
}
