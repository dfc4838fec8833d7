import { Button } from '@/components/controls/Button';
import { Problem } from '@/components/controls/Problem';
import { useMinute } from '@/hooks/staff/useMinute';
import { useCall } from '@/hooks/useCall';
import { useWording } from '@/i18n/useWording';
import { mayCheckIn } from '@domain/booking/arrival';
import type { Booking } from '@domain/records/booking';
import accountCheck from '@iconify-icons/mdi/account-check';

/** Checks a group in without its ticket. Renders nothing unless check-in is open. */
export function CheckInOffer({ booking, isMainAction }: { booking: Booking; isMainAction?: boolean }) {
  const { t } = useWording();
  const checkIn = useCall('checkIn');
  return (
    mayCheckIn(booking, useMinute()) && (
      <>
        <Problem error={checkIn.error} />
        <Button
          kind={isMainAction ? 'main' : 'secondary'}
          icon={accountCheck}
          label={t('staff.checkIn.action')}
          onPress={() => checkIn.run({ bookingId: booking.id })}
          busy={checkIn.busy}
          needsServer
        />
      </>
    )
  );
}
