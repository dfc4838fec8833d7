// Today or any earlier date, a month at a time.
import { useWording } from '@/i18n/useWording';
import { calendarOf, dayOf, daysThrough, shiftDay, type Day, type Instant } from '@domain/time';
import chevronLeft from '@iconify-icons/mdi/chevron-left';
import chevronRight from '@iconify-icons/mdi/chevron-right';
import { useState } from 'react';
import { DayChoice } from '../booking/DaySheet';
import { Button } from '../controls/Button';
import { Words } from '../controls/Words';
import { Grid } from '../layout/Grid';
import { Sheet } from '../layout/Sheet';

const firstOfMonth = (day: Day) => shiftDay(day, 1 - calendarOf(day).date);

interface PastDaySheetProps {
  selected: Day;
  now: Instant;
  onSelect(day: Day): void;
  onClose(): void;
}

export function PastDaySheet({ onClose, ...choice }: PastDaySheetProps) {
  const { t, say } = useWording();
  const [first, setFirst] = useState(firstOfMonth(choice.selected));
  const today = dayOf(choice.now);
  const nextMonth = firstOfMonth(shiftDay(first, 31));
  const last = nextMonth > today ? today : shiftDay(nextMonth, -1);
  return (
    <Sheet title={t('round.pickDate')} onClose={onClose}>
      <Grid columns={2} minWidth={110}>
        <Button
          icon={chevronLeft}
          label={t('round.earlierMonth')}
          onPress={() => setFirst(firstOfMonth(shiftDay(first, -1)))}
        />
        <Button
          trailingIcon={chevronRight}
          label={t('round.laterMonth')}
          disabled={nextMonth > today}
          onPress={() => setFirst(nextMonth)}
        />
      </Grid>
      <Words bold aria-live="polite">
        {t('round.monthOfYear', { month: say.month(first), year: calendarOf(first).year })}
      </Words>
      <Grid columns={4} minWidth={60}>
        {daysThrough(first, last)
          .reverse()
          .map((day) => (
            <DayChoice key={day} {...choice} first={first} last={last} day={day} />
          ))}
      </Grid>
    </Sheet>
  );
}
