import { DaySheet } from '@/components/booking/DaySheet';
import { Button } from '@/components/controls/Button';
import { Callout } from '@/components/controls/Callout';
import { Choice } from '@/components/controls/Choice';
import { Problem } from '@/components/controls/Problem';
import { Words } from '@/components/controls/Words';
import { Grid } from '@/components/layout/Grid';
import { Heading } from '@/components/layout/Heading';
import { Loaded } from '@/components/layout/Loaded';
import { LoadedPage } from '@/components/layout/LoadedPage';
import { PageFrame } from '@/components/layout/PageFrame';
import { useMinute } from '@/hooks/staff/useMinute';
import { useCall } from '@/hooks/useCall';
import { useLiveRecords } from '@/hooks/useLive';
import { useSchedule } from '@/hooks/venue/useSchedule';
import { useWording } from '@/i18n/useWording';
import { mapLoaded } from '@/utils/loadable';
import { asOf, isLive } from '@domain/booking/lifecycle';
import { CHECK_IN_LEAD } from '@domain/booking/limits';
import { liveBayBookingsBefore } from '@domain/queries/staff';
import { CLOSURE_REASONS, type BaySummary, type Venue } from '@domain/records/venue';
import { lastBookableDay } from '@domain/schedule/availability';
import { closureOf } from '@domain/schedule/closure';
import type { Span } from '@domain/schedule/spans';
import { MINUTE, shiftDay, type Instant } from '@domain/time';
import { businessDayAt, openingOn } from '@domain/venue/hours';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { AtOwnVenue } from './AtOwnVenue';
import { LiveEntries } from './LiveEntry';

const LENGTHS_IN_MINUTES = [30, 60, 120, 180];

function useBookingsUntil(venueId: string, bayId: string, until: Instant | undefined) {
  const now = useMinute();
  // A group that was seated early holds the bay before its start.
  const near = useLiveRecords(until ? liveBayBookingsBefore(venueId, bayId, until + CHECK_IN_LEAD) : null);
  return mapLoaded(near, (bookings) =>
    bookings
      .filter((booking) => isLive(asOf(booking, now)) && (booking.seatedAt ?? booking.start) < (until ?? now))
      .map(({ id }) => id),
  );
}

function CloseBay({ venue, bay, closure }: { venue: Venue; bay: BaySummary; closure: Span | null }) {
  const { t, say } = useWording();
  const navigation = useNavigation();
  const now = useMinute();
  const today = businessDayAt(venue, now);
  const close = useCall('closeBay');
  const [choice, setChoice] = useState<{ name: string; until: Instant } | null>(null);
  const [reason, setReason] = useState(CLOSURE_REASONS.find((each) => each === closure?.ref) ?? 'repair');
  const [browsing, setBrowsing] = useState(false);
  const until = choice?.until ?? closure?.end;
  const affected = useBookingsUntil(venue.id, bay.id, until);

  const otherDay = t('booking.otherDay');
  const options = [
    ...LENGTHS_IN_MINUTES.map((count) => ({
      name: count < 60 ? t('staff.minutes', { count }) : t('staff.closure.hours', { count: count / 60 }),
      until: now + count * MINUTE,
    })),
    { name: t('staff.closure.restOfDay'), until: openingOn(venue, today).end },
  ].filter((option) => option.until > now);
  const isSaved = closure !== null && until === closure.end && reason === closure.ref;
  const toDesk = () => navigation.dispatch(StackActions.popTo('StaffDesk'));

  async function submit() {
    const done = until && (await close.run({ venueId: venue.id, bayId: bay.id, until, reason }));
    if (done && affected.data?.length === 0) toDesk();
  }

  const bookings = until !== undefined && (
    <>
      <Heading>{t('staff.closure.affected')}</Heading>
      <Loaded from={affected} cards={1}>
        {(ids) => (
          <>
            <Words soft>
              {t(ids.length > 0 ? 'staff.closure.affectedDetail' : 'staff.closure.noneAffected')}
            </Words>
            <LiveEntries ids={ids} />
          </>
        )}
      </Loaded>
    </>
  );

  return (
    // Keyed, so that closing the bay scrolls back up to the bookings that it leaves to deal with.
    <PageFrame
      key={closure?.end}
      corner={t('staff.title')}
      title={t('staff.closure.title', { bay: say.bay(bay.label) })}
      offlineNotice={t('staff.offline')}
      footer={
        isSaved ? (
          <Button label={t('staff.checkIn.toDesk')} onPress={toDesk} />
        ) : (
          <Problem error={close.error} />
        )
      }
      summary={
        !isSaved && (
          <Words bold centered aria-live="polite">
            {until
              ? t('staff.closure.until', { moment: say.nearMoment(until, now) })
              : t('staff.closure.pick')}
          </Words>
        )
      }
      action={
        isSaved
          ? undefined
          : {
              label: t(closure ? 'staff.closure.change' : 'staff.closure.action'),
              onPress: submit,
              disabled: !until,
              busy: close.busy,
              needsServer: true,
            }
      }
    >
      {closure && (
        <Callout tone="booked">
          {t('staff.closure.inForce', { moment: say.nearMoment(closure.end, now) })}
        </Callout>
      )}
      {closure && bookings}
      <Words bold>{t('staff.closure.untilWhen')}</Words>
      <Grid columns={3} minWidth={84}>
        {options.map((option) => (
          <Choice
            key={option.name}
            label={option.name}
            selected={option.name === choice?.name}
            onPress={() => setChoice(option)}
          />
        ))}
        <Choice label={otherDay} selected={choice?.name === otherDay} onPress={() => setBrowsing(true)} />
      </Grid>
      <Words bold>{t('staff.closure.why')}</Words>
      <Grid columns={2} minWidth={110}>
        {CLOSURE_REASONS.map((each) => (
          <Choice
            key={each}
            label={t(`venue.closureReasons.${each}`)}
            selected={each === reason}
            onPress={() => setReason(each)}
          />
        ))}
      </Grid>
      {!closure && bookings}
      {browsing && (
        <DaySheet
          first={shiftDay(today, 1)}
          last={lastBookableDay(now)}
          selected={until ? businessDayAt(venue, until - 1) : null}
          now={now}
          onSelect={(day) => setChoice({ name: otherDay, until: openingOn(venue, day).end })}
          onClose={() => setBrowsing(false)}
        />
      )}
    </PageFrame>
  );
}

function BayOfVenue({ venue, bayId }: { venue: Venue; bayId: string }) {
  const { t } = useWording();
  const now = useMinute();
  const bay = venue.bays.find(({ id }) => id === bayId);
  const found = mapLoaded(useSchedule(venue.id, businessDayAt(venue, now)), (taken) =>
    bay ? { bay, closure: closureOf(taken, bayId, now) } : null,
  );
  return (
    <LoadedPage title={t('staff.title')} from={found}>
      {(state) => <CloseBay venue={venue} {...state} />}
    </LoadedPage>
  );
}

export function StaffCloseBayScreen({ route }: StaticScreenProps<{ bayId: string }>) {
  return <AtOwnVenue>{(venue) => <BayOfVenue venue={venue} bayId={route.params.bayId} />}</AtOwnVenue>;
}
