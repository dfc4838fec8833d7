// Refunds that members asked for in the app, or left behind with their account, and collect at the counter.
import { Button } from '@/components/controls/Button';
import { Problem } from '@/components/controls/Problem';
import { AskFirst } from '@/components/layout/AskFirst';
import { Heading } from '@/components/layout/Heading';
import { ReceiptCard } from '@/components/wallet/ReceiptCard';
import { useCall } from '@/hooks/useCall';
import { useLiveRecords } from '@/hooks/useLive';
import { useWording } from '@/i18n/useWording';
import { passRefundsDueAt } from '@domain/queries/wallet';
import type { PassReceipt } from '@domain/records/wallet';
import type { Instant } from '@domain/time';
import cashRefund from '@iconify-icons/mdi/cash-refund';
import { useState } from 'react';

function SettleQuestion({ receipt, onClose }: { receipt: PassReceipt; onClose(): void }) {
  const { t, say } = useWording();
  const { run, busy, error } = useCall('settlePassRefund');
  return (
    <AskFirst
      question={t('wallet.counter.settleQuestion', { amount: say.won(receipt.amount) })}
      consequence={t('wallet.counter.settleConsequence', { code: say.code(receipt.code) })}
      confirm={{
        kind: 'main',
        label: t('wallet.counter.confirmSettle'),
        onPress: async () => (await run({ receiptId: receipt.id })) && onClose(),
        busy,
        needsServer: true,
      }}
      error={error}
      onClose={onClose}
    />
  );
}

export function RefundsDue({ venueId, now }: { venueId: string; now: Instant }) {
  const { t, say } = useWording();
  const { data: receipts = [], error } = useLiveRecords(passRefundsDueAt(venueId));
  const [settling, setSettling] = useState<PassReceipt | null>(null);
  return (
    <>
      <Problem error={error} />
      {receipts.length > 0 && <Heading>{t('wallet.counter.due', { count: receipts.length })}</Heading>}
      {receipts.map((receipt) => (
        <ReceiptCard key={receipt.id} receipt={receipt} now={now}>
          <Button
            icon={cashRefund}
            label={t('wallet.counter.handedBack', { amount: say.won(receipt.amount) })}
            onPress={() => setSettling(receipt)}
            needsServer
          />
        </ReceiptCard>
      ))}
      {settling && <SettleQuestion receipt={settling} onClose={() => setSettling(null)} />}
    </>
  );
}
