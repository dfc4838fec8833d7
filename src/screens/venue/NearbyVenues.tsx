// Home's short list of venues.
import { Heading } from '@/components/layout/Heading';
import { Loaded } from '@/components/layout/Loaded';
import { VenueCard } from '@/components/venue/VenueCard';
import { useVenues } from '@/hooks/venue/useVenues';
import { useWording } from '@/i18n/useWording';
import { useNavigation } from '@react-navigation/native';

export function NearbyVenues() {
  const { t } = useWording();
  const navigation = useNavigation();
  return (
    <>
      <Heading>{t('venue.nearby')}</Heading>
      <Loaded from={useVenues()}>
        {(venues) =>
          venues
            .slice(0, 3)
            .map((venue) => (
              <VenueCard
                key={venue.id}
                venue={venue}
                onPress={() => navigation.navigate('VenueDetail', { venueId: venue.id })}
              />
            ))
        }
      </Loaded>
    </>
  );
}
