// A button that asks first, and then makes one call.
import { Button, type ButtonProps } from '@/components/controls/Button';
import { OptionRow } from '@/components/controls/OptionRow';
import { AskFirst } from '@/components/layout/AskFirst';
import { useCall } from '@/hooks/useCall';
import { useWording } from '@/i18n/useWording';
import type { CallAnswer, CallInput, CallName } from '@domain/calls';
import type { Person } from '@domain/records/together';
import { useState } from 'react';

interface CallQuestionProps<Name extends CallName> {
  question: string;
  consequence: string;
  confirm: Pick<ButtonProps, 'label' | 'kind'>;
  call: Name;
  input: CallInput<Name>;
  /** Offers to block this member, which also turns down whatever they sent. */
  blockable?: Person;
  onDone?(answer: CallAnswer<Name>): void;
}

export function CallQuestion<Name extends CallName>(props: CallQuestionProps<Name> & { onClose(): void }) {
  const { call, input, confirm, blockable, onDone, onClose, ...words } = props;
  const { t } = useWording();
  const [blocking, setBlocking] = useState(false);
  const asked = useCall(call);
  const block = useCall('blockMember');
  const { busy, error } = blocking ? block : asked;

  async function proceed() {
    if (blocking && blockable) return (await block.run({ userId: blockable.userId })) && onClose();
    const answer = await asked.run(input);
    if (!answer) return;
    onClose();
    onDone?.(answer);
  }
  return (
    <AskFirst
      {...words}
      confirm={{ ...confirm, onPress: proceed, busy, needsServer: true }}
      error={error}
      onClose={onClose}
    >
      {blockable && (
        <OptionRow
          role="checkbox"
          label={t('together.safety.block', { nickname: blockable.nickname })}
          detail={t('together.safety.blockDetail')}
          selected={blocking}
          onPress={() => setBlocking(!blocking)}
        />
      )}
    </AskFirst>
  );
}

export function AskingButton<Name extends CallName>({
  button,
  ...question
}: CallQuestionProps<Name> & { button: Omit<ButtonProps, 'onPress'> }) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button {...button} onPress={() => setAsking(true)} needsServer />
      {asking && <CallQuestion {...question} onClose={() => setAsking(false)} />}
    </>
  );
}
