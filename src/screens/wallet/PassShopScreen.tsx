// The passes of one venue: at first, the one that the member last booked.
import { Button } from '@/components/controls/Button';
import { Field } from '@/components/controls/Field';
import { Words } from '@/components/controls/Words';
import { Card } from '@/components/layout/Card';
import { Heading } from '@/components/layout/Heading';
import { ListFrame } from '@/components/layout/ListFrame';
import { ProductCard } from '@/components/wallet/ProductCard';
import { useLastBooking } from '@/hooks/booking/useBookings';
import { useVenue } from '@/hooks/venue/useVenue';
import { useVenueSearch } from '@/hooks/venue/useVenueSearch';
import { usePassProducts } from '@/hooks/wallet/useBilling';
import { useWording } from '@/i18n/useWording';
import magnify from '@iconify-icons/mdi/magnify';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

function VenueChoice({ onSelect }: { onSelect(venueId: string): void }) {
  const { t } = useWording();
  const [typed, setTyped] = useState('');
  return (
    <ListFrame
      title={t('wallet.whichVenue')}
      corner={t('wallet.buy')}
      items={useVenueSearch(typed)}
      renderItem={({ id, listing }) => (
        <Card onPress={() => onSelect(id)}>
          <Words size="heading">{listing.name}</Words>
          <Words soft>{listing.address}</Words>
        </Card>
      )}
      empty={{ icon: magnify, title: t('wallet.noVenues'), detail: t('wallet.noVenuesDetail') }}
    >
      <Field icon={magnify} label={t('wallet.venueSearch')} returnKeyType="search" onChangeText={setTyped} />
    </ListFrame>
  );
}

function Products({ venueId, onOtherVenue }: { venueId: string; onOtherVenue(): void }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const venue = useVenue(venueId).data;
  return (
    <ListFrame
      title={t('wallet.buy')}
      corner={<Button kind="plain" icon={magnify} label={t('wallet.otherVenue')} onPress={onOtherVenue} />}
      items={usePassProducts(venueId)}
      renderItem={(product) => (
        <ProductCard
          product={product}
          pricePerGame={venue?.pricePerGame[product.grade]}
          onPress={() => navigation.navigate('PassPayment', { venueId, productId: product.id })}
        />
      )}
      empty={{ title: t('wallet.noProducts'), detail: t('wallet.noProductsDetail') }}
    >
      {venue && <Heading>{venue.name}</Heading>}
    </ListFrame>
  );
}

export function PassShopScreen({ route }: StaticScreenProps<{ venueId?: string } | undefined>) {
  const navigation = useNavigation();
  const lastVenueId = useLastBooking()?.venueId;
  const [choosing, setChoosing] = useState(false);
  const venueId = route.params?.venueId ?? lastVenueId;

  function select(chosen: string) {
    navigation.navigate('PassShop', { venueId: chosen });
    setChoosing(false);
  }
  return venueId && !choosing ? (
    <Products venueId={venueId} onOtherVenue={() => setChoosing(true)} />
  ) : (
    <VenueChoice onSelect={select} />
  );
}
