// The one dialog that asks before anything is destroyed.
import { useWording } from '@/i18n/useWording';
import type { PropsWithChildren } from 'react';
import { Button, type ButtonProps } from '../controls/Button';
import { Problem } from '../controls/Problem';
import { Words } from '../controls/Words';
import { Sheet } from './Sheet';

interface AskFirstProps {
  question: string;
  consequence: string;
  confirm: ButtonProps;
  error?: unknown;
  onClose(): void;
}

export function AskFirst({
  question,
  consequence,
  confirm,
  error,
  onClose,
  children,
}: PropsWithChildren<AskFirstProps>) {
  const { t } = useWording();
  return (
    <Sheet title={question} onClose={onClose}>
      <Words>{consequence}</Words>
      {children}
      <Problem error={error} />
      <Button kind="destructive" {...confirm} />
      <Button label={t('general.leaveAsIs')} onPress={onClose} />
    </Sheet>
  );
}
