import { useWording } from '@/i18n/useWording';
import { space } from '@/theme/metrics';
import type { JoinPost } from '@domain/records/together';
import { dayOf, type Instant } from '@domain/time';
import { joinStatusAt } from '@domain/together/join';
import type { ReactNode } from 'react';
import { Tag } from '../controls/Tag';
import { Words } from '../controls/Words';
import { Card } from '../layout/Card';
import { Row } from '../layout/Row';
import { OutingFacts } from '../together/OutingFacts';

export function SeatsTag({ post, now }: { post: JoinPost; now: Instant }) {
  const { t } = useWording();
  const status = joinStatusAt(post, now);
  if (status === 'open') return <Tag>{t('together.seatsLeft', { count: post.openSeats })}</Tag>;
  return <Tag tone="muted">{t(status === 'full' ? 'together.noSeats' : 'together.join.closed')}</Tag>;
}

interface JoinCardProps {
  post: JoinPost;
  tag: ReactNode;
  /** For a list without day headings. */
  dated?: boolean;
  onPress(): void;
}

export function JoinCard({ post, tag, dated = false, onPress }: JoinCardProps) {
  const { t, say } = useWording();
  const host = t('together.board.hostedBy', { nickname: post.hostNickname ?? t('together.formerMember') });
  return (
    <Card onPress={onPress}>
      {dated && <Words bold>{say.day(dayOf(post.start))}</Words>}
      <Row spread>
        <Words size="heading">{say.time(post.start)}</Words>
        {tag}
      </Row>
      <Words bold>{post.venueName}</Words>
      <Words soft>{[t(`together.bayOf.${post.grade}`), say.games(post.games), host].join(' · ')}</Words>
    </Card>
  );
}

/** Heads a join's own page. */
export function JoinFeature({ post, now }: { post: JoinPost; now: Instant }) {
  return (
    <Card tone="brand" gap="s" style={{ padding: space.gutter }}>
      <Row>
        <SeatsTag post={post} now={now} />
      </Row>
      <OutingFacts outing={post} large />
    </Card>
  );
}
