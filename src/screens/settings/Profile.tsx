import { Button } from '@/components/controls/Button';
import { Callout } from '@/components/controls/Callout';
import { Field } from '@/components/controls/Field';
import { Words } from '@/components/controls/Words';
import { Card } from '@/components/layout/Card';
import { OfflineNotice } from '@/components/layout/Frame';
import { Row } from '@/components/layout/Row';
import { Sheet } from '@/components/layout/Sheet';
import { useMember } from '@/contexts/SessionContext';
import { useCall } from '@/hooks/useCall';
import { useWording } from '@/i18n/useWording';
import { localNumber } from '@domain/member/phone';
import accountEdit from '@iconify-icons/mdi/account-edit-outline';
import checkCircle from '@iconify-icons/mdi/check-circle';
import { useState } from 'react';

export function Profile() {
  const { t, say } = useWording();
  const { nickname, phone } = useMember();
  const [step, setStep] = useState<'shown' | 'editing' | 'changed'>('shown');
  // Held outside the sheet, so that closing it by accident loses nothing.
  const [typed, setTyped] = useState<string | null>(null);
  const rename = useCall('changeNickname');

  async function submit() {
    if (!(await rename.run({ nickname: typed ?? nickname }))) return;
    setStep('changed');
    setTyped(null);
  }
  return (
    <Card gap="m">
      <Row spread>
        <Words size="heading">{nickname}</Words>
        <Words soft>{localNumber(phone)}</Words>
      </Row>
      {step === 'changed' && <Callout icon={checkCircle}>{t('settings.nickname.changed')}</Callout>}
      <Button
        icon={accountEdit}
        label={t('settings.nickname.change')}
        onPress={() => setStep('editing')}
        needsServer
      />
      {step === 'editing' && (
        <Sheet title={t('settings.nickname.change')} onClose={() => setStep('shown')}>
          <OfflineNotice words={t('signIn.offline')} />
          <NicknameField
            initial={typed ?? nickname}
            error={rename.error ? say.problem(rename.error) : null}
            onChange={setTyped}
            onSubmit={submit}
          />
          <Button
            kind="main"
            label={t('settings.nickname.save')}
            onPress={submit}
            busy={rename.busy}
            needsServer
          />
        </Sheet>
      )}
    </Card>
  );
}

interface NicknameFieldProps {
  initial: string;
  error: string | null;
  onChange(typed: string): void;
  onSubmit(): unknown;
}

function NicknameField({ initial, error, onChange, onSubmit }: NicknameFieldProps) {
  const { t } = useWording();
  // Writing the text back while it is typed would break Hangul composition.
  const [defaultValue] = useState(initial);
  return (
    <Field
      label={t('signIn.nickname')}
      hint={t('signIn.nicknameHint')}
      error={error}
      size="title"
      autoCorrect={false}
      defaultValue={defaultValue}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
    />
  );
}
