import { useWording } from '@/i18n/useWording';
import { radius, space } from '@/theme/metrics';
import { palette } from '@/theme/palette';
import type { DeskEntry } from '@domain/staff/dayBook';
import { dayOf, type Day, type Instant } from '@domain/time';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tag } from '../controls/Tag';
import { Touch } from '../controls/Touch';
import { Words } from '../controls/Words';
import { Card } from '../layout/Card';
import { Row } from '../layout/Row';
import { guestLabelOf } from './deskWords';
import { StageTag } from './StageTag';

interface EntryCardProps {
  entry: DeskEntry;
  now: Instant;
  /** The date that the list is about. A booking on any other shows its own. */
  day?: Day;
  isNews?: boolean;
  bayIsClosed?: boolean;
  onPress(): void;
}

/** One line of the day's book. `children` are its buttons. */
export function EntryCard({
  entry,
  now,
  day,
  isNews,
  bayIsClosed,
  onPress,
  children,
}: PropsWithChildren<EntryCardProps>) {
  const wording = useWording();
  const { t, say } = wording;
  const { booking } = entry;
  const { start, status } = booking;
  const isPaid = booking.paidAt !== null && !booking.refund;
  const facts = [
    guestLabelOf(wording, entry),
    say.games(booking.games),
    isPaid ? t('staff.money.paid') : say.people(booking.headcount),
  ];
  return (
    <Card style={[styles.card, isNews && styles.news]}>
      <Touch onPress={onPress} style={styles.facts}>
        {(isNews || bayIsClosed) && (
          <Row>
            {isNews && <Tag>{t(status === 'cancelled' ? 'staff.news.cancelled' : 'staff.news.booked')}</Tag>}
            {bayIsClosed && <Tag tone="error">{t('staff.booking.bayClosedTag')}</Tag>}
          </Row>
        )}
        {dayOf(start) !== day && <Words bold>{say.day(dayOf(start))}</Words>}
        <Row spread>
          <Words size="heading">{`${say.time(start)} · ${t('units.bayNumber', { label: booking.bayLabel })}`}</Words>
          <StageTag booking={booking} now={now} />
        </Row>
        <Words soft>{facts.join(' · ')}</Words>
      </Touch>
      {children ? <View style={styles.buttons}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  news: { boxShadow: `0 0 0 4px ${palette.gold}` },
  facts: { padding: space.l, gap: space.xs, borderRadius: radius.card },
  buttons: { gap: space.s, paddingHorizontal: space.l, paddingBottom: space.l },
});
