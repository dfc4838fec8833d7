// One booking, and all that the counter can do with it.
import { Button } from '@/components/controls/Button';
import { Words } from '@/components/controls/Words';
import { Card } from '@/components/layout/Card';
import { Fact } from '@/components/layout/Fact';
import { Grid } from '@/components/layout/Grid';
import { PageFrame } from '@/components/layout/PageFrame';
import { guestNameOf } from '@/components/staff/deskWords';
import { StageTag } from '@/components/staff/StageTag';
import { useMinute } from '@/hooks/staff/useMinute';
import { useSchedule } from '@/hooks/venue/useSchedule';
import { useWording } from '@/i18n/useWording';
import { dial } from '@/services/device/dial';
import { isPlaying, mayCheckIn } from '@domain/booking/arrival';
import { mayRearrange, mayReinstate } from '@domain/booking/rearrange';
import { localNumber } from '@domain/member/phone';
import { dayOf } from '@domain/time';
import checkCircle from '@iconify-icons/mdi/check-circle-outline';
import phone from '@iconify-icons/mdi/phone';
import plus from '@iconify-icons/mdi/plus';
import swap from '@iconify-icons/mdi/swap-horizontal';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { AtOwnBooking, type BookingPageProps } from './AtOwnVenue';
import { BookingNotes } from './booking/BookingNotes';
import { CancelAtVenue } from './booking/CancelAtVenue';
import { CheckInOffer } from './booking/CheckInOffer';
import { CounterMoney } from './booking/CounterMoney';
import { EndPlayQuestion } from './booking/EndPlayQuestion';
import { ExtraGameSheet } from './booking/ExtraGameSheet';
import { GuestContactEditor } from './booking/GuestContactEditor';
import { ReinstateSheet } from './booking/ReinstateSheet';

function BookingAtCounter({ venue, entry }: BookingPageProps) {
  const wording = useWording();
  const { t, say } = wording;
  const navigation = useNavigation();
  const now = useMinute();
  const { id, booking, contact } = entry;
  const taken = useSchedule(venue.id, booking.day).data;
  const [sheet, setSheet] = useState<'extraGame' | 'endPlay' | 'reinstate' | null>(null);

  const floor = taken && { venue, taken, now };
  const number = contact?.phone ? localNumber(contact.phone) : null;
  const isLate = mayReinstate(booking, venue, now);
  const isArriving = mayCheckIn(booking, now);
  const close = () => setSheet(null);

  return (
    // Keyed, so that a cancellation scrolls back up to where it is told.
    <PageFrame
      key={booking.cancellation?.at}
      corner={t('staff.booking.title')}
      title={guestNameOf(wording, entry)}
      besideTitle={<StageTag booking={booking} now={now} />}
      offlineNotice={t('staff.offline')}
      footer={isArriving && <CheckInOffer booking={booking} isMainAction />}
      action={
        isLate
          ? { label: t('staff.reinstate.open'), onPress: () => setSheet('reinstate'), needsServer: true }
          : undefined
      }
    >
      {floor && <BookingNotes booking={booking} floor={floor} />}
      <Card>
        <Words bold>{say.day(dayOf(booking.start))}</Words>
        <Words size="title">{say.period(booking)}</Words>
        <Words>
          {[
            say.bay(booking.bayLabel),
            t(`units.grades.${booking.grade}`),
            say.games(booking.games),
            say.people(booking.headcount),
          ].join(' · ')}
        </Words>
        <Fact
          label={`${t(`staff.sources.${booking.source}`)} · ${t('booking.code')}`}
          value={say.code(booking.code)}
        />
      </Card>
      <CounterMoney booking={booking} isMainAction={!isArriving} />
      {number !== null && (
        <Button icon={phone} label={t('staff.booking.call', { number })} onPress={() => dial(number)} />
      )}
      {mayRearrange(booking) && (
        <Grid columns={2} minWidth={128}>
          <Button
            icon={plus}
            label={t('staff.extraGame.open')}
            onPress={() => setSheet('extraGame')}
            needsServer
          />
          <Button
            icon={swap}
            label={t('staff.move.open')}
            onPress={() => navigation.navigate('StaffMove', { bookingId: id })}
            needsServer
          />
        </Grid>
      )}
      {isPlaying(booking, now) && (
        <Button
          icon={checkCircle}
          label={t('staff.bay.endPlay')}
          onPress={() => setSheet('endPlay')}
          needsServer
        />
      )}
      {contact && booking.source !== 'app' && (
        <GuestContactEditor key={`${contact.name} ${contact.phone}`} contact={contact} />
      )}
      {booking.status !== 'cancelled' && <CancelAtVenue booking={booking} />}

      {sheet === 'extraGame' && floor && <ExtraGameSheet booking={booking} floor={floor} onClose={close} />}
      {sheet === 'reinstate' && floor && isLate && (
        <ReinstateSheet booking={booking} floor={floor} onClose={close} />
      )}
      {sheet === 'endPlay' && <EndPlayQuestion booking={booking} onClose={close} />}
    </PageFrame>
  );
}

export function StaffBookingScreen({ route }: StaticScreenProps<{ bookingId: string }>) {
  return (
    <AtOwnBooking id={route.params.bookingId}>{(found) => <BookingAtCounter {...found} />}</AtOwnBooking>
  );
}
