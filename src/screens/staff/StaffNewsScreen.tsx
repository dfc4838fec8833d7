import { ListFrame } from '@/components/layout/ListFrame';
import { useStaffNews } from '@/hooks/staff/useStaffNews';
import { useWording } from '@/i18n/useWording';
import bell from '@iconify-icons/mdi/bell-outline';
import { StackActions, useNavigation } from '@react-navigation/native';
import { AtOwnVenue } from './AtOwnVenue';
import { LiveEntry } from './LiveEntry';

function News({ venueId }: { venueId: string }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const { news, markSeen } = useStaffNews(venueId);

  function finish() {
    markSeen();
    navigation.dispatch(StackActions.popTo('StaffDesk', undefined, { merge: true }));
  }

  return (
    <ListFrame
      corner={t('staff.title')}
      title={t('staff.news.title')}
      offlineNotice={t('staff.offline')}
      items={news}
      renderItem={({ id }) => <LiveEntry id={id} isNews />}
      empty={{ icon: bell, title: t('staff.news.empty'), detail: t('staff.news.emptyDetail') }}
      action={news.data?.length ? { label: t('staff.news.markSeen'), onPress: finish } : undefined}
    />
  );
}

export function StaffNewsScreen() {
  return <AtOwnVenue>{(venue) => <News venueId={venue.id} />}</AtOwnVenue>;
}
