import { Button } from '@/components/controls/Button';
import { Callout } from '@/components/controls/Callout';
import { Field } from '@/components/controls/Field';
import { Problem } from '@/components/controls/Problem';
import { Words } from '@/components/controls/Words';
import { Fact } from '@/components/layout/Fact';
import { PageFrame } from '@/components/layout/PageFrame';
import { forgetAwaitedCode, useRequestCode, useVerifyCode } from '@/hooks/sign-in/useSignIn';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useNow } from '@/hooks/useNow';
import { useWording } from '@/i18n/useWording';
import type { DeviceState } from '@/services/storage/deviceStore';
import { localNumber } from '@domain/member/phone';
import { findSignInCode } from '@domain/member/signInCode';
import { reasonOf } from '@domain/refusal';
import { SECOND } from '@domain/time';
import pencil from '@iconify-icons/mdi/pencil';
import refresh from '@iconify-icons/mdi/refresh';
import { useState } from 'react';

export function CodeStep({
  phone,
  expiresAt,
  resendAt,
  lockedUntil = 0,
}: NonNullable<DeviceState['awaitedCode']>) {
  const { t, say } = useWording();
  const now = useNow(SECOND);
  const [typed, setTyped] = useState('');
  const [incomplete, setIncomplete] = useState(false);
  const request = useRequestCode();
  const verify = useVerifyCode(phone);
  useAndroidBack(forgetAwaitedCode);
  const locked = now < lockedUntil;
  const expired = now >= expiresAt || reasonOf(verify.error) === 'code-expired';

  function submit() {
    const code = findSignInCode(typed);
    setIncomplete(!code);
    // The sixth digit already sent this guess; sending it again would cost a second try.
    if (code && reasonOf(verify.error) !== 'wrong-code') void verify.run(code);
  }
  function type(text: string) {
    setTyped(text);
    setIncomplete(false);
    const code = findSignInCode(text);
    if (code && code !== findSignInCode(typed)) void verify.run(code);
  }

  const resend = {
    label:
      now < resendAt && !locked
        ? t('signIn.resendIn', { wait: say.countdown(resendAt - now) })
        : t('signIn.resend'),
    icon: refresh,
    disabled: now < resendAt,
    busy: request.busy,
    onPress: () => request.run(phone),
  };
  const guessProblem = incomplete
    ? t('signIn.codeIncomplete')
    : verify.error
      ? say.problem(verify.error)
      : null;

  return (
    <PageFrame
      title={t('signIn.codeTitle')}
      offlineNotice={t('signIn.offline')}
      action={expired ? resend : { label: t('signIn.verify'), onPress: submit, busy: verify.busy }}
    >
      {locked ? (
        <>
          <Callout tone="error">{t('refusals.locked')}</Callout>
          <Fact total label={t('signIn.timeLeft')} value={say.countdown(lockedUntil - now)} />
        </>
      ) : (
        <>
          <Words>{t('signIn.sentTo', { phone: localNumber(phone) })}</Words>
          <Field
            label={t('signIn.code')}
            error={expired ? t('refusals.code-expired') : guessProblem}
            size="title"
            inputMode="numeric"
            autoComplete="one-time-code"
            textContentType="oneTimeCode"
            autoFocus
            value={typed}
            onChangeText={type}
            onSubmitEditing={submit}
          />
          {!expired && <Fact total label={t('signIn.timeLeft')} value={say.countdown(expiresAt - now)} />}
          {!expired && <Button {...resend} />}
        </>
      )}
      <Problem error={request.error} />
      <Button icon={pencil} label={t('signIn.changeNumber')} onPress={forgetAwaitedCode} />
    </PageFrame>
  );
}
