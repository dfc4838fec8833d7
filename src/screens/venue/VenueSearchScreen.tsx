import { ListFrame } from '@/components/layout/ListFrame';
import { VenueCard } from '@/components/venue/VenueCard';
import { useVenues } from '@/hooks/venue/useVenues';
import { useWording } from '@/i18n/useWording';
import { useNavigation } from '@react-navigation/native';

export function VenueSearchScreen() {
  const { t } = useWording();
  const navigation = useNavigation();
  return (
    <ListFrame
      title={t('venue.searchTitle')}
      items={useVenues()}
      empty={{ title: t('venue.none') }}
      renderItem={(venue) => (
        <VenueCard venue={venue} onPress={() => navigation.navigate('VenueDetail', { venueId: venue.id })} />
      )}
    />
  );
}
