// Staff find a member by number, sell or refund a pass, and hand over refunds that are due.
import { Button } from '@/components/controls/Button';
import { Callout } from '@/components/controls/Callout';
import { Field } from '@/components/controls/Field';
import { Words } from '@/components/controls/Words';
import { Heading } from '@/components/layout/Heading';
import { ListFrame } from '@/components/layout/ListFrame';
import { PassCard } from '@/components/wallet/PassCard';
import { ReceiptCard } from '@/components/wallet/ReceiptCard';
import { useMember } from '@/contexts/SessionContext';
import { useCall } from '@/hooks/useCall';
import { useNow } from '@/hooks/useNow';
import { usePagedRecords } from '@/hooks/usePagedRecords';
import { useWording } from '@/i18n/useWording';
import type { CallAnswer } from '@domain/calls';
import { passRefundOf } from '@domain/money/passes';
import { settledPassReceiptsAt } from '@domain/queries/wallet';
import type { Pass } from '@domain/records/wallet';
import { dayOf } from '@domain/time';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { RefundQuestion } from './counter/RefundQuestion';
import { RefundsDue } from './counter/RefundsDue';
import { SaleSheet } from './counter/SaleSheet';

function Counter({ venueId }: { venueId: string }) {
  const { t, say } = useWording();
  const now = useNow();
  const search = useCall('findPassHolder');
  const [phone, setPhone] = useState('');
  const [found, setFound] = useState<CallAnswer<'findPassHolder'> & { phone: string }>();
  const [task, setTask] = useState<'sell' | { refund: Pass } | null>(null);
  const [result, setResult] = useState<string>();
  const holder = found?.phone === phone ? found : undefined;

  async function find() {
    Keyboard.dismiss();
    const answer = await search.run({ phone });
    setFound(answer && { ...answer, phone });
  }
  // Also after a sheet is merely closed, since its call may have gone through unanswered.
  function finish(outcome?: string) {
    setTask(null);
    setResult(outcome);
    void find();
  }
  const step = holder
    ? { label: t('wallet.counter.sell'), onPress: () => setTask('sell') }
    : { label: t('wallet.counter.find'), onPress: find };
  return (
    <ListFrame
      title={t('wallet.counter.title')}
      corner={t('wallet.counter.caption')}
      action={{ ...step, busy: search.busy, needsServer: true }}
      items={usePagedRecords(settledPassReceiptsAt(venueId))}
      renderItem={(receipt) => <ReceiptCard receipt={receipt} now={now} />}
      empty={{ title: t('wallet.counter.noLog'), detail: t('wallet.counter.noLogDetail') }}
    >
      <Field
        label={t('wallet.counter.phone')}
        size="heading"
        inputMode="tel"
        autoComplete="off"
        error={search.error ? say.problem(search.error) : null}
        onChangeText={(typed) => {
          setPhone(typed);
          setResult(undefined);
        }}
        onSubmitEditing={find}
      />
      {result !== undefined && <Callout>{result}</Callout>}
      {holder && <Heading>{t('wallet.counter.holder', { nickname: holder.nickname })}</Heading>}
      {holder?.passes.length === 0 && <Words soft>{t('wallet.counter.holdsNone')}</Words>}
      {holder?.passes.map((pass) => (
        <PassCard key={pass.id} pass={pass} today={dayOf(now)}>
          <Button
            kind="destructive"
            label={t('wallet.counter.refund', { amount: say.won(passRefundOf(pass)) })}
            onPress={() => setTask({ refund: pass })}
            needsServer
          />
        </PassCard>
      ))}
      <RefundsDue venueId={venueId} now={now} />
      <Heading>{t('wallet.counter.log')}</Heading>
      {task === 'sell' && holder && (
        <SaleSheet
          venueId={venueId}
          buyer={holder}
          onSold={() => finish(t('wallet.counter.sold', { nickname: holder.nickname }))}
          onClose={() => finish()}
        />
      )}
      {task && task !== 'sell' && (
        <RefundQuestion
          pass={task.refund}
          onRefunded={(instruction) => finish(`${t('wallet.counter.refunded')} ${instruction}`)}
          onClose={() => finish()}
        />
      )}
    </ListFrame>
  );
}

export function CounterPassesScreen() {
  const { staffVenueId } = useMember();
  return staffVenueId === null ? null : <Counter venueId={staffVenueId} />;
}
