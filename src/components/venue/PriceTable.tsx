import { useWording } from '@/i18n/useWording';
import type { Venue } from '@domain/records/venue';
import { gradesOnSale } from '@domain/schedule/offers';
import { Words } from '../controls/Words';
import { Card } from '../layout/Card';
import { Fact } from '../layout/Fact';

export function PriceTable({ venue }: { venue: Venue }) {
  const { t, say } = useWording();
  return (
    <>
      <Card gap="m">
        {gradesOnSale(venue).map(({ grade, price }) => (
          <Fact key={grade} label={t(`units.grades.${grade}`)} value={say.won(price)} />
        ))}
      </Card>
      <Words soft>{t('venue.priceNote', { minutes: venue.minutesPerGame })}</Words>
    </>
  );
}
