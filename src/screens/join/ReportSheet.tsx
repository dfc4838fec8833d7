// What can be done about another member's message.
import { Button } from '@/components/controls/Button';
import { Callout } from '@/components/controls/Callout';
import { OptionRow } from '@/components/controls/OptionRow';
import { Problem } from '@/components/controls/Problem';
import { Words } from '@/components/controls/Words';
import { Bubble } from '@/components/join/Bubble';
import { Sheet } from '@/components/layout/Sheet';
import { useCall } from '@/hooks/useCall';
import { useWording } from '@/i18n/useWording';
import { REPORT_REASONS, type Person, type ReportReason } from '@domain/records/together';
import accountCancel from '@iconify-icons/mdi/account-cancel';
import flag from '@iconify-icons/mdi/flag';
import { useState } from 'react';
import { CallQuestion } from '../together/AskingButton';

export interface Complaint extends Person {
  messageId: string;
  text: string;
}

export function ReportSheet({ about, onClose }: { about: Complaint; onClose(): void }) {
  const { t } = useWording();
  const { messageId, text, userId, nickname } = about;
  const [reason, setReason] = useState<ReportReason>('abuse');
  const [step, setStep] = useState<'choosing' | 'reported' | 'blocking'>('choosing');
  const report = useCall('reportMessage');

  if (step === 'blocking') {
    return (
      <CallQuestion
        question={t('together.safety.blockQuestion', { nickname })}
        consequence={t('together.safety.blockConsequence')}
        confirm={{ label: t('together.safety.confirmBlock') }}
        call="blockMember"
        input={{ userId }}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={t('together.safety.title')} onClose={onClose}>
      <Bubble sender={nickname} text={text} />
      {step === 'reported' ? (
        <Callout>{t('together.safety.reported')}</Callout>
      ) : (
        <>
          <Words bold>{t('together.safety.why')}</Words>
          {REPORT_REASONS.map((each) => (
            <OptionRow
              key={each}
              label={t(`together.safety.reasons.${each}`)}
              selected={each === reason}
              onPress={() => setReason(each)}
            />
          ))}
          <Problem error={report.error} />
          <Button
            icon={flag}
            label={t('together.safety.report')}
            onPress={async () => (await report.run({ messageId, reason })) && setStep('reported')}
            busy={report.busy}
            needsServer
          />
        </>
      )}
      <Button
        kind="destructive"
        icon={accountCancel}
        label={t('together.safety.block', { nickname })}
        onPress={() => setStep('blocking')}
        needsServer
      />
    </Sheet>
  );
}
