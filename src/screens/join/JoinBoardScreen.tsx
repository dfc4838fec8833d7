import { Button } from '@/components/controls/Button';
import { Tag } from '@/components/controls/Tag';
import { JoinCard, SeatsTag } from '@/components/join/JoinCard';
import { Column } from '@/components/layout/Column';
import { Heading } from '@/components/layout/Heading';
import { ListFrame } from '@/components/layout/ListFrame';
import { useUpcomingBookings } from '@/hooks/booking/useBookings';
import { useOpenJoins } from '@/hooks/join/useJoins';
import { useNow } from '@/hooks/useNow';
import { useWording } from '@/i18n/useWording';
import type { JoinPost } from '@domain/records/together';
import { dayOf } from '@domain/time';
import accountGroup from '@iconify-icons/mdi/account-group';
import chevronRight from '@iconify-icons/mdi/chevron-right';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { BoardFilters, type BoardFilter } from './BoardFilters';

const UNFILTERED: BoardFilter = { day: null, venue: null };

export function JoinBoardScreen() {
  const { t, say } = useWording();
  const navigation = useNavigation();
  const now = useNow();
  const [filter, setFilter] = useState(UNFILTERED);
  const posts = useOpenJoins(filter.day, filter.venue?.id ?? null, now);
  const myJoinIds = useUpcomingBookings().data?.map(({ joinId }) => joinId);

  function renderPost(post: JoinPost, index: number) {
    const day = dayOf(post.start);
    const previous = posts.data?.[index - 1];
    const mine = myJoinIds?.includes(post.id);
    return (
      <Column gap="m">
        {(!previous || dayOf(previous.start) !== day) && (
          <Heading>{[say.nearDay(day, now), say.day(day)].filter(Boolean).join(' · ')}</Heading>
        )}
        <JoinCard
          post={post}
          tag={mine ? <Tag tone="soft">{t('together.join.member')}</Tag> : <SeatsTag post={post} now={now} />}
          onPress={() => navigation.navigate(mine ? 'JoinChat' : 'JoinDetail', { joinId: post.id })}
        />
      </Column>
    );
  }

  const noMatch = {
    title: t('together.board.noMatch'),
    detail: t('together.board.noMatchDetail'),
    action: { label: t('together.board.showAll'), onPress: () => setFilter(UNFILTERED) },
  };
  const noneOpen = {
    title: t('together.board.empty'),
    detail: t('together.board.emptyDetail'),
    action: { label: t('home.findVenue'), onPress: () => navigation.navigate('VenueSearch') },
  };
  return (
    <ListFrame
      title={t('together.title')}
      corner={
        <Button
          kind="plain"
          label={t('together.board.mine')}
          trailingIcon={chevronRight}
          onPress={() => navigation.navigate('MyJoins')}
        />
      }
      offlineNotice={t('together.offline')}
      items={posts}
      renderItem={renderPost}
      empty={{ icon: accountGroup, ...(filter.day || filter.venue ? noMatch : noneOpen) }}
    >
      <BoardFilters filter={filter} now={now} onChange={setFilter} />
    </ListFrame>
  );
}
