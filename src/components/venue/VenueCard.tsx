import { useWording } from '@/i18n/useWording';
import { radius } from '@/theme/metrics';
import type { Venue } from '@domain/records/venue';
import { gradesOnSale } from '@domain/schedule/offers';
import { StyleSheet, View } from 'react-native';
import { Words } from '../controls/Words';
import { Card } from '../layout/Card';
import { Landscape } from '../layout/Landscape';

export function VenueCard({ venue, onPress }: { venue: Venue; onPress(): void }) {
  const { t, say } = useWording();
  const [cheapest] = gradesOnSale(venue);
  return (
    <Card onPress={onPress} style={styles.card}>
      <Landscape crop="square" seed={venue.id} style={styles.picture} />
      <View style={styles.text}>
        <Words size="heading">{venue.name}</Words>
        {cheapest && <Words soft>{t('venue.priceFrom', { price: say.won(cheapest.price) })}</Words>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 14 },
  picture: { width: 88, height: 96, borderRadius: radius.control },
  text: { flex: 1 },
});
