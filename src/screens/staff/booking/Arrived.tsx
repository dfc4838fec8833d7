// After a check-in: where to send the group, and what to take from it.
import { Button } from '@/components/controls/Button';
import { Words } from '@/components/controls/Words';
import { Card } from '@/components/layout/Card';
import { PageFrame } from '@/components/layout/PageFrame';
import { guestLabelOf } from '@/components/staff/deskWords';
import { useMinute } from '@/hooks/staff/useMinute';
import { useSchedule } from '@/hooks/venue/useSchedule';
import { useWording } from '@/i18n/useWording';
import { palette } from '@/theme/palette';
import { dueAtCounter } from '@domain/booking/counterMoney';
import qrScan from '@iconify-icons/mdi/qrcode-scan';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { BookingPageProps } from '../AtOwnVenue';
import { BookingNotes } from './BookingNotes';
import { CounterMoney } from './CounterMoney';

export function Arrived({ venue, entry, onNext }: BookingPageProps & { onNext(): void }) {
  const wording = useWording();
  const { t, say } = wording;
  const navigation = useNavigation();
  const now = useMinute();
  const { booking } = entry;
  const taken = useSchedule(venue.id, booking.day).data;
  const [title, bay] = [t('staff.checkIn.done'), say.bay(booking.bayLabel)];
  useEffect(() => AccessibilityInfo.announceForAccessibility(`${title}. ${bay}`), [title, bay]);
  return (
    <PageFrame
      corner={t('staff.title')}
      title={title}
      offlineNotice={t('staff.offline')}
      footer={
        <Button
          kind={dueAtCounter(booking) > 0 ? 'secondary' : 'main'}
          label={t('staff.checkIn.toDesk')}
          onPress={() => navigation.dispatch(StackActions.popTo('StaffDesk'))}
        />
      }
    >
      <Card tone="brand">
        <Words bold>{guestLabelOf(wording, entry)}</Words>
        <Words size="figure" color={palette.gold}>
          {bay}
        </Words>
        <Words>
          {[say.period(booking), say.games(booking.games), say.people(booking.headcount)].join(' · ')}
        </Words>
      </Card>
      {taken && <BookingNotes booking={booking} floor={{ venue, taken, now }} />}
      <CounterMoney booking={booking} isMainAction />
      <Button icon={qrScan} label={t('staff.checkIn.nextGuest')} onPress={onNext} />
    </PageFrame>
  );
}
