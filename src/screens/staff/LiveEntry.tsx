import { Button } from '@/components/controls/Button';
import { Loaded } from '@/components/layout/Loaded';
import { EntryCard } from '@/components/staff/EntryCard';
import { useDeskEntry } from '@/hooks/staff/useDeskBookings';
import { useMinute } from '@/hooks/staff/useMinute';
import { useWording } from '@/i18n/useWording';
import { useNavigation } from '@react-navigation/native';
import { useState, type PropsWithChildren } from 'react';

const CARDS_AT_A_TIME = 10;

/** The card of one booking of any date. It follows the booking, and opens it. */
export function LiveEntry({ id, isNews, children }: PropsWithChildren<{ id: string; isNews?: boolean }>) {
  const navigation = useNavigation();
  const now = useMinute();
  return (
    <Loaded from={useDeskEntry(id)} cards={1}>
      {(entry) => (
        <EntryCard
          entry={entry}
          now={now}
          isNews={isNews}
          onPress={() => navigation.navigate('StaffBooking', { bookingId: id })}
        >
          {children}
        </EntryCard>
      )}
    </Loaded>
  );
}

/** For a page that is not a virtualised list. */
export function LiveEntries({ ids }: { ids: string[] }) {
  const { t } = useWording();
  const [shown, setShown] = useState(CARDS_AT_A_TIME);
  return (
    <>
      {ids.slice(0, shown).map((id) => (
        <LiveEntry key={id} id={id} />
      ))}
      {ids.length > shown && (
        <Button label={t('general.showMore')} onPress={() => setShown(shown + CARDS_AT_A_TIME)} />
      )}
    </>
  );
}
