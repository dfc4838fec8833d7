import { useWording } from '@/i18n/useWording';
import type { PayMethod } from '@domain/records/booking';
import cashRefund from '@iconify-icons/mdi/cash-refund';
import { Callout } from '../controls/Callout';

interface OnlineRefundProps {
  method: PayMethod;
  amount: number;
  settled: boolean;
  /** A sentence to go before it. */
  cause?: string;
}

export function OnlineRefund({ method, amount, settled, cause }: OnlineRefundProps) {
  const { t, say } = useWording();
  if (amount === 0) return null;
  const state = t(settled ? 'payment.refundSent' : 'payment.refundSending', {
    method: t(`payment.methods.${method}`),
    amount: say.won(amount),
  });
  return (
    <Callout tone={settled ? 'soft' : 'booked'} icon={cashRefund}>
      {cause ? `${cause} ${state}` : state}
    </Callout>
  );
}
