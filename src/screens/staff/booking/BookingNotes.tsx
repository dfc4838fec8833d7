// What the counter should know about a booking before anything else.
import { Button } from '@/components/controls/Button';
import { Callout } from '@/components/controls/Callout';
import { Problem } from '@/components/controls/Problem';
import { useCall } from '@/hooks/useCall';
import { useWording } from '@/i18n/useWording';
import { checkInOpensAt, isWaiting, seat } from '@domain/booking/arrival';
import type { Floor } from '@domain/booking/rearrange';
import type { Booking } from '@domain/records/booking';
import { isUnderClosure } from '@domain/schedule/closure';
import walk from '@iconify-icons/mdi/walk';

interface BookingNotesProps {
  booking: Booking;
  floor: Floor;
}

function WaitingNote({ booking, floor: { taken, now } }: BookingNotesProps) {
  const { t, say } = useWording();
  const move = useCall('moveBooking');
  const { id, bayId, start } = booking;
  if (isWaiting(seat(booking, taken, now), now))
    return <Callout tone="booked">{t('staff.booking.waits', { time: say.time(start) })}</Callout>;
  return (
    <>
      <Callout>{t('staff.booking.bayCameFree')}</Callout>
      <Problem error={move.error} />
      <Button
        icon={walk}
        label={t('staff.booking.seatNow')}
        onPress={() => move.run({ bookingId: id, bayId, start })}
        busy={move.busy}
        needsServer
      />
    </>
  );
}

export function BookingNotes({ booking, floor }: BookingNotesProps) {
  const { t, say } = useWording();
  const { taken, now } = floor;
  const { cancellation, status } = booking;
  const opensAt = checkInOpensAt(booking);
  if (cancellation)
    return (
      <Callout tone="booked">
        {t(`booking.cancelledBy.${cancellation.by}`, { reason: cancellation.reason })}
      </Callout>
    );
  if (isUnderClosure(booking, taken, now))
    return <Callout tone="error">{t('staff.booking.bayClosed')}</Callout>;
  if (isWaiting(booking, now)) return <WaitingNote booking={booking} floor={floor} />;
  return (
    status === 'confirmed' &&
    now < opensAt && <Callout>{t('staff.booking.opensAt', { moment: say.nearMoment(opensAt, now) })}</Callout>
  );
}
