import { DaySheet } from '@/components/booking/DaySheet';
import { Choice } from '@/components/controls/Choice';
import { OptionRow } from '@/components/controls/OptionRow';
import { Grid } from '@/components/layout/Grid';
import { lastBoardDay } from '@/hooks/join/useJoins';
import { useWording } from '@/i18n/useWording';
import { dayOf, type Day, type Instant } from '@domain/time';
import calendar from '@iconify-icons/mdi/calendar-month';
import mapMarker from '@iconify-icons/mdi/map-marker';
import { useState } from 'react';
import { VenueSheet, type ChosenVenue } from './VenueSheet';

/** Null means any. */
export interface BoardFilter {
  day: Day | null;
  venue: ChosenVenue;
}

interface BoardFiltersProps {
  filter: BoardFilter;
  now: Instant;
  onChange(filter: BoardFilter): void;
}

export function BoardFilters({ filter, now, onChange }: BoardFiltersProps) {
  const { t, say } = useWording();
  const [picking, setPicking] = useState<keyof BoardFilter | null>(null);
  const day = filter.day ? say.date(filter.day) : t('together.board.anyDay');
  const venue = filter.venue?.name ?? t('together.board.anyVenue');
  const close = () => setPicking(null);

  function choose(change: Partial<BoardFilter>) {
    onChange({ ...filter, ...change });
    close();
  }
  return (
    <>
      <Grid columns={2} minWidth={125}>
        <Choice
          icon={calendar}
          label={day}
          spoken={t('together.board.dayFilter', { choice: day })}
          onPress={() => setPicking('day')}
        />
        <Choice
          icon={mapMarker}
          label={venue}
          spoken={t('together.board.venueFilter', { choice: venue })}
          onPress={() => setPicking('venue')}
        />
      </Grid>
      {picking === 'day' && (
        <DaySheet
          first={dayOf(now)}
          last={lastBoardDay(now)}
          selected={filter.day}
          now={now}
          onSelect={(chosen) => choose({ day: chosen })}
          onClose={close}
        >
          <OptionRow
            label={t('together.board.anyDay')}
            selected={!filter.day}
            onPress={() => choose({ day: null })}
          />
        </DaySheet>
      )}
      {picking === 'venue' && (
        <VenueSheet
          selectedId={filter.venue?.id}
          onSelect={(chosen) => choose({ venue: chosen })}
          onClose={close}
        />
      )}
    </>
  );
}
