import { Button } from '@/components/controls/Button';
import { Words } from '@/components/controls/Words';
import { Column } from '@/components/layout/Column';
import { OfflineNotice } from '@/components/layout/Frame';
import { Heading } from '@/components/layout/Heading';
import { Loaded } from '@/components/layout/Loaded';
import { LoadedPage } from '@/components/layout/LoadedPage';
import { PageFrame } from '@/components/layout/PageFrame';
import { Row } from '@/components/layout/Row';
import { Vacant } from '@/components/layout/Vacant';
import { PriceTable } from '@/components/venue/PriceTable';
import { VenueAlbum } from '@/components/venue/VenueAlbum';
import { VenueFacts } from '@/components/venue/VenueFacts';
import { hoursWords } from '@/components/venue/venueWords';
import { useBeginBooking } from '@/hooks/booking/useBookingDraft';
import { useNow } from '@/hooks/useNow';
import { useStoredListing } from '@/hooks/venue/useDirectory';
import { useVenue } from '@/hooks/venue/useVenue';
import { useWording } from '@/i18n/useWording';
import { dial } from '@/services/device/dial';
import { palette, tones } from '@/theme/palette';
import type { Loadable } from '@/utils/loadable';
import type { Venue } from '@domain/records/venue';
import { listingOf, type Listing } from '@domain/venue/listing';
import { shutAt } from '@domain/venue/vacancy';
import phone from '@iconify-icons/mdi/phone';
import storeOff from '@iconify-icons/mdi/store-off-outline';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { BaysNow } from './BaysNow';

function CallButton({ number }: { number: string }) {
  const { t } = useWording();
  return <Button kind="plain" icon={phone} label={t('venue.call')} onPress={() => dial(number)} />;
}

/** It can still be phoned, for the sake of bookings made before. */
function HiddenVenue({ listing }: { listing: Listing }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const findAnother = () => navigation.dispatch(StackActions.popTo('VenueSearch'));
  return (
    <PageFrame title={listing.name} corner={<CallButton number={listing.phone} />}>
      <Vacant
        icon={storeOff}
        title={t('refusals.venue-hidden')}
        detail={t('venue.hiddenDetail')}
        action={{ label: t('venue.findAnother'), onPress: findAnother }}
      />
    </PageFrame>
  );
}

function ShownVenue({ listing, source }: { listing: Listing; source: Loadable<Venue | null> }) {
  const wording = useWording();
  const { t } = wording;
  const navigation = useNavigation();
  const now = useNow();
  const beginBooking = useBeginBooking();
  const shut = shutAt(listing, now);

  function book() {
    beginBooking(listing.id);
    navigation.navigate('BookTime', { venueId: listing.id });
  }
  return (
    <PageFrame
      corner={<CallButton number={listing.phone} />}
      offlineNotice={null}
      action={{ label: t('venue.book'), onPress: book, needsServer: true }}
    >
      <VenueAlbum
        venueId={listing.id}
        photos={source.data?.photos ?? (listing.photo ? [listing.photo] : [])}
      />
      <Column gap="xs">
        <Words size="title" role="heading" aria-level={1}>
          {listing.name}
        </Words>
        <Words soft selectable>
          {listing.address}
        </Words>
        <Row>
          <Words bold color={shut ? tones.inUse.text : palette.green}>
            {shut?.kind === 'opensLater'
              ? t('venue.shut.opensLater')
              : t(`venue.vacancy.${shut?.kind ?? 'open'}`)}
          </Words>
          <Words soft>{hoursWords(wording, listing)}</Words>
        </Row>
      </Column>
      <OfflineNotice />
      <Loaded from={source} cards={2}>
        {(venue) => (
          <>
            <BaysNow venue={venue} listing={listing} now={now} />
            <Heading>{t('venue.prices')}</Heading>
            <PriceTable venue={venue} />
          </>
        )}
      </Loaded>
      <Heading>{t('venue.about')}</Heading>
      <VenueFacts listing={listing} now={now} onCall={() => dial(listing.phone)} />
    </PageFrame>
  );
}

/** The stored listing shows at once, and offline; the rest follows from the live record. */
export function VenueDetailScreen({ route }: StaticScreenProps<{ venueId: string }>) {
  const { t } = useWording();
  const source = useVenue(route.params.venueId);
  const venue = source.data;
  const stored = useStoredListing(route.params.venueId, venue === null);
  const listing = venue === undefined ? stored : venue && listingOf(venue);
  return (
    <LoadedPage title={t('venue.detailTitle')} from={{ ...source, data: listing }}>
      {(known) =>
        venue?.hidden ? <HiddenVenue listing={known} /> : <ShownVenue listing={known} source={source} />
      }
    </LoadedPage>
  );
}
