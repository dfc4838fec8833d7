import { Button } from '@/components/controls/Button';
import { Field } from '@/components/controls/Field';
import { Words } from '@/components/controls/Words';
import { Landscape } from '@/components/layout/Landscape';
import { PageFrame } from '@/components/layout/PageFrame';
import { Sheet } from '@/components/layout/Sheet';
import { DisplayChoices } from '@/components/settings/DisplayChoices';
import { useRequestCode } from '@/hooks/sign-in/useSignIn';
import { useDevice } from '@/hooks/useDevice';
import { useWording } from '@/i18n/useWording';
import { deviceStore } from '@/services/storage/deviceStore';
import { space } from '@/theme/metrics';
import { palette } from '@/theme/palette';
import { useTextFactor } from '@/theme/type';
import formatSize from '@iconify-icons/mdi/format-size';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

const HEIGHT_BELOW_PICTURE = 500;

export function PhoneStep() {
  const { t, say } = useWording();
  const { textScale, language } = useDevice((device) => device);
  const [phone, setPhone] = useState('');
  const [choosingDisplay, setChoosingDisplay] = useState(false);
  const request = useRequestCode();
  const send = () => request.run(phone);
  // The picture gives way, so that the number field is in view on a small phone.
  const spare = useWindowDimensions().height - HEIGHT_BELOW_PICTURE * useTextFactor();

  return (
    <PageFrame
      lead={
        <Landscape crop="wide" style={[styles.picture, { height: Math.max(130, Math.min(280, spare)) }]} />
      }
      offlineNotice={t('signIn.offline')}
      action={{ label: t('signIn.getCode'), onPress: send, busy: request.busy }}
    >
      <Words size="figure" role="heading" aria-level={1} color={palette.green}>
        {t('general.appName')}
      </Words>
      <Words size="heading" bold={false}>
        {t('signIn.tagline')}
      </Words>
      <Field
        label={t('signIn.phone')}
        hint={t('signIn.phoneHint')}
        error={request.error ? say.problem(request.error) : null}
        size="title"
        inputMode="tel"
        autoComplete="tel"
        value={phone}
        onChangeText={setPhone}
        onSubmitEditing={send}
      />
      <Button icon={formatSize} label={t('signIn.display')} onPress={() => setChoosingDisplay(true)} />
      {choosingDisplay && (
        <Sheet title={t('signIn.displayTitle')} onClose={() => setChoosingDisplay(false)}>
          <DisplayChoices
            textScale={textScale}
            language={language}
            onChange={(change) => deviceStore.setState(change)}
          />
        </Sheet>
      )}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  picture: { marginHorizontal: -space.gutter, marginTop: -space.xs, marginBottom: space.s },
});
