// The search's map: its pins, its buttons, and the list of venues that share a building.
import { Button } from '@/components/controls/Button';
import { Words } from '@/components/controls/Words';
import { Card } from '@/components/layout/Card';
import { Sheet } from '@/components/layout/Sheet';
import { MapSurface } from '@/components/venue/map/MapSurface';
import { SharedPinFace, VenuePinFace } from '@/components/venue/map/PinFace';
import type { MapMark } from '@/components/venue/map/surface';
import { VenueCard } from '@/components/venue/VenueCard';
import { vacancyWords } from '@/components/venue/venueWords';
import { useNow } from '@/hooks/useNow';
import { useMapView } from '@/hooks/venue/useMapView';
import type { Place } from '@/hooks/venue/usePlace';
import { useTodaysSpans } from '@/hooks/venue/useTodaysSpans';
import { useWording } from '@/i18n/useWording';
import { space } from '@/theme/metrics';
import { palette } from '@/theme/palette';
import { CLOSEST_ZOOM, FARTHEST_ZOOM } from '@domain/venue/mapCamera';
import { loneVenueOf, NAMED_PIN_WIDTH, type Pin } from '@domain/venue/mapPins';
import type { FoundVenue } from '@domain/venue/search';
import { vacancyAt } from '@domain/venue/vacancy';
import crosshairs from '@iconify-icons/mdi/crosshairs-gps';
import zoomOut from '@iconify-icons/mdi/magnify-minus-outline';
import zoomIn from '@iconify-icons/mdi/magnify-plus-outline';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

export interface VenueMapProps {
  venues: FoundVenue[];
  /** The words that `venues` match. */
  search: string;
  place: Place;
  onOpen(venueId: string): void;
  /** The position has to be explained and asked for, or cannot be had. */
  onNeedsPlace(): void;
}

export function VenueMap({ venues, search, place, onOpen, onNeedsPlace }: VenueMapProps) {
  const wording = useWording();
  const { t } = wording;
  const now = useNow();
  const view = useMapView(venues, search, place);
  const { size, camera, pins, pinSize } = view;
  const [building, setBuilding] = useState<Pin | null>(null);
  const takenAt = useTodaysSpans(building?.listings ?? pins.flatMap((pin) => loneVenueOf(pin) ?? []), now);

  function markOf(pin: Pin): MapMark {
    const listing = loneVenueOf(pin);
    const count = pin.listings.length;
    if (!listing)
      return {
        ...pin,
        size: pinSize,
        spoken: t('venue.map.shared', { count }),
        onPress: () => (pin.partsAt === null ? setBuilding(pin) : view.part(pin.listings, pin.partsAt)),
        content: <SharedPinFace size={pinSize} count={count} />,
      };
    const vacancy = vacancyAt(listing, takenAt(listing), now);
    const faceSize = pin.hasRoom
      ? { ...pinSize, width: Math.round(pinSize.width * NAMED_PIN_WIDTH) }
      : pinSize;
    return {
      ...pin,
      size: faceSize,
      spoken: `${listing.name}, ${vacancyWords(wording, vacancy)}`,
      onPress: () => onOpen(listing.id),
      content: (
        <VenuePinFace size={faceSize} vacancy={vacancy} name={pin.hasRoom ? listing.name : undefined} />
      ),
    };
  }

  async function showMe() {
    const { point } = await place.findMe({ mayAsk: false });
    if (point) view.centreOnDevice(point);
    else onNeedsPlace();
  }

  function openFromBuilding(venueId: string) {
    setBuilding(null);
    onOpen(venueId);
  }

  const level = Math.round(camera.zoom);
  const buttons = [
    {
      icon: zoomIn,
      label: t('venue.map.zoomIn'),
      disabled: level >= CLOSEST_ZOOM,
      onPress: () => view.zoomTo(level + 1),
    },
    {
      icon: zoomOut,
      label: t('venue.map.zoomOut'),
      disabled: level <= FARTHEST_ZOOM,
      onPress: () => view.zoomTo(level - 1),
    },
    { icon: crosshairs, label: t('venue.map.myLocation'), busy: place.finding, onPress: showMe },
  ];
  return (
    <>
      <View
        testID="map-frame"
        style={[styles.map, { minHeight: 2.5 * pinSize.height }]}
        onLayout={({ nativeEvent }) => view.measure(nativeEvent.layout)}
      >
        {size && (
          <MapSurface
            size={size}
            camera={camera}
            onMove={view.moveTo}
            marks={pins.map(markOf)}
            origin={place.point}
            here={place.region ? null : place.point}
          />
        )}
        {size && pins.length === 0 && (
          <Card gap="s" style={styles.notice}>
            <Words bold centered role="status">
              {t('venue.map.noneHere')}
            </Words>
            <Button label={t('venue.map.backToVenues')} onPress={view.reset} />
          </Card>
        )}
      </View>
      <View style={styles.buttons}>
        {buttons.map((button) => (
          <View key={button.label} style={styles.button}>
            <Button {...button} />
          </View>
        ))}
      </View>
      {building && (
        <Sheet title={t('venue.map.sameBuilding')} onClose={() => setBuilding(null)}>
          {building.listings.map((listing) => (
            <VenueCard
              key={listing.id}
              listing={listing}
              metres={null}
              taken={takenAt(listing)}
              now={now}
              onOpen={openFromBuilding}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: {
    flexGrow: 1,
    marginHorizontal: -space.gutter,
    overflow: 'hidden',
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: palette.divider,
  },
  notice: { margin: space.gutter },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  button: { flexGrow: 1, maxWidth: '100%' },
});
