import { ListFrame } from '@/components/layout/ListFrame';
import { PointEntryCard } from '@/components/wallet/PointEntryCard';
import { PointsCard } from '@/components/wallet/PointsCard';
import { useMember } from '@/contexts/SessionContext';
import { usePagedRecords } from '@/hooks/usePagedRecords';
import { usePointLots, useToday } from '@/hooks/wallet/useWallet';
import { useWording } from '@/i18n/useWording';
import { pointEntriesOf } from '@domain/queries/wallet';
import { useNavigation } from '@react-navigation/native';

export function PointHistoryScreen() {
  const { t } = useWording();
  const navigation = useNavigation();
  const today = useToday();
  return (
    <ListFrame
      title={t('wallet.pointHistory')}
      items={usePagedRecords(pointEntriesOf(useMember().id))}
      renderItem={(entry) => <PointEntryCard entry={entry} today={today} />}
      empty={{
        title: t('wallet.noEntries'),
        action: { label: t('home.findVenue'), onPress: () => navigation.navigate('VenueSearch') },
      }}
    >
      <PointsCard lots={usePointLots()} today={today} />
    </ListFrame>
  );
}
