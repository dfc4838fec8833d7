// The ticket with what is paid or due. Only the host also gets the receipt, the refunds and a way to pay.
import { Ticket } from '@/components/booking/Ticket';
import { Button } from '@/components/controls/Button';
import { Tag } from '@/components/controls/Tag';
import { Card } from '@/components/layout/Card';
import { Fact } from '@/components/layout/Fact';
import { Heading } from '@/components/layout/Heading';
import { BookingRefund } from '@/components/payment/BookingRefund';
import { OnlineRefund } from '@/components/payment/OnlineRefund';
import { PriceLines } from '@/components/payment/PriceLines';
import { useMember } from '@/contexts/SessionContext';
import { useLiveRecords } from '@/hooks/useLive';
import { useWording } from '@/i18n/useWording';
import { cashDue } from '@domain/booking/balance';
import { paymentsForBooking } from '@domain/queries/payments';
import type { Booking } from '@domain/records/booking';
import { StackActions, useNavigation } from '@react-navigation/native';
import { Divider } from 'react-native-paper';

function PaymentTag({ booking }: { booking: Booking }) {
  const { t, say } = useWording();
  const { status, paidAt, refund, payMethod } = booking;
  const due = cashDue(booking);
  if (status === 'pending') return null;
  if (due > 0) return <Tag>{t('payment.payAtVenue', { amount: say.won(due) })}</Tag>;
  if (paidAt === null || refund) return null;
  return (
    <Tag tone="soft">
      {payMethod === 'onSite'
        ? t('payment.paid')
        : t('payment.paidBy', { method: t(`payment.methods.${payMethod}`) })}
    </Tag>
  );
}

/** Money that was taken but did not pay for the booking. */
function StrayCharges({ bookingId }: { bookingId: string }) {
  const { t } = useWording();
  return useLiveRecords(paymentsForBooking(useMember().id, bookingId))
    .data?.filter((payment) => payment.failure)
    .map(({ id, provider, charged, status }) => (
      <OnlineRefund
        key={id}
        cause={t('payment.strayCharge')}
        method={provider}
        amount={charged}
        settled={status === 'refunded'}
      />
    ));
}

/** `brief` leaves the receipt out, for a player who has just seen it. */
export function PaidTicket({ booking, brief = false }: { booking: Booking; brief?: boolean }) {
  const { t, say } = useWording();
  const navigation = useNavigation();
  const { id, userId, status, paymentId, amount, pricePerGame, games } = booking;
  const ticket = (
    <Ticket booking={booking}>
      <PaymentTag booking={booking} />
    </Ticket>
  );
  if (useMember().id !== userId) return ticket;
  return (
    <>
      {status === 'pending' && (
        <Button
          kind="main"
          label={t('payment.resume')}
          onPress={() => navigation.dispatch(StackActions.replace('BookingResult', { bookingId: id }))}
          needsServer
        />
      )}
      <BookingRefund booking={booking} />
      {paymentId !== null && <StrayCharges bookingId={id} />}
      {ticket}
      {!brief && amount < pricePerGame * games && (
        <Card gap="s">
          <Heading>{t('payment.receipt')}</Heading>
          <PriceLines price={booking} />
          <Divider />
          <Fact label={t('payment.total')} value={say.won(amount)} />
        </Card>
      )}
    </>
  );
}
