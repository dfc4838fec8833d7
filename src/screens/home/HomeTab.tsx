import { NextBookingCard } from '@/components/booking/NextBookingCard';
import { Button } from '@/components/controls/Button';
import { LinkRow } from '@/components/controls/LinkRow';
import { Problem } from '@/components/controls/Problem';
import { Words } from '@/components/controls/Words';
import { Card } from '@/components/layout/Card';
import { Grid } from '@/components/layout/Grid';
import { Loaded } from '@/components/layout/Loaded';
import { PageFrame } from '@/components/layout/PageFrame';
import { Row } from '@/components/layout/Row';
import { useMember } from '@/contexts/SessionContext';
import { useBookAgain } from '@/hooks/booking/useBookAgain';
import { useLastBooking, useNextBooking } from '@/hooks/booking/useBookings';
import { useUnreadCount } from '@/hooks/notice/useNotices';
import { useInvitationInbox } from '@/hooks/together/useInvitations';
import { useNow } from '@/hooks/useNow';
import { useWording } from '@/i18n/useWording';
import { palette } from '@/theme/palette';
import bell from '@iconify-icons/mdi/bell';
import calendarCheck from '@iconify-icons/mdi/calendar-check-outline';
import chartLine from '@iconify-icons/mdi/chart-line';
import cog from '@iconify-icons/mdi/cog';
import magnify from '@iconify-icons/mdi/magnify';
import repeat from '@iconify-icons/mdi/repeat';
import store from '@iconify-icons/mdi/store';
import { useNavigation } from '@react-navigation/native';
import { NearbyVenues } from '../venue/NearbyVenues';

export function HomeTab() {
  const { t, say } = useWording();
  const navigation = useNavigation();
  const member = useMember();
  const now = useNow();
  const lastBooking = useLastBooking();
  const bookAgain = useBookAgain();
  const unread = useUnreadCount();
  const invitations = useInvitationInbox().data?.length ?? 0;

  return (
    <PageFrame
      title={t('general.appName')}
      titleColor={palette.green}
      corner={
        <Row>
          <Button
            kind="plain"
            icon={bell}
            label={t('home.notices')}
            badge={unread}
            spoken={unread && `${t('home.notices')}, ${t('notice.unread', { shown: unread })}`}
            onPress={() => navigation.navigate('Notices')}
          />
          <Button
            kind="plain"
            icon={cog}
            label={t('home.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </Row>
      }
    >
      <Loaded from={useNextBooking()} cards={1}>
        {({ next }) =>
          next ? (
            <NextBookingCard
              booking={next}
              now={now}
              onPress={() => navigation.navigate('BookingDetail', { bookingId: next.id })}
            />
          ) : (
            <Card>
              <Words size="heading">{t('home.greeting', { nickname: member.nickname })}</Words>
              <Words soft>{t('home.noBooking')}</Words>
            </Card>
          )
        }
      </Loaded>
      {lastBooking ? (
        <Button
          kind="main"
          icon={repeat}
          label={t('home.bookAgain')}
          onPress={() => bookAgain.run(lastBooking)}
          busy={bookAgain.busy}
          needsServer
        />
      ) : (
        <Button
          kind="main"
          icon={magnify}
          label={t('home.findVenue')}
          onPress={() => navigation.navigate('VenueSearch')}
        />
      )}
      <Problem error={bookAgain.error} />
      <Grid columns={2} minWidth={125}>
        <Button
          icon={calendarCheck}
          label={t('home.myBookings')}
          {...(invitations > 0 && {
            badge: String(invitations),
            spoken: `${t('home.myBookings')}, ${t('together.inbox.count', { count: invitations })}`,
          })}
          onPress={() => navigation.navigate('MyBookings')}
        />
        <Button icon={chartLine} label={t('home.myScores')} onPress={() => navigation.navigate('Stats')} />
      </Grid>
      {member.staffVenueId !== null && (
        <Button icon={store} label={t('home.staffMode')} onPress={() => navigation.navigate('StaffDesk')} />
      )}
      <Card rows>
        <LinkRow
          label={t('home.myPoints')}
          value={say.points(member.pointsBalance)}
          strong
          onPress={() => navigation.navigate('Wallet')}
        />
      </Card>
      <NearbyVenues />
    </PageFrame>
  );
}
