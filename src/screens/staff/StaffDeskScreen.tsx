// The counter's main page: the bays now, and one day's bookings.
import { Button } from '@/components/controls/Button';
import { Column } from '@/components/layout/Column';
import { Heading } from '@/components/layout/Heading';
import { ListFrame } from '@/components/layout/ListFrame';
import { deskDayName } from '@/components/staff/deskWords';
import { EntryCard } from '@/components/staff/EntryCard';
import { useDeskDay, useDeskEntries } from '@/hooks/staff/useDeskBookings';
import { useMinute } from '@/hooks/staff/useMinute';
import { useStaffNews } from '@/hooks/staff/useStaffNews';
import { useSchedule } from '@/hooks/venue/useSchedule';
import { useWording } from '@/i18n/useWording';
import { bothLoaded, mapLoaded } from '@/utils/loadable';
import { dueAtCounter } from '@domain/booking/counterMoney';
import type { Venue } from '@domain/records/venue';
import { isUnderClosure } from '@domain/schedule/closure';
import { isAtCounterWithMoneyDue, isFinished, totalsOf, type DeskEntry } from '@domain/staff/dayBook';
import cashCheck from '@iconify-icons/mdi/cash-check';
import notebook from '@iconify-icons/mdi/notebook-outline';
import qrScan from '@iconify-icons/mdi/qrcode-scan';
import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { AtOwnVenue } from './AtOwnVenue';
import { DeskBays } from './desk/DeskBays';
import { DeskDate } from './desk/DeskDate';
import { DeskShortcuts } from './desk/DeskShortcuts';
import { NewsBanner } from './desk/NewsBanner';
import { PaymentSheet } from './desk/PaymentSheet';

function Desk({ venue, linkedDay }: { venue: Venue; linkedDay?: string }) {
  const wording = useWording();
  const { t, say } = wording;
  const navigation = useNavigation();
  const now = useMinute();
  const { day, today } = useDeskDay(venue, linkedDay);
  const schedule = useSchedule(venue.id, day);
  const entries = mapLoaded(bothLoaded(useDeskEntries(venue.id, day), schedule), ([list]) => list);
  const news = useStaffNews(venue.id).news.data ?? [];
  const [payingId, setPayingId] = useState<string | null>(null);

  const paying = entries.data?.find(({ id }) => id === payingId);
  const firstFinished = entries.data?.find(({ booking }) => isFinished(booking));
  const count = entries.data && totalsOf(entries.data.map(({ booking }) => booking)).bookings;
  const dayName = deskDayName(wording, day, today);
  const show = (next: string) =>
    navigation.dispatch(CommonActions.setParams({ day: next === today ? undefined : next }));

  function renderEntry(entry: DeskEntry) {
    const { id, booking } = entry;
    return (
      <Column gap="m">
        {entry === firstFinished && <Heading>{t('staff.desk.finished')}</Heading>}
        <EntryCard
          entry={entry}
          now={now}
          day={day}
          isNews={news.some((each) => each.id === id)}
          bayIsClosed={isUnderClosure(booking, schedule.data ?? {}, now)}
          onPress={() => navigation.navigate('StaffBooking', { bookingId: id })}
        >
          {isAtCounterWithMoneyDue(booking, now) && (
            <Button
              icon={cashCheck}
              label={t('staff.money.take', { amount: say.won(dueAtCounter(booking)) })}
              onPress={() => setPayingId(id)}
              needsServer
            />
          )}
        </EntryCard>
      </Column>
    );
  }

  return (
    <ListFrame
      corner={t('staff.title')}
      title={
        count === undefined
          ? t('staff.desk.titleWhileLoading', { day: dayName })
          : t('staff.desk.title', { day: dayName, count })
      }
      besideTitle={<DeskDate day={day} today={today} onSelect={show} />}
      offlineNotice={t('staff.offline')}
      items={entries}
      renderItem={renderEntry}
      empty={{ icon: notebook, title: t('staff.desk.empty'), detail: t('staff.desk.emptyDetail') }}
      footer={news.length > 0 && <NewsBanner news={news} />}
      action={{
        icon: qrScan,
        label: t('staff.checkIn.action'),
        onPress: () => navigation.navigate('StaffCheckIn'),
        needsServer: true,
      }}
    >
      {day !== today && <Button label={t('staff.desk.backToToday')} onPress={() => show(today)} />}
      {day === today && schedule.data && (
        <DeskBays venue={venue} taken={schedule.data} entries={entries.data ?? []} />
      )}
      <DeskShortcuts venueId={venue.id} day={day === today ? undefined : day} />
      {paying && <PaymentSheet entry={paying} onClose={() => setPayingId(null)} />}
    </ListFrame>
  );
}

export function StaffDeskScreen({ route }: StaticScreenProps<{ day?: string } | undefined>) {
  return <AtOwnVenue>{(venue) => <Desk venue={venue} linkedDay={route.params?.day} />}</AtOwnVenue>;
}
