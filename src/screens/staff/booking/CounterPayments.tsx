import { Button } from '@/components/controls/Button';
import { Words } from '@/components/controls/Words';
import { AskFirst } from '@/components/layout/AskFirst';
import { Fact } from '@/components/layout/Fact';
import { useCashierNames } from '@/hooks/staff/useCashierNames';
import { useMinute } from '@/hooks/staff/useMinute';
import { useCall } from '@/hooks/useCall';
import { useWording } from '@/i18n/useWording';
import { cashPaid } from '@domain/booking/balance';
import { mayUndoPayment } from '@domain/booking/counterMoney';
import type { Booking } from '@domain/records/booking';
import undoIcon from '@iconify-icons/mdi/undo';
import { useState } from 'react';
import { View } from 'react-native';

/** Each payment taken at the counter with who took it, and the way to undo the last. */
export function CounterPayments({ booking }: { booking: Booking }) {
  const { t, say } = useWording();
  const now = useMinute();
  const names = useCashierNames(booking);
  const undo = useCall('undoPaid');
  // As it was when the question was asked, so that a second try cannot undo the payment before.
  const [asked, setAsked] = useState<Booking | null>(null);
  return (
    <>
      {booking.counterPayments.map(({ amount, at, staffId }, index) => (
        <View key={index}>
          <Fact label={t('staff.money.taken')} value={say.won(amount)} />
          <Words soft>
            {t('staff.money.takenBy', {
              name: names[staffId] ?? t('staff.money.anotherCashier'),
              moment: say.nearMoment(at, now),
            })}
          </Words>
        </View>
      ))}
      {mayUndoPayment(booking) && (
        <Button
          kind="plain"
          icon={undoIcon}
          label={t('staff.money.undo')}
          onPress={() => setAsked(booking)}
          needsServer
        />
      )}
      {asked && (
        <AskFirst
          question={t('staff.money.undoQuestion')}
          consequence={t('staff.money.undoConsequence', {
            amount: say.won(asked.counterPayments.at(-1)?.amount ?? 0),
          })}
          confirm={{
            label: t('staff.money.confirmUndo'),
            onPress: async () =>
              (await undo.run({ bookingId: asked.id, paidSoFar: cashPaid(asked) })) && setAsked(null),
            busy: undo.busy,
            needsServer: true,
          }}
          error={undo.error}
          onClose={() => setAsked(null)}
        />
      )}
    </>
  );
}
