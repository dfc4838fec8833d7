import { useWording } from '@/i18n/useWording';
import { radius } from '@/theme/metrics';
import { useTextFactor } from '@/theme/type';
import type { BaySpans } from '@domain/schedule/spans';
import type { Instant } from '@domain/time';
import type { Listing } from '@domain/venue/listing';
import { findRegion } from '@domain/venue/regions';
import { vacancyAt } from '@domain/venue/vacancy';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tag } from '../controls/Tag';
import { Words } from '../controls/Words';
import { Card } from '../layout/Card';
import { Row } from '../layout/Row';
import { VenuePhoto } from './VenuePhoto';
import { distanceWords, regionWords, TONE_OF_VACANCY, vacancyWords } from './venueWords';

/** Beyond this many metres, a distance no longer says where a venue is. */
const NEIGHBOURHOOD = 10_000;
/** Text larger than this needs the photo's room. */
const MOST_FACTOR_WITH_PHOTO = 1.4;

interface VenueCardProps {
  listing: Listing;
  metres: number | null;
  /** Today's schedule, once it is known. */
  taken: BaySpans | undefined;
  now: Instant;
  onOpen(venueId: string): void;
}

export const VenueCard = memo(function VenueCard({ listing, metres, taken, now, onOpen }: VenueCardProps) {
  const wording = useWording();
  const { t, say } = wording;
  const factor = useTextFactor();
  const vacancy = vacancyAt(listing, taken, now);
  const region = findRegion(listing.regionId);
  const facts = [
    metres !== null && distanceWords(wording, metres),
    listing.lowestPrice !== null && t('venue.priceFrom', { price: say.won(listing.lowestPrice) }),
  ];
  return (
    <Card onPress={() => onOpen(listing.id)} style={styles.card}>
      {factor <= MOST_FACTOR_WITH_PHOTO && (
        <VenuePhoto
          venueId={listing.id}
          url={listing.photo}
          crop="square"
          style={[styles.photo, factor > 1 && styles.narrow]}
        />
      )}
      <View style={styles.text}>
        <Words size="heading">{listing.name}</Words>
        {(metres === null || metres > NEIGHBOURHOOD) && (
          <Words soft>{region ? regionWords(wording, region) : listing.address}</Words>
        )}
        <Words soft>{facts.filter(Boolean).join(' · ')}</Words>
        <Row>
          <Tag tone={TONE_OF_VACANCY[vacancy.kind]}>{vacancyWords(wording, vacancy)}</Tag>
        </Row>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 14 },
  photo: { width: 88, height: 96, borderRadius: radius.control },
  narrow: { width: 64 },
  text: { flex: 1, gap: 2 },
});
