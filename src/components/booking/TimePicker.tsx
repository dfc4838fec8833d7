// A day's start times, narrowed in three moves: morning or afternoon, the hour, then the minute.
import { useWording } from '@/i18n/useWording';
import type { BookingReason } from '@domain/calls/booking';
import { HOUR, instantOf, type Day, type Instant } from '@domain/time';
import clockAlert from '@iconify-icons/mdi/clock-alert-outline';
import { useState } from 'react';
import { Choice } from '../controls/Choice';
import { Words } from '../controls/Words';
import { Grid } from '../layout/Grid';
import { Vacant } from '../layout/Vacant';

const PARTS = ['calendar.am', 'calendar.pm', 'booking.afterMidnight'] as const;

interface Slot {
  start: Instant;
  problem: BookingReason | null;
}

interface TimePickerProps {
  day: Day;
  slots: Slot[];
  selected: Instant | null;
  onSelect(start: Instant | null): void;
}

const isFree = (slot: Slot) => !slot.problem;

export function TimePicker({ day, slots, selected, onSelect }: TimePickerProps) {
  const { t, say } = useWording();
  const [browsedPart, setBrowsedPart] = useState<number | null>(null);
  const firstFree = slots.find(isFree);
  if (!firstFree)
    return <Vacant icon={clockAlert} title={t('booking.noTimes')} detail={t('booking.noTimesDetail')} />;

  const midnight = instantOf(day);
  const hourOf = (at: Instant) => Math.floor((at - midnight) / HOUR);
  const partOf = (hour: number) => Math.min(Math.floor(hour / 12), PARTS.length - 1);
  const slotsIn = (hour: number) => slots.filter((slot) => hourOf(slot.start) === hour);
  const whyNot = (problem: BookingReason | null | undefined) =>
    t(
      problem === 'start-passed'
        ? 'booking.passed'
        : problem === 'past-closing'
          ? 'booking.nearClosing'
          : 'booking.full',
    );

  const hours = [
    ...new Set(slots.filter((slot) => slot.problem !== 'start-passed').map((slot) => hourOf(slot.start))),
  ];
  const parts = [...new Set(hours.map(partOf))];
  const part = selected
    ? partOf(hourOf(selected))
    : (parts.find((each) => each === browsedPart) ?? partOf(hourOf(firstFree.start)));

  function browse(next: number) {
    setBrowsedPart(next);
    if (next !== part) onSelect(null);
  }

  return (
    <>
      <Grid columns={parts.length} minWidth={80}>
        {parts.map((each) => (
          <Choice
            key={each}
            label={t(PARTS[each] ?? PARTS[0])}
            selected={each === part}
            onPress={() => browse(each)}
          />
        ))}
      </Grid>
      <Words bold>{t('booking.whichHour')}</Words>
      <Grid columns={hours.filter((hour) => partOf(hour) === part).length > 3 ? 4 : 3} minWidth={60}>
        {hours
          .filter((hour) => partOf(hour) === part)
          .map((hour) => {
            const free = slotsIn(hour).find(isFree);
            return (
              <Choice
                key={hour}
                label={t('booking.hour', { hour: hour % 12 || 12 })}
                detail={free ? undefined : whyNot(slotsIn(hour).at(-1)?.problem)}
                disabled={!free}
                selected={selected !== null && hourOf(selected) === hour}
                onPress={() => onSelect(free?.start ?? null)}
              />
            );
          })}
      </Grid>
      {selected !== null && (
        <>
          <Words bold>{t('booking.whichMinute')}</Words>
          <Grid columns={3} minWidth={76}>
            {slotsIn(hourOf(selected)).map(({ start, problem }) => (
              <Choice
                key={start}
                label={say.shortTime(start)}
                detail={problem ? whyNot(problem) : undefined}
                disabled={problem !== null}
                selected={start === selected}
                onPress={() => onSelect(start)}
              />
            ))}
          </Grid>
        </>
      )}
    </>
  );
}
