import { useWording } from '@/i18n/useWording';
import type { PassReceipt } from '@domain/records/wallet';
import cashRefund from '@iconify-icons/mdi/cash-refund';
import { Callout } from '../controls/Callout';

export function RefundsToCollect({ receipts = [] }: { receipts?: PassReceipt[] }) {
  const { t, say } = useWording();
  return receipts.map(({ id, venueName, amount, code }) => (
    <Callout key={id} tone="booked" icon={cashRefund}>
      {t('wallet.refundDue', { venue: venueName, amount: say.won(amount), code: say.code(code) })}
    </Callout>
  ));
}
