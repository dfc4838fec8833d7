// The ticket with what is paid, due or on its way back.
import { Ticket } from '@/components/booking/Ticket';
import { Tag } from '@/components/controls/Tag';
import { useWording } from '@/i18n/useWording';
import { cashDue } from '@domain/booking/balance';
import type { Booking } from '@domain/records/booking';

export function PaidTicket({ booking }: { booking: Booking }) {
  const { t, say } = useWording();
  const due = cashDue(booking);
  return (
    <Ticket booking={booking}>
      {due > 0 && <Tag>{t('payment.payAtVenue', { amount: say.won(due) })}</Tag>}
    </Ticket>
  );
}
