// The host's way out: Cancel until the deadline, and after it the venue's number.
import { CancelTerms } from '@/components/booking/CancelTerms';
import { Button } from '@/components/controls/Button';
import { Callout } from '@/components/controls/Callout';
import { AskFirst } from '@/components/layout/AskFirst';
import { useCall } from '@/hooks/useCall';
import { useNow } from '@/hooks/useNow';
import { useWording } from '@/i18n/useWording';
import { dial } from '@/services/device/dial';
import { playerMayCancel } from '@domain/booking/lifecycle';
import type { Booking } from '@domain/records/booking';
import phone from '@iconify-icons/mdi/phone';
import { useState } from 'react';

export function CancelBooking({ booking }: { booking: Booking }) {
  const { t, say } = useWording();
  const now = useNow();
  const [asking, setAsking] = useState(false);
  const cancel = useCall('cancelBooking');
  const confirmed = booking.status === 'confirmed';

  if (!playerMayCancel(booking, now)) {
    return (
      confirmed && (
        <>
          <Callout tone="booked">{t('refusals.too-late-to-cancel')}</Callout>
          <Button icon={phone} label={booking.venuePhone} onPress={() => dial(booking.venuePhone)} />
        </>
      )
    );
  }
  return (
    <>
      {confirmed && <CancelTerms start={booking.start} now={now} />}
      <Button kind="destructive" label={t('booking.cancel')} onPress={() => setAsking(true)} needsServer />
      {asking && (
        <AskFirst
          question={t('booking.cancelQuestion')}
          consequence={t('booking.cancelConsequence', { moment: say.moment(booking.start) })}
          confirm={{
            label: t('booking.confirmCancel'),
            onPress: () => cancel.run({ bookingId: booking.id }),
            busy: cancel.busy,
            needsServer: true,
          }}
          error={cancel.error}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
