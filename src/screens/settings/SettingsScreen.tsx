import { Button } from '@/components/controls/Button';
import { LinkRow } from '@/components/controls/LinkRow';
import { OptionRow } from '@/components/controls/OptionRow';
import { Problem } from '@/components/controls/Problem';
import { Words } from '@/components/controls/Words';
import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Column';
import { Fact } from '@/components/layout/Fact';
import { Heading } from '@/components/layout/Heading';
import { PageFrame } from '@/components/layout/PageFrame';
import { DisplayChoices } from '@/components/settings/DisplayChoices';
import { TextPreview } from '@/components/settings/TextPreview';
import { useMember } from '@/contexts/SessionContext';
import { useChangePreferences } from '@/hooks/settings/usePreferences';
import { useDevice } from '@/hooks/useDevice';
import { useWording } from '@/i18n/useWording';
import { BUILD } from '@/services/buildFacts';
import { NOTICE_TOPICS } from '@domain/records/member';
import accountCancel from '@iconify-icons/mdi/account-cancel-outline';
import copyright from '@iconify-icons/mdi/copyright';
import fileDocument from '@iconify-icons/mdi/file-document-outline';
import shieldLock from '@iconify-icons/mdi/shield-lock-outline';
import { useNavigation } from '@react-navigation/native';
import { Profile } from './Profile';
import { SignOut } from './SignOut';

export function SettingsScreen() {
  const { t, say } = useWording();
  const navigation = useNavigation();
  const { notify, searchable, blockedIds } = useMember();
  const { textScale, language } = useDevice((device) => device);
  const { change, error } = useChangePreferences();
  const switched = (selected: boolean) =>
    ({ role: 'switch', selected, value: t(selected ? 'settings.on' : 'settings.off') }) as const;

  return (
    <PageFrame
      title={t('settings.title')}
      offlineNotice={t('settings.offline')}
      footer={error && <Problem error={error} />}
    >
      <Profile />

      <Heading>{t('settings.display')}</Heading>
      <TextPreview />
      <DisplayChoices textScale={textScale} language={language} onChange={change} />

      <Heading>{t('settings.notifications')}</Heading>
      <Column>
        {NOTICE_TOPICS.map((topic) => (
          <OptionRow
            key={topic}
            {...switched(notify[topic])}
            label={t(`settings.topics.${topic}.label`)}
            detail={t(`settings.topics.${topic}.detail`)}
            onPress={() => change({ notify: { ...notify, [topic]: !notify[topic] } })}
          />
        ))}
        <Words soft>{t('settings.notificationsHint')}</Words>
      </Column>

      <Heading>{t('settings.others')}</Heading>
      <OptionRow
        {...switched(searchable)}
        label={t('settings.searchable')}
        detail={t('settings.searchableDetail')}
        onPress={() => change({ searchable: !searchable })}
      />
      <Card rows>
        <LinkRow
          icon={accountCancel}
          label={t('settings.blocked')}
          value={blockedIds.length > 0 ? say.people(blockedIds.length) : undefined}
          onPress={() => navigation.navigate('BlockedMembers')}
        />
      </Card>

      <Heading>{t('settings.about')}</Heading>
      <Card rows>
        <LinkRow
          icon={fileDocument}
          label={t('legal.terms.title')}
          onPress={() => navigation.navigate('Terms')}
        />
        <LinkRow
          icon={shieldLock}
          label={t('legal.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <LinkRow
          icon={copyright}
          label={t('legal.licences.title')}
          onPress={() => navigation.navigate('Licences')}
        />
      </Card>
      <Card>
        <Fact label={t('settings.version')} value={BUILD.version ?? ''} />
      </Card>

      <SignOut />
      <Button
        kind="destructive"
        label={t('settings.deletion.action')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </PageFrame>
  );
}
