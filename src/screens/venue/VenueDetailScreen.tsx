import { Button } from '@/components/controls/Button';
import { Words } from '@/components/controls/Words';
import { Card } from '@/components/layout/Card';
import { Fact } from '@/components/layout/Fact';
import { Heading } from '@/components/layout/Heading';
import { Landscape } from '@/components/layout/Landscape';
import { Loaded } from '@/components/layout/Loaded';
import { PageFrame } from '@/components/layout/PageFrame';
import { BayBoard } from '@/components/venue/BayBoard';
import { useBeginBooking } from '@/hooks/booking/useBookingDraft';
import { useNow } from '@/hooks/useNow';
import { useSchedule } from '@/hooks/venue/useSchedule';
import { useVenue } from '@/hooks/venue/useVenue';
import { useWording } from '@/i18n/useWording';
import { dial } from '@/services/device/dial';
import { radius } from '@/theme/metrics';
import { gradesOnSale } from '@domain/schedule/offers';
import { businessDayAt, openingOn } from '@domain/venue/hours';
import phone from '@iconify-icons/mdi/phone';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';

export function VenueDetailScreen({ route }: StaticScreenProps<{ venueId: string }>) {
  const { venueId } = route.params;
  const { t, say } = useWording();
  const navigation = useNavigation();
  const now = useNow();
  const source = useVenue(venueId);
  const venue = source.data;
  const schedule = useSchedule(venueId, venue ? businessDayAt(venue, now) : null);
  const beginBooking = useBeginBooking();
  if (!venue)
    return (
      <PageFrame>
        <Loaded from={source}>{() => null}</Loaded>
      </PageFrame>
    );

  function book() {
    beginBooking(venueId);
    navigation.navigate('BookTime', { venueId });
  }
  return (
    <PageFrame
      title={venue.name}
      lead={<Landscape crop="banner" seed={venue.id} style={{ height: 160, borderRadius: radius.card }} />}
      corner={<Button kind="plain" icon={phone} label={t('venue.call')} onPress={() => dial(venue.phone)} />}
      action={{ label: t('venue.book'), onPress: book, needsServer: true }}
    >
      <Words soft>
        {[venue.address, say.period(openingOn(venue, businessDayAt(venue, now))), venue.phone].join('\n')}
      </Words>
      <Heading>{t('venue.baysNow')}</Heading>
      <Loaded from={schedule}>{(taken) => <BayBoard bays={venue.bays} taken={taken} now={now} />}</Loaded>
      <Heading>{t('venue.prices')}</Heading>
      <Card gap="m">
        {gradesOnSale(venue).map(({ grade, price }) => (
          <Fact key={grade} label={t(`units.grades.${grade}`)} value={say.won(price)} />
        ))}
      </Card>
    </PageFrame>
  );
}
