// Hours, days off and the phone number.
import { useWording } from '@/i18n/useWording';
import { lastBookableDay } from '@domain/schedule/availability';
import type { Instant } from '@domain/time';
import { businessDayAt } from '@domain/venue/hours';
import type { Listing } from '@domain/venue/listing';
import phone from '@iconify-icons/mdi/phone';
import { Button } from '../controls/Button';
import { Card } from '../layout/Card';
import { Fact } from '../layout/Fact';
import { hoursWords } from './venueWords';

export function VenueFacts({ listing, now, onCall }: { listing: Listing; now: Instant; onCall(): void }) {
  const wording = useWording();
  const { t, say } = wording;
  const weekdays = [...listing.daysOff].sort().map(say.weekdayName).join(', ');
  const closedDates = listing.closedDates
    .filter((day) => day >= businessDayAt(listing, now) && day <= lastBookableDay(now))
    .sort();
  return (
    <Card gap="m">
      <Fact label={t('venue.hours')} value={hoursWords(wording, listing)} />
      <Fact
        label={t('venue.daysOff')}
        value={weekdays ? t('venue.everyWeek', { weekdays }) : t('venue.noDaysOff')}
      />
      {closedDates.length > 0 && (
        <Fact label={t('venue.closedDates')} value={closedDates.map(say.date).join(', ')} />
      )}
      <Button
        icon={phone}
        label={listing.phone}
        spoken={t('venue.callNumber', { number: listing.phone })}
        onPress={onCall}
      />
    </Card>
  );
}
