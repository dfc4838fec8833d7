import { useWording } from '@/i18n/useWording';
import refresh from '@iconify-icons/mdi/refresh';
import { useState } from 'react';
import { Button } from '../controls/Button';
import { Callout } from '../controls/Callout';
import { AskFirst } from '../layout/AskFirst';
import { Row } from '../layout/Row';
import { Bubble } from './Bubble';

interface UnsentBubbleProps {
  text: string;
  failed: boolean;
  onResend(): void;
  onDiscard(): void;
}

export function UnsentBubble({ text, failed, onResend, onDiscard }: UnsentBubbleProps) {
  const { t } = useWording();
  const [asking, setAsking] = useState(false);
  if (!failed) return <Bubble text={text} note={t('together.chat.sending')} />;
  return (
    <Bubble text={text}>
      <Callout tone="error">{t('together.chat.failed')}</Callout>
      <Row>
        <Button kind="plain" label={t('together.chat.discard')} onPress={() => setAsking(true)} />
        <Button icon={refresh} label={t('together.chat.resend')} onPress={onResend} />
      </Row>
      {asking && (
        <AskFirst
          question={t('together.chat.discardQuestion')}
          consequence={t('together.chat.discardConsequence')}
          confirm={{ label: t('together.chat.confirmDiscard'), onPress: onDiscard }}
          onClose={() => setAsking(false)}
        />
      )}
    </Bubble>
  );
}
