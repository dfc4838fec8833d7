// What a booking owes or is owed at the counter, and how the rest was paid.
import { Button } from '@/components/controls/Button';
import { Callout } from '@/components/controls/Callout';
import { Problem } from '@/components/controls/Problem';
import { Words } from '@/components/controls/Words';
import { Card } from '@/components/layout/Card';
import { Fact } from '@/components/layout/Fact';
import { Row } from '@/components/layout/Row';
import { useCall } from '@/hooks/useCall';
import { useWording } from '@/i18n/useWording';
import { palette } from '@/theme/palette';
import { cashPaid } from '@domain/booking/balance';
import { dueAtCounter } from '@domain/booking/counterMoney';
import type { Booking } from '@domain/records/booking';
import { counterRefundOwed } from '@domain/staff/dayBook';
import cashCheck from '@iconify-icons/mdi/cash-check';
import checkCircle from '@iconify-icons/mdi/check-circle';
import { CounterPayments } from './CounterPayments';
import { GiveBackButton } from './GiveBackButton';

function BalanceRow({ label, amount, color }: { label: string; amount: number; color: string }) {
  const { say } = useWording();
  return (
    <Row spread>
      <Words bold>{label}</Words>
      <Words size="figure" color={color}>
        {say.won(amount)}
      </Words>
    </Row>
  );
}

export function CounterMoney({ booking, isMainAction }: { booking: Booking; isMainAction?: boolean }) {
  const { t, say } = useWording();
  const markPaid = useCall('markPaid');
  const { refund, passGames, couponDiscount, pointsUsed, paidOnline } = booking;
  const amount = dueAtCounter(booking);
  const owed = counterRefundOwed(booking);

  function balance() {
    if (amount > 0) return <BalanceRow label={t('staff.money.due')} amount={amount} color={palette.green} />;
    if (owed > 0) return <BalanceRow label={t('staff.money.refundDue')} amount={owed} color={palette.red} />;
    if (booking.paidAt !== null && !refund)
      return <Callout icon={checkCircle}>{t('staff.money.paid')}</Callout>;
    return (
      <Words bold>
        {t(booking.status === 'pending' ? 'staff.money.beingPaid' : 'staff.money.nothingDue')}
      </Words>
    );
  }

  return (
    <Card gap="s">
      {balance()}
      {passGames > 0 && <Fact label={t('staff.money.passGames')} value={say.games(passGames)} />}
      {couponDiscount > 0 && <Fact label={t('staff.money.coupon')} value={say.won(couponDiscount)} />}
      {pointsUsed > 0 && <Fact label={t('staff.money.points')} value={say.points(pointsUsed)} />}
      {paidOnline > 0 && <Fact label={t('staff.money.online')} value={say.won(paidOnline)} />}
      <Problem error={markPaid.error} />
      {amount > 0 && (
        <Button
          kind={isMainAction ? 'main' : 'secondary'}
          icon={cashCheck}
          label={t('staff.money.take', { amount: say.won(amount) })}
          onPress={() => markPaid.run({ bookingId: booking.id, amount, paidSoFar: cashPaid(booking) })}
          busy={markPaid.busy}
          needsServer
        />
      )}
      <CounterPayments booking={booking} />
      {refund && refund.online > 0 && (
        <Fact label={t('staff.money.refundOnline')} value={say.won(refund.online)} />
      )}
      {refund && refund.counterSettledAt !== null && (
        <Fact label={t('staff.money.givenBack')} value={say.won(refund.counter)} />
      )}
      {owed > 0 && <GiveBackButton booking={booking} />}
    </Card>
  );
}
