// The bay grid, and what each state means when staff choose it.
import { LinkRow } from '@/components/controls/LinkRow';
import { Problem } from '@/components/controls/Problem';
import { Tag } from '@/components/controls/Tag';
import { Words } from '@/components/controls/Words';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Row';
import { Sheet } from '@/components/layout/Sheet';
import { BayGrid } from '@/components/staff/BayGrid';
import { EntryCard } from '@/components/staff/EntryCard';
import { TONE_OF_BAY, whatComesNext } from '@/components/venue/bayWords';
import { useEntryOfSpan } from '@/hooks/staff/useDeskBookings';
import { useMinute } from '@/hooks/staff/useMinute';
import { useCall } from '@/hooks/useCall';
import { useWording } from '@/i18n/useWording';
import type { Booking } from '@domain/records/booking';
import type { BaySummary, Venue } from '@domain/records/venue';
import { bayStatusAt } from '@domain/schedule/bayState';
import type { BaySpans } from '@domain/schedule/spans';
import type { DeskEntry } from '@domain/staff/dayBook';
import checkCircle from '@iconify-icons/mdi/check-circle-outline';
import phonePlus from '@iconify-icons/mdi/phone-plus';
import walk from '@iconify-icons/mdi/walk';
import wrench from '@iconify-icons/mdi/wrench-outline';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { CheckInOffer } from '../booking/CheckInOffer';
import { EndPlayQuestion } from '../booking/EndPlayQuestion';

interface DeskBaysProps {
  venue: Venue;
  taken: BaySpans;
  entries: DeskEntry[];
}

interface BaySheetProps extends DeskBaysProps {
  bay: BaySummary;
  onEndPlay(booking: Booking): void;
  onClose(): void;
}

function BaySheet({ venue, taken, entries, bay, onEndPlay, onClose }: BaySheetProps) {
  const wording = useWording();
  const { t, say } = wording;
  const navigation = useNavigation();
  const now = useMinute();
  const reopen = useCall('reopenBay');
  const bayId = bay.id;
  const status = bayStatusAt(taken[bayId], now);
  const { state } = status;
  const entry = useEntryOfSpan(venue.id, status.span, entries);
  const closingFirst = (next: () => void) => () => {
    onClose();
    next();
  };

  return (
    <Sheet title={`${say.bay(bay.label)} · ${t(`units.grades.${bay.grade}`)}`} onClose={onClose}>
      <Row>
        <Tag tone={TONE_OF_BAY[state]}>{t(`staff.tile.states.${state}`)}</Tag>
        <Words>{whatComesNext(wording, status, now)}</Words>
      </Row>
      {entry && (
        <>
          <EntryCard
            entry={entry}
            now={now}
            day={entry.booking.day}
            onPress={closingFirst(() => navigation.navigate('StaffBooking', { bookingId: entry.id }))}
          />
          <CheckInOffer booking={entry.booking} />
        </>
      )}
      <Words bold>{t('staff.bay.whatToDo')}</Words>
      <Card rows>
        {(state === 'free' || state === 'booked') && (
          <LinkRow
            icon={walk}
            label={t('staff.tile.states.inUse')}
            value={t('staff.bay.seatWalkIn')}
            onPress={closingFirst(() => navigation.navigate('StaffWalkIn', { bayId }))}
          />
        )}
        {state === 'inUse' && entry && (
          <LinkRow
            icon={checkCircle}
            label={t('staff.tile.states.free')}
            value={t('staff.bay.endPlay')}
            onPress={closingFirst(() => onEndPlay(entry.booking))}
          />
        )}
        {state === 'closed' && (
          <LinkRow
            icon={checkCircle}
            label={t('staff.tile.states.free')}
            value={t('staff.bay.reopen')}
            onPress={async () => (await reopen.run({ venueId: venue.id, bayId })) && onClose()}
          />
        )}
        <LinkRow
          icon={phonePlus}
          label={t('staff.tile.states.booked')}
          value={t('staff.bay.takePhoneBooking')}
          onPress={closingFirst(() => navigation.navigate('StaffPhoneBooking', { bayId }))}
        />
        <LinkRow
          icon={wrench}
          label={t('staff.tile.states.closed')}
          value={t(state === 'closed' ? 'staff.bay.changeClosure' : 'staff.bay.close')}
          onPress={closingFirst(() => navigation.navigate('StaffCloseBay', { bayId }))}
        />
      </Card>
      <Problem error={reopen.error} />
    </Sheet>
  );
}

export function DeskBays(desk: DeskBaysProps) {
  const [tapped, setTapped] = useState<BaySummary | null>(null);
  const [ending, setEnding] = useState<Booking | null>(null);
  return (
    <>
      <BayGrid bays={desk.venue.bays} taken={desk.taken} now={useMinute()} onPress={setTapped} />
      {tapped && <BaySheet {...desk} bay={tapped} onEndPlay={setEnding} onClose={() => setTapped(null)} />}
      {ending && <EndPlayQuestion booking={ending} onClose={() => setEnding(null)} />}
    </>
  );
}
