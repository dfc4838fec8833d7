import { AskFirst } from '@/components/layout/AskFirst';
import { useCall } from '@/hooks/useCall';
import { useWording } from '@/i18n/useWording';
import { passRefundOf } from '@domain/money/passes';
import type { Pass } from '@domain/records/wallet';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

interface RefundQuestionProps {
  pass: Pass;
  /** Is told what staff must now do about the money. */
  onRefunded(instruction: string): void;
  onClose(): void;
}

export function RefundQuestion({ pass, onRefunded, onClose }: RefundQuestionProps) {
  const { t, say } = useWording();
  const { run, busy, error } = useCall('refundPassAtCounter');
  const [id] = useState(() => randomUUID());
  const expectedAmount = passRefundOf(pass);
  const formatInstruction = (counterKey: 'refundAfterConfirmation' | 'refundInHand') =>
    t(`wallet.counter.${pass.paymentId ? 'refundOnline' : counterKey}`, { amount: say.won(expectedAmount) });

  async function refund() {
    if (await run({ id, passId: pass.id, expectedAmount })) onRefunded(formatInstruction('refundInHand'));
  }
  return (
    <AskFirst
      question={t('wallet.refundQuestion', { games: say.games(pass.gamesLeft) })}
      consequence={formatInstruction('refundAfterConfirmation')}
      confirm={{ label: t('wallet.confirmRefund'), onPress: refund, busy, needsServer: true }}
      error={error}
      onClose={onClose}
    />
  );
}
