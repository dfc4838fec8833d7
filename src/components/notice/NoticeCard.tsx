import { useWording } from '@/i18n/useWording';
import { space } from '@/theme/metrics';
import { palette } from '@/theme/palette';
import { TOPIC_OF_NOTICE, type Notice } from '@domain/records/notice';
import type { Instant } from '@domain/time';
import accountGroup from '@iconify-icons/mdi/account-group';
import alarm from '@iconify-icons/mdi/alarm';
import calendarCheck from '@iconify-icons/mdi/calendar-check-outline';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../controls/Icon';
import { Tag } from '../controls/Tag';
import { Words } from '../controls/Words';
import { Card } from '../layout/Card';
import { Row } from '../layout/Row';
import { noticeWords } from './noticeWords';

const ICONS = { bookings: calendarCheck, reminders: alarm, together: accountGroup };

interface NoticeCardProps {
  notice: Notice;
  fresh: boolean;
  now: Instant;
  onPress(): void;
}

export function NoticeCard({ notice, fresh, now, onPress }: NoticeCardProps) {
  const wording = useWording();
  const { t, say } = wording;
  const { headline, details } = noticeWords(notice, wording);
  return (
    <Card onPress={onPress}>
      <Row spread>
        <View style={styles.arrival}>
          <Icon glyph={ICONS[TOPIC_OF_NOTICE[notice.kind] ?? 'bookings']} color={palette.green} />
          <Words color={palette.green}>{say.nearMoment(notice.at, now)}</Words>
        </View>
        {fresh && <Tag>{t('notice.fresh')}</Tag>}
      </Row>
      <Words size="heading">{headline}</Words>
      <Words soft>{details.join('\n')}</Words>
    </Card>
  );
}

const styles = StyleSheet.create({
  arrival: { flexDirection: 'row', alignItems: 'center', gap: space.s, maxWidth: '100%' },
});
