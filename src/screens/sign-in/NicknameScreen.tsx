import { Button } from '@/components/controls/Button';
import { Callout } from '@/components/controls/Callout';
import { Field } from '@/components/controls/Field';
import { LinkRow } from '@/components/controls/LinkRow';
import { OptionRow } from '@/components/controls/OptionRow';
import { Problem } from '@/components/controls/Problem';
import { Card } from '@/components/layout/Card';
import { PageFrame } from '@/components/layout/PageFrame';
import { useCall } from '@/hooks/useCall';
import { useDevice } from '@/hooks/useDevice';
import { useWording } from '@/i18n/useWording';
import { signOut } from '@/services/firebase/session';
import { parseNickname } from '@domain/member/nickname';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

export function NicknameScreen() {
  const { t } = useWording();
  const navigation = useNavigation();
  const { textScale, language } = useDevice((device) => device);
  const [typed, setTyped] = useState('');
  const [consent, setConsent] = useState(false);
  const [lacking, setLacking] = useState({ nickname: false, consent: false });
  const signUp = useCall('completeSignUp');

  function submit() {
    const nickname = parseNickname(typed);
    setLacking({ nickname: !nickname, consent: !consent });
    if (nickname && consent) void signUp.run({ nickname, consent, textScale, language });
  }

  return (
    <PageFrame
      title={t('signIn.nicknameTitle')}
      offlineNotice={t('signIn.offline')}
      footer={
        lacking.consent && !consent ? (
          <Callout tone="error">{t('signIn.consentNeeded')}</Callout>
        ) : (
          <Problem error={signUp.error} />
        )
      }
      action={{ label: t('signIn.start'), onPress: submit, busy: signUp.busy, needsServer: true }}
    >
      <Field
        label={t('signIn.nickname')}
        hint={t('signIn.nicknameHint')}
        error={lacking.nickname ? t('refusals.invalid-nickname') : null}
        size="title"
        autoCorrect={false}
        onChangeText={setTyped}
      />
      <OptionRow
        role="checkbox"
        label={t('signIn.consent')}
        selected={consent}
        onPress={() => setConsent(!consent)}
      />
      <Card rows>
        <LinkRow label={t('signIn.readTerms')} onPress={() => navigation.navigate('Terms')} />
        <LinkRow label={t('signIn.readPrivacy')} onPress={() => navigation.navigate('Privacy')} />
      </Card>
      <Button kind="plain" label={t('signIn.otherNumber')} onPress={signOut} />
    </PageFrame>
  );
}
