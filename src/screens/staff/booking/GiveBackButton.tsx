import { Button } from '@/components/controls/Button';
import { AskFirst } from '@/components/layout/AskFirst';
import { useCall } from '@/hooks/useCall';
import { useWording } from '@/i18n/useWording';
import type { Booking } from '@domain/records/booking';
import { counterRefundOwed } from '@domain/staff/dayBook';
import cashRefund from '@iconify-icons/mdi/cash-refund';
import { useState } from 'react';

/** Settles a refund that is due at the counter. */
export function GiveBackButton({ booking }: { booking: Booking }) {
  const { t, say } = useWording();
  const settle = useCall('settleCounterRefund');
  const [asking, setAsking] = useState(false);
  const amount = say.won(counterRefundOwed(booking));
  return (
    <>
      <Button
        icon={cashRefund}
        label={t('staff.money.giveBack', { amount })}
        onPress={() => setAsking(true)}
        needsServer
      />
      {asking && (
        <AskFirst
          question={t('staff.refunds.question', { amount })}
          consequence={t('staff.refunds.consequence', { code: say.code(booking.code) })}
          confirm={{
            label: t('staff.refunds.confirm'),
            onPress: () => settle.run({ bookingId: booking.id }),
            busy: settle.busy,
            needsServer: true,
          }}
          error={settle.error}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
