// All that a non-member sees of a join, by whichever link they came.
import { Button } from '@/components/controls/Button';
import { Callout } from '@/components/controls/Callout';
import { LinkRow } from '@/components/controls/LinkRow';
import { Problem } from '@/components/controls/Problem';
import { Tag } from '@/components/controls/Tag';
import { Words } from '@/components/controls/Words';
import { JoinFeature } from '@/components/join/JoinCard';
import { Card } from '@/components/layout/Card';
import { PageFrame } from '@/components/layout/PageFrame';
import { PersonRow } from '@/components/together/PersonRow';
import { useMyRequest } from '@/hooks/join/useJoins';
import { useCall } from '@/hooks/useCall';
import { useNow } from '@/hooks/useNow';
import { useWording } from '@/i18n/useWording';
import type { JoinPost } from '@domain/records/together';
import { joinStatusAt } from '@domain/together/join';
import { StackActions, useNavigation } from '@react-navigation/native';
import { AskingButton } from '../together/AskingButton';

export function JoinPreview({ post }: { post: JoinPost }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const now = useNow();
  const { id: joinId, venueId } = post;
  const mine = useMyRequest(joinId);
  const request = useCall('requestJoin');
  const standing = mine.data && (mine.data.status ?? joinStatusAt(post, now));
  const ask = {
    label: t('together.join.request'),
    onPress: () => request.run({ joinId }),
    busy: request.busy,
    needsServer: true,
  };

  return (
    <PageFrame
      title={t('together.join.title')}
      offlineNotice={t('together.offline')}
      action={standing === 'open' ? ask : undefined}
      footer={standing === 'open' && <Problem error={request.error} />}
    >
      <JoinFeature post={post} now={now} />
      {standing === 'waiting' && <Callout>{t('together.join.requested')}</Callout>}
      {standing && standing !== 'open' && standing !== 'waiting' && (
        <>
          <Callout tone="booked">{t(`together.join.shut.${standing}`)}</Callout>
          <Button
            label={t('together.join.others')}
            onPress={() => navigation.dispatch(StackActions.popTo('JoinBoard'))}
          />
        </>
      )}
      <Problem error={mine.error} />
      <Card rows>
        <PersonRow name={post.hostNickname ?? t('together.formerMember')}>
          <Tag>{t('together.party.host')}</Tag>
        </PersonRow>
        <LinkRow
          label={t('together.join.venue')}
          onPress={() => navigation.navigate('VenueDetail', { venueId })}
        />
      </Card>
      {standing === 'open' && <Words soft>{t('together.join.explain')}</Words>}
      {standing === 'waiting' && (
        <AskingButton
          button={{ kind: 'destructive', label: t('together.join.withdraw') }}
          question={t('together.join.withdrawQuestion')}
          consequence={t('together.join.withdrawConsequence')}
          confirm={{ label: t('together.invite.confirmWithdraw') }}
          call="withdrawJoinRequest"
          input={{ joinId }}
        />
      )}
    </PageFrame>
  );
}
