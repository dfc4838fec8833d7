// A venue's photos, turned with buttons.
import { useWording } from '@/i18n/useWording';
import { radius, space } from '@/theme/metrics';
import chevronLeft from '@iconify-icons/mdi/chevron-left';
import chevronRight from '@iconify-icons/mdi/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../controls/Button';
import { Tag } from '../controls/Tag';
import { Row } from '../layout/Row';
import { VenuePhoto } from './VenuePhoto';

export function VenueAlbum({ venueId, photos }: { venueId: string; photos: string[] }) {
  const { t } = useWording();
  const [wanted, setWanted] = useState(0);
  const count = photos.length;
  const shown = wanted < count ? wanted : 0;
  const turn = (by: number) => setWanted((shown + by + count) % count);
  return (
    <View style={[styles.album, count > 0 && styles.tall]}>
      <VenuePhoto venueId={venueId} url={photos[shown]} crop="banner" style={StyleSheet.absoluteFill} />
      {count > 1 && (
        <>
          <View
            accessible
            role="img"
            aria-live="polite"
            aria-label={t('venue.photo', { number: shown + 1, count })}
            style={styles.counter}
          >
            <Tag tone="card">{`${shown + 1} / ${count}`}</Tag>
          </View>
          <Row spread>
            <View style={styles.turn}>
              <Button
                icon={chevronLeft}
                label={t('venue.previous')}
                spoken={t('venue.previousPhoto')}
                onPress={() => turn(-1)}
              />
            </View>
            <View style={styles.turn}>
              <Button
                trailingIcon={chevronRight}
                label={t('general.next')}
                spoken={t('venue.nextPhoto')}
                onPress={() => turn(1)}
              />
            </View>
          </Row>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  album: {
    minHeight: 150,
    justifyContent: 'space-between',
    gap: space.s,
    padding: space.s,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  turn: { minWidth: 104 },
  tall: { minHeight: 196 },
  counter: { alignSelf: 'flex-end', margin: space.xs },
});
