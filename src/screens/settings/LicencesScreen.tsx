import { LinkRow } from '@/components/controls/LinkRow';
import { Words } from '@/components/controls/Words';
import { Card } from '@/components/layout/Card';
import { Heading } from '@/components/layout/Heading';
import { PageFrame } from '@/components/layout/PageFrame';
import { useWording } from '@/i18n/useWording';
import { openInBrowser } from '@/services/device/openInBrowser';
import { View } from 'react-native';
import { LIBRARIES, LICENCES } from './credits';

export function LicencesScreen() {
  const { t } = useWording();
  return (
    <PageFrame title={t('legal.licences.title')} offlineNotice={null}>
      {Object.values(t('legal.licences.materials', { returnObjects: true })).map(({ heading, text }) => (
        <Card key={heading} gap="s">
          <Heading>{heading}</Heading>
          <Words>{text}</Words>
        </Card>
      ))}
      <Card gap="m">
        <Heading>{t('legal.licences.libraries')}</Heading>
        {LIBRARIES.map(([name, holder, licence]) => (
          <View key={name}>
            <Words bold>{name}</Words>
            <Words soft>{`© ${holder} · ${licence}`}</Words>
          </View>
        ))}
      </Card>
      <Heading>{t('legal.licences.fullTexts')}</Heading>
      <Card rows>
        {Object.entries(LICENCES).map(([name, address]) => (
          <LinkRow key={name} label={name} onPress={() => openInBrowser(address)} />
        ))}
      </Card>
    </PageFrame>
  );
}
