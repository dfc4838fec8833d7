import { DaySheet } from '@/components/booking/DaySheet';
import { Button } from '@/components/controls/Button';
import { useMinute } from '@/hooks/staff/useMinute';
import { useWording } from '@/i18n/useWording';
import { lastBookableDay } from '@domain/schedule/availability';
import { shiftDay, type Day } from '@domain/time';
import calendar from '@iconify-icons/mdi/calendar-month';
import history from '@iconify-icons/mdi/history';
import { useState } from 'react';

const DAYS_A_STEP_BACK = 28;

export function DeskDate({ day, today, onSelect }: { day: Day; today: Day; onSelect(day: Day): void }) {
  const { t } = useWording();
  const now = useMinute();
  const [first, setFirst] = useState<Day | null>(null);
  return (
    <>
      <Button
        kind="plain"
        icon={calendar}
        label={t('staff.desk.date')}
        onPress={() => setFirst(shiftDay(today, -1))}
      />
      {first && (
        <DaySheet
          first={first}
          last={lastBookableDay(now)}
          selected={day}
          now={now}
          onSelect={onSelect}
          onClose={() => setFirst(null)}
        >
          <Button
            icon={history}
            label={t('staff.desk.earlierDays')}
            onPress={() => setFirst(shiftDay(first, -DAYS_A_STEP_BACK))}
          />
        </DaySheet>
      )}
    </>
  );
}
