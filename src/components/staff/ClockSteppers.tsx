import { useWording } from '@/i18n/useWording';
import type { ClockTime } from '@domain/time';
import { Stepper } from '../controls/Stepper';
import { Card } from '../layout/Card';

const MINUTE_STEP = 10;
const twoDigits = (value: number, cycle: number) => String((value + cycle) % cycle).padStart(2, '0');

interface ClockSteppersProps {
  hourLabel: string;
  minuteLabel: string;
  time: ClockTime;
  onChange(time: ClockTime): void;
}

/** A time of day. Both steppers go round, so that 2 at night is four taps from 10 in the evening. */
export function ClockSteppers({ hourLabel, minuteLabel, time, onChange }: ClockSteppersProps) {
  const { t } = useWording();
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  const set = (hours: number, minutes: number) =>
    onChange(`${twoDigits(hours, 24)}:${twoDigits(minutes, 60)}`);
  const half = t(hour < 12 ? 'calendar.am' : 'calendar.pm');
  return (
    <Card gap="s">
      <Stepper
        label={hourLabel}
        value={hour}
        shown={t('staff.settings.hour', { half, hour: hour % 12 || 12 })}
        min={-Infinity}
        max={Infinity}
        onChange={(next) => set(next, minute)}
      />
      <Stepper
        label={minuteLabel}
        value={minute}
        shown={t('staff.minutes', { count: minute })}
        min={-Infinity}
        max={Infinity}
        step={MINUTE_STEP}
        onChange={(next) => set(hour, next)}
      />
    </Card>
  );
}
