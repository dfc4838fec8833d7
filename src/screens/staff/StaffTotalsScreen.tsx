// A day's totals, and the way to what the counter needs less often.
import { LinkRow } from '@/components/controls/LinkRow';
import { Words } from '@/components/controls/Words';
import { Card } from '@/components/layout/Card';
import { Fact } from '@/components/layout/Fact';
import { Heading } from '@/components/layout/Heading';
import { Loaded } from '@/components/layout/Loaded';
import { PageFrame } from '@/components/layout/PageFrame';
import { deskDayName } from '@/components/staff/deskWords';
import { useDeskDay, useDeskEntries } from '@/hooks/staff/useDeskBookings';
import { useWording } from '@/i18n/useWording';
import { palette } from '@/theme/palette';
import { mapLoaded } from '@/utils/loadable';
import type { Venue } from '@domain/records/venue';
import { totalsOf } from '@domain/staff/dayBook';
import cashRefund from '@iconify-icons/mdi/cash-refund';
import storeCog from '@iconify-icons/mdi/store-cog-outline';
import ticket from '@iconify-icons/mdi/ticket-outline';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { AtOwnVenue } from './AtOwnVenue';

function Totals({ venue, linkedDay }: { venue: Venue; linkedDay?: string }) {
  const wording = useWording();
  const { t, say } = wording;
  const navigation = useNavigation();
  const { day, today } = useDeskDay(venue, linkedDay);
  const totals = mapLoaded(useDeskEntries(venue.id, day), (entries) =>
    totalsOf(entries.map(({ booking }) => booking)),
  );
  const counted = (count: number) => t('staff.totals.count', { count });
  return (
    <PageFrame
      corner={t('staff.title')}
      title={t('staff.totals.title', { day: deskDayName(wording, day, today) })}
      offlineNotice={t('staff.offline')}
    >
      <Loaded from={totals} cards={2}>
        {({ atCounter, online, due, refundsDue, bookings, games, cancelled, noShows }) => (
          <>
            <Card tone="brand">
              <Words>{t('staff.totals.atCounter')}</Words>
              <Words size="figure" color={palette.gold}>
                {say.won(atCounter)}
              </Words>
              {refundsDue > 0 && <Fact label={t('staff.totals.refundsDue')} value={say.won(refundsDue)} />}
              <Fact label={t('staff.totals.online')} value={say.won(online)} />
              <Fact label={t('staff.totals.due')} value={say.won(due)} />
            </Card>
            <Card>
              <Fact label={t('staff.totals.bookings')} value={counted(bookings)} />
              <Fact label={t('staff.totals.games')} value={say.games(games)} />
              <Fact label={t('staff.totals.cancelled')} value={counted(cancelled)} />
              <Fact label={t('staff.totals.noShows')} value={counted(noShows)} />
            </Card>
          </>
        )}
      </Loaded>
      <Heading>{venue.name}</Heading>
      <Card rows>
        <LinkRow
          icon={cashRefund}
          label={t('staff.refunds.title')}
          onPress={() => navigation.navigate('StaffRefunds')}
        />
        <LinkRow
          icon={ticket}
          label={t('staff.totals.passes')}
          onPress={() => navigation.navigate('CounterPasses')}
        />
        <LinkRow
          icon={storeCog}
          label={t('staff.settings.title')}
          onPress={() => navigation.navigate('StaffSettings')}
        />
      </Card>
    </PageFrame>
  );
}

export function StaffTotalsScreen({ route }: StaticScreenProps<{ day?: string } | undefined>) {
  return <AtOwnVenue>{(venue) => <Totals venue={venue} linkedDay={route.params?.day} />}</AtOwnVenue>;
}
