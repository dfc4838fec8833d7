import { Tag } from '@/components/controls/Tag';
import { JoinCard, SeatsTag } from '@/components/join/JoinCard';
import { ListFrame } from '@/components/layout/ListFrame';
import { Loaded } from '@/components/layout/Loaded';
import { useMember } from '@/contexts/SessionContext';
import { useJoinPost } from '@/hooks/join/useJoins';
import { useMyJoins } from '@/hooks/join/useMyJoins';
import { useNow } from '@/hooks/useNow';
import { useWording } from '@/i18n/useWording';
import type { Join } from '@domain/records/together';
import type { Instant } from '@domain/time';
import accountGroup from '@iconify-icons/mdi/account-group';
import { StackActions, useNavigation } from '@react-navigation/native';

function Requested({ joinId }: { joinId: string }) {
  const { t } = useWording();
  const navigation = useNavigation();
  return (
    <Loaded from={useJoinPost(joinId)} cards={1}>
      {(post) => (
        <JoinCard
          dated
          post={post}
          tag={<Tag tone="booked">{t('together.join.waiting')}</Tag>}
          onPress={() => navigation.navigate('JoinDetail', { joinId })}
        />
      )}
    </Loaded>
  );
}

function Joined({ join, now }: { join: Join; now: Instant }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const count = useMember().id === join.hostId ? join.waitingIds.length : 0;
  return (
    <JoinCard
      dated
      post={join}
      tag={
        count > 0 ? (
          <Tag tone="inUse">{t('together.join.requestCount', { count })}</Tag>
        ) : (
          <SeatsTag post={join} now={now} />
        )
      }
      onPress={() => navigation.navigate(count > 0 ? 'JoinDetail' : 'JoinChat', { joinId: join.id })}
    />
  );
}

export function MyJoinsScreen() {
  const { t } = useWording();
  const navigation = useNavigation();
  const now = useNow();
  return (
    <ListFrame
      title={t('together.board.mine')}
      offlineNotice={t('together.offline')}
      items={useMyJoins(now)}
      renderItem={(item) =>
        'joinId' in item ? <Requested joinId={item.joinId} /> : <Joined join={item} now={now} />
      }
      empty={{
        icon: accountGroup,
        title: t('together.board.noneMine'),
        detail: t('together.board.noneMineDetail'),
        action: {
          label: t('together.board.showAll'),
          onPress: () => navigation.dispatch(StackActions.popTo('JoinBoard')),
        },
      }}
    />
  );
}
