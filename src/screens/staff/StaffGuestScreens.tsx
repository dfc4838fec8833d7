// Phone and walk-in bookings share a form. A walk-in has no time to choose.
import { PartySize } from '@/components/booking/PartySize';
import { Callout } from '@/components/controls/Callout';
import { Problem } from '@/components/controls/Problem';
import { Words } from '@/components/controls/Words';
import { AskFirst } from '@/components/layout/AskFirst';
import { Fact } from '@/components/layout/Fact';
import { PageFrame } from '@/components/layout/PageFrame';
import { BayChoices } from '@/components/staff/BayChoices';
import { StartPicker } from '@/components/staff/StartPicker';
import { useGuestContactForm } from '@/components/staff/useGuestContactForm';
import { useGuestForm, type GuestFormStart } from '@/hooks/staff/useGuestForm';
import { useMinute } from '@/hooks/staff/useMinute';
import { useWording } from '@/i18n/useWording';
import type { Venue } from '@domain/records/venue';
import { dayOf } from '@domain/time';
import {
  StackActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import { AtOwnVenue } from './AtOwnVenue';

function GuestForm({ venue, ...from }: GuestFormStart & { venue: Venue }) {
  const { t, say } = useWording();
  const navigation = useNavigation();
  const now = useMinute();
  const isBooked = useRef(false);
  const contactForm = useGuestContactForm();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  const guest = useGuestForm(venue, from, (bookingId) => {
    isBooked.current = true;
    navigation.dispatch(
      from.walkIn ? StackActions.popTo('StaffDesk') : StackActions.replace('StaffBooking', { bookingId }),
    );
  });
  const { form, change, place, busy } = guest;
  usePreventRemove(Boolean(contactForm.values.name || contactForm.values.phone), ({ data }) =>
    isBooked.current ? navigation.dispatch(data.action) : setLeaving(data.action),
  );

  // While it is being saved, the booking itself may be what fills the bay.
  const problem = busy ? null : place?.problem;

  async function submitBooking() {
    if (contactForm.validateFields()) await guest.submit(contactForm.values);
  }

  return (
    <PageFrame
      corner={t('staff.title')}
      title={t(from.walkIn ? 'staff.sources.walkIn' : 'staff.sources.phone')}
      footer={
        problem ? (
          <Callout tone="error">
            {problem === 'slot-taken' ? t('staff.guest.noRoom') : t(`refusals.${problem}`)}
          </Callout>
        ) : (
          <Problem error={guest.error} />
        )
      }
      summary={
        place?.bay ? (
          <>
            {dayOf(place.period.start) !== dayOf(now) && (
              <Words bold>{say.day(dayOf(place.period.start))}</Words>
            )}
            <Fact
              total
              label={`${t('units.bayNumber', { label: place.bay.label })} · ${say.period(place.period)}`}
              value={say.won(guest.total)}
            />
          </>
        ) : (
          !place &&
          !from.walkIn && (
            <Words bold centered>
              {t('booking.pickTime')}
            </Words>
          )
        )
      }
      action={{
        label: t(from.walkIn ? 'staff.guest.seat' : 'staff.guest.book'),
        onPress: submitBooking,
        disabled: !place?.bay && !busy,
        busy,
        needsServer: true,
      }}
    >
      {from.walkIn ? (
        <Problem error={guest.schedule.error} />
      ) : (
        <StartPicker
          venue={venue}
          when={form}
          schedule={guest.schedule}
          now={now}
          problemAt={guest.problemAt}
          onChange={change}
        />
      )}
      <PartySize games={form.games} headcount={form.headcount} onChange={change} />
      <BayChoices
        bays={venue.bays}
        selectedId={place?.bay?.id ?? form.bayId}
        hasRoom={(bay) => guest.fitsIn(bay.id)}
        onSelect={(bay) => change({ bayId: bay.id })}
      />
      {contactForm.fields}
      {leaving && (
        <AskFirst
          question={t('staff.guest.leaveQuestion')}
          consequence={t('staff.guest.leaveConsequence')}
          confirm={{ label: t('staff.guest.confirmLeave'), onPress: () => navigation.dispatch(leaving) }}
          onClose={() => setLeaving(null)}
        />
      )}
    </PageFrame>
  );
}

export function StaffPhoneBookingScreen({
  route,
}: StaticScreenProps<{ bayId?: string; day?: string } | undefined>) {
  const { bayId, day } = route.params ?? {};
  return (
    <AtOwnVenue>{(venue) => <GuestForm venue={venue} walkIn={false} bayId={bayId} day={day} />}</AtOwnVenue>
  );
}

export function StaffWalkInScreen({ route }: StaticScreenProps<{ bayId?: string } | undefined>) {
  return <AtOwnVenue>{(venue) => <GuestForm venue={venue} walkIn bayId={route.params?.bayId} />}</AtOwnVenue>;
}
