// Home's short list of venues.
import { Button } from '@/components/controls/Button';
import { Heading } from '@/components/layout/Heading';
import { Loaded } from '@/components/layout/Loaded';
import { Row } from '@/components/layout/Row';
import { Vacant } from '@/components/layout/Vacant';
import { VenueCard } from '@/components/venue/VenueCard';
import { useNow } from '@/hooks/useNow';
import { useOpenVenue } from '@/hooks/venue/useOpenVenue';
import { useTodaysSpans } from '@/hooks/venue/useTodaysSpans';
import { useVenueSearch } from '@/hooks/venue/useVenueSearch';
import { useWording } from '@/i18n/useWording';
import { mapLoaded } from '@/utils/loadable';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { PlaceButton, PlaceInvitation, PlaceSheet } from './PlaceChoices';

const SHOWN = 3;

export function NearbyVenues() {
  const { t } = useWording();
  const navigation = useNavigation();
  const now = useNow();
  const openVenue = useOpenVenue();
  const { place, ...all } = useVenueSearch('');
  const nearest = mapLoaded(all, (venues) => venues.slice(0, SHOWN));
  const takenAt = useTodaysSpans(nearest.data?.map(({ listing }) => listing) ?? [], now);
  const [picking, setPicking] = useState(false);
  const pick = () => setPicking(true);
  const hasPlace = place.point !== null || place.pending;

  return (
    <>
      {!hasPlace && <PlaceInvitation place={place} onPickRegion={pick} onNoPosition={pick} />}
      <Row spread>
        <Heading>{t(hasPlace ? 'venue.nearby' : 'venue.browse')}</Heading>
        {hasPlace && <PlaceButton place={place} onPress={pick} />}
      </Row>
      <Loaded from={nearest} cards={2}>
        {(venues) =>
          venues.length === 0 ? (
            <Vacant title={t('venue.none')} detail={t('venue.noneDetail')} />
          ) : (
            venues.map(({ id, ...venue }) => (
              <VenueCard key={id} {...venue} taken={takenAt(venue.listing)} now={now} onOpen={openVenue} />
            ))
          )
        }
      </Loaded>
      {all.data && all.data.length > SHOWN && (
        <Button label={t('venue.moreVenues')} onPress={() => navigation.navigate('VenueSearch')} />
      )}
      {picking && <PlaceSheet place={place} onClose={() => setPicking(false)} />}
    </>
  );
}
