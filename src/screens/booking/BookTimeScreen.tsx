// Step 1: the date and the start time.
import { DayPicker } from '@/components/booking/DayPicker';
import { NearestTimes } from '@/components/booking/NearestTimes';
import { StepFrame } from '@/components/booking/StepFrame';
import { TimePicker } from '@/components/booking/TimePicker';
import { Words } from '@/components/controls/Words';
import { Loaded } from '@/components/layout/Loaded';
import { LoadedPage } from '@/components/layout/LoadedPage';
import { PageFrame } from '@/components/layout/PageFrame';
import { Vacant } from '@/components/layout/Vacant';
import { useBookingDraft } from '@/hooks/booking/useBookingDraft';
import { useNow } from '@/hooks/useNow';
import { useSchedule } from '@/hooks/venue/useSchedule';
import { useVenue } from '@/hooks/venue/useVenue';
import { useWording } from '@/i18n/useWording';
import type { Venue } from '@domain/records/venue';
import { lastBookableDay, slotsOn } from '@domain/schedule/availability';
import { firstBookableDay, nearestFreeStarts, requestProblem } from '@domain/schedule/offers';
import type { Day } from '@domain/time';
import { businessDayAt, isShutOn } from '@domain/venue/hours';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

function TimeStep({ venue }: { venue: Venue }) {
  const { t, say } = useWording();
  const navigation = useNavigation();
  const now = useNow();
  const { choices, choose } = useBookingDraft(venue.id);
  const { start, headcount, grade } = choices;
  const [browsedDay, setBrowsedDay] = useState<Day | null>(null);
  const day = start ? businessDayAt(venue, start) : (browsedDay ?? firstBookableDay(venue, now));
  const schedule = useSchedule(venue.id, day);

  // Until step 2 is answered, any time with room for one game is on offer.
  const wanted = grade ? { games: choices.games, headcount, grade } : { games: 1, headcount: 1 };
  const problem =
    start && schedule.data ? requestProblem(venue, schedule.data, { ...wanted, start }, now) : null;

  function select(next: { day: Day; start: number | null }) {
    setBrowsedDay(next.day);
    choose({ start: next.start });
  }

  return (
    <StepFrame
      step={1}
      title={t('booking.whenTitle')}
      summary={
        <Words bold centered aria-live="polite">
          {start && !problem ? say.moment(start) : t('booking.pickTime')}
        </Words>
      }
      action={{
        label: t('general.next'),
        disabled: !start || problem !== null,
        needsServer: true,
        onPress: () => navigation.navigate('BookOptions', { venueId: venue.id }),
      }}
    >
      {start !== null && problem && schedule.data && (
        <NearestTimes
          reason={t(`refusals.${problem}`)}
          starts={nearestFreeStarts(venue, schedule.data, { ...wanted, start }, now)}
          onSelect={(nearest) => select({ day, start: nearest })}
        />
      )}
      <DayPicker
        first={businessDayAt(venue, now)}
        last={lastBookableDay(now)}
        selected={day}
        now={now}
        isShut={(each) => isShutOn(venue, each)}
        onSelect={(next) => next !== day && select({ day: next, start: null })}
      />
      <Loaded from={schedule}>
        {(taken) => (
          <TimePicker
            key={day}
            day={day}
            slots={slotsOn(venue, day).map((slot) => ({
              start: slot,
              problem: requestProblem(venue, taken, { ...wanted, start: slot }, now),
            }))}
            selected={start}
            onSelect={(next) => select({ day, start: next })}
          />
        )}
      </Loaded>
    </StepFrame>
  );
}

export function BookTimeScreen({ route }: StaticScreenProps<{ venueId: string }>) {
  const { t } = useWording();
  return (
    <LoadedPage title={t('booking.whenTitle')} from={useVenue(route.params.venueId)}>
      {(venue) =>
        venue.hidden ? (
          <PageFrame title={venue.name}>
            <Vacant title={t('refusals.venue-hidden')} detail={t('venue.hiddenDetail')} />
          </PageFrame>
        ) : (
          <TimeStep venue={venue} />
        )
      }
    </LoadedPage>
  );
}
