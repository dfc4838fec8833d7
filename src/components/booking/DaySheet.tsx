// Any date of a range. A month grid's seven columns would be too narrow for a thumb.
import { useWording } from '@/i18n/useWording';
import { calendarOf, daysThrough, type Day, type Instant } from '@domain/time';
import type { PropsWithChildren } from 'react';
import { Choice } from '../controls/Choice';
import { Words } from '../controls/Words';
import { Column } from '../layout/Column';
import { Grid } from '../layout/Grid';
import { Sheet } from '../layout/Sheet';

export interface DayRange {
  first: Day;
  last: Day;
  selected: Day | null;
  now: Instant;
  isShut?(day: Day): boolean;
  onSelect(day: Day): void;
}

export function DayChoice({ day, selected, now, isShut, onSelect }: DayRange & { day: Day }) {
  const { t, say } = useWording();
  const shut = isShut?.(day) ?? false;
  const near = say.nearDay(day, now);
  const weekday = say.shortWeekday(day);
  const name = near === t('calendar.tomorrow') ? t('booking.tomorrowShort', { weekday }) : (near ?? weekday);
  return (
    <Choice
      label={shut ? t('booking.dayOff') : name}
      detail={t('calendar.dateAlone', { date: calendarOf(day).date })}
      spoken={[near, say.day(day), shut && t('booking.dayOff')].filter(Boolean).join(' ')}
      selected={day === selected}
      disabled={shut}
      onPress={() => onSelect(day)}
    />
  );
}

/** `children` stand above the dates. */
export function DaySheet({ onClose, children, ...range }: PropsWithChildren<DayRange & { onClose(): void }>) {
  const { t, say } = useWording();
  const days = daysThrough(range.first, range.last);
  function select(day: Day) {
    range.onSelect(day);
    onClose();
  }
  return (
    <Sheet title={t('booking.pickDay')} onClose={onClose}>
      {children}
      {[...new Set(days.map(say.month))].map((month) => (
        <Column key={month}>
          <Words bold>{month}</Words>
          <Grid columns={4} minWidth={60}>
            {days
              .filter((day) => say.month(day) === month)
              .map((day) => (
                <DayChoice key={day} {...range} day={day} onSelect={select} />
              ))}
          </Grid>
        </Column>
      ))}
    </Sheet>
  );
}
