// A round's length, date and venue: before the first hole, and again under the pad.
import { Choice } from '@/components/controls/Choice';
import { LinkRow } from '@/components/controls/LinkRow';
import { Card } from '@/components/layout/Card';
import { Grid } from '@/components/layout/Grid';
import { PastDaySheet } from '@/components/round/PastDaySheet';
import { playDayWords } from '@/components/round/roundWords';
import { useNow } from '@/hooks/useNow';
import { useWording } from '@/i18n/useWording';
import { HOLE_COUNTS } from '@domain/records/round';
import type { Outing } from '@domain/round/draft';
import calendar from '@iconify-icons/mdi/calendar-month';
import mapMarker from '@iconify-icons/mdi/map-marker';
import { useState } from 'react';
import { PlayedVenueSheet } from './PlayedVenueSheet';

export function OutingChoices({
  outing,
  onChange,
}: {
  outing: Outing;
  onChange(change: Partial<Outing>): void;
}) {
  const wording = useWording();
  const { t } = wording;
  const now = useNow();
  const [picking, setPicking] = useState<'date' | 'venue' | null>(null);
  const close = () => setPicking(null);
  function pick(change: Partial<Outing>) {
    onChange(change);
    close();
  }
  return (
    <>
      <Grid columns={2} minWidth={75}>
        {HOLE_COUNTS.map((holes) => (
          <Choice
            key={holes}
            label={t('round.holes', { count: holes })}
            selected={holes === outing.holes}
            onPress={() => onChange({ holes })}
          />
        ))}
      </Grid>
      <Card rows>
        <LinkRow
          icon={calendar}
          label={t('round.date')}
          value={playDayWords(wording, outing.playedAt, now)}
          onPress={() => setPicking('date')}
        />
        <LinkRow
          icon={mapMarker}
          label={t('round.venue')}
          value={outing.venueName ?? t('round.noVenue')}
          onPress={() => setPicking('venue')}
        />
      </Card>
      {picking === 'date' && (
        <PastDaySheet
          selected={outing.playedAt}
          now={now}
          onSelect={(playedAt) => pick({ playedAt })}
          onClose={close}
        />
      )}
      {picking === 'venue' && (
        <PlayedVenueSheet
          selected={outing}
          onSelect={(place) => pick(place.venueId === outing.venueId ? {} : { ...place, bookingId: null })}
          onClose={close}
        />
      )}
    </>
  );
}
