import { Callout } from '@/components/controls/Callout';
import { Choice } from '@/components/controls/Choice';
import { Problem } from '@/components/controls/Problem';
import { Words } from '@/components/controls/Words';
import { Card } from '@/components/layout/Card';
import { Grid } from '@/components/layout/Grid';
import { Loaded } from '@/components/layout/Loaded';
import { PageFrame } from '@/components/layout/PageFrame';
import { BayChoices } from '@/components/staff/BayChoices';
import { guestLabelOf } from '@/components/staff/deskWords';
import { StartPicker, type When } from '@/components/staff/StartPicker';
import { useMinute } from '@/hooks/staff/useMinute';
import { useCall } from '@/hooks/useCall';
import { useSchedule } from '@/hooks/venue/useSchedule';
import { useWording } from '@/i18n/useWording';
import { likeliestBaysFirst, mayRearrange, moveProblem } from '@domain/booking/rearrange';
import type { Instant } from '@domain/time';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { AtOwnBooking, type BookingPageProps } from './AtOwnVenue';

function Move({ venue, entry }: BookingPageProps) {
  const wording = useWording();
  const { t, say } = wording;
  const navigation = useNavigation();
  const now = useMinute();
  const move = useCall('moveBooking');
  const { id, booking } = entry;
  const [otherTime, setOtherTime] = useState<When | null>(null);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const { day, start } = otherTime ?? booking;
  const schedule = useSchedule(venue.id, day);

  const floor = { venue, taken: schedule.data ?? {}, now };
  const bays = likeliestBaysFirst(venue, booking);
  const baysFreeAt = (at: Instant) =>
    bays.filter(
      (bay) =>
        (bay.id !== booking.bayId || at !== booking.start) &&
        !moveProblem(booking, { bay, start: at }, floor),
    );
  const problemAt = (at: Instant) =>
    baysFreeAt(at).length > 0
      ? null
      : ((bays[0] && moveProblem(booking, { bay: bays[0], start: at }, floor)) ?? 'slot-taken');
  const free = start !== null && schedule.data ? baysFreeAt(start) : [];
  const bay = free.find((each) => each.id === chosenId) ?? free[0];

  async function submit() {
    if (bay && start !== null && (await move.run({ bookingId: id, bayId: bay.id, start })))
      navigation.dispatch(StackActions.popTo('StaffBooking', { bookingId: id }));
  }

  return (
    <PageFrame
      corner={t('staff.move.open')}
      title={t('staff.move.title')}
      offlineNotice={t('staff.offline')}
      footer={<Problem error={move.error} />}
      summary={
        <Words bold centered aria-live="polite">
          {bay && start !== null
            ? `${say.nearMoment(start, now)} · ${say.bay(bay.label)}`
            : t('staff.move.pick')}
        </Words>
      }
      action={{
        label: t('staff.move.action'),
        onPress: submit,
        disabled: !bay,
        busy: move.busy,
        needsServer: true,
      }}
    >
      <Card>
        <Words bold>{`${guestLabelOf(wording, entry)} · ${say.games(booking.games)}`}</Words>
        <Words soft>{`${say.nearMoment(booking.start, now)} · ${say.bay(booking.bayLabel)}`}</Words>
      </Card>
      {!mayRearrange(booking) && <Callout tone="error">{t('refusals.booking-moved-on')}</Callout>}
      <Grid columns={2} minWidth={110}>
        <Choice label={t('staff.move.sameTime')} selected={!otherTime} onPress={() => setOtherTime(null)} />
        <Choice
          label={t('staff.move.otherTime')}
          selected={!!otherTime}
          onPress={() => setOtherTime(otherTime ?? { day, start: null })}
        />
      </Grid>
      {otherTime && (
        <StartPicker
          venue={venue}
          when={otherTime}
          schedule={schedule}
          now={now}
          problemAt={problemAt}
          onChange={setOtherTime}
        />
      )}
      {start !== null && (
        <Loaded from={schedule} cards={1}>
          {() => (
            <BayChoices
              bays={venue.bays}
              selectedId={bay?.id}
              currentBayId={start === booking.start ? booking.bayId : undefined}
              hasRoom={(each) => free.includes(each)}
              onSelect={(each) => setChosenId(each.id)}
            />
          )}
        </Loaded>
      )}
      {!otherTime && schedule.data && !bay && mayRearrange(booking) && (
        <Callout tone="booked">{t('staff.move.noOtherBay')}</Callout>
      )}
      {bay && bay.grade !== booking.grade && <Callout>{t('staff.move.samePrice')}</Callout>}
      {day !== booking.day && <Callout>{t('staff.move.newCode')}</Callout>}
    </PageFrame>
  );
}

export function StaffMoveScreen({ route }: StaticScreenProps<{ bookingId: string }>) {
  return <AtOwnBooking id={route.params.bookingId}>{(found) => <Move {...found} />}</AtOwnBooking>;
}
