import type { Loadable } from '@/utils/loadable';
import type { BookingReason } from '@domain/calls/booking';
import type { Venue } from '@domain/records/venue';
import { lastBookableDay, slotsOn } from '@domain/schedule/availability';
import type { BaySpans } from '@domain/schedule/spans';
import type { Day, Instant } from '@domain/time';
import { businessDayAt, isShutOn } from '@domain/venue/hours';
import { DayPicker } from '../booking/DayPicker';
import { TimePicker } from '../booking/TimePicker';
import { Loaded } from '../layout/Loaded';

export interface When {
  day: Day;
  start: Instant | null;
}

interface StartPickerProps {
  venue: Venue;
  when: When;
  /** The day's schedule, which `problemAt` goes by. */
  schedule: Loadable<BaySpans>;
  now: Instant;
  problemAt(start: Instant): BookingReason | null;
  onChange(when: When): void;
}

/** The player's date and time pickers, for a start that staff choose. */
export function StartPicker({
  venue,
  when: { day, start },
  schedule,
  now,
  problemAt,
  onChange,
}: StartPickerProps) {
  return (
    <>
      <DayPicker
        first={businessDayAt(venue, now)}
        last={lastBookableDay(now)}
        selected={day}
        now={now}
        isShut={(each) => isShutOn(venue, each)}
        onSelect={(next) => onChange({ day: next, start: next === day ? start : null })}
      />
      <Loaded from={schedule} cards={1}>
        {() => (
          <TimePicker
            key={day}
            day={day}
            slots={slotsOn(venue, day).map((slot) => ({ start: slot, problem: problemAt(slot) }))}
            selected={start}
            onSelect={(next) => onChange({ day, start: next })}
          />
        )}
      </Loaded>
    </>
  );
}
