import { Callout } from '@/components/controls/Callout';
import { Field } from '@/components/controls/Field';
import { ListFrame } from '@/components/layout/ListFrame';
import { useBookingSearch } from '@/hooks/staff/useBookingSearch';
import { useDeskDay } from '@/hooks/staff/useDeskBookings';
import { useWording } from '@/i18n/useWording';
import type { Venue } from '@domain/records/venue';
import magnify from '@iconify-icons/mdi/magnify';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { AtOwnVenue } from './AtOwnVenue';
import { LiveEntry } from './LiveEntry';

const TYPING_PAUSE = 200;

function Search({ venue, linkedDay }: { venue: Venue; linkedDay?: string }) {
  const { t, say } = useWording();
  const { day } = useDeskDay(venue, linkedDay);
  const [typed, setTyped] = useState('');
  const [wanted] = useDebounce(typed.trim(), TYPING_PAUSE);
  const { found, reached } = useBookingSearch(venue.id, day, wanted);
  return (
    <ListFrame
      corner={t('staff.title')}
      title={t('staff.search.title')}
      offlineNotice={t('staff.offline')}
      items={found}
      renderItem={({ id }) => <LiveEntry id={id} />}
      empty={{
        icon: magnify,
        title: t(wanted ? 'staff.search.empty' : 'staff.search.prompt'),
        detail: t('staff.search.range', { day: say.date(day) }),
      }}
    >
      <Field
        icon={magnify}
        compact={false}
        label={t('staff.search.field')}
        value={typed}
        onChangeText={setTyped}
        autoFocus
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
      />
      {reached !== undefined && (
        <Callout tone="booked">{t('staff.search.partial', { day: say.date(reached) })}</Callout>
      )}
    </ListFrame>
  );
}

export function StaffSearchScreen({ route }: StaticScreenProps<{ day?: string } | undefined>) {
  return <AtOwnVenue>{(venue) => <Search venue={venue} linkedDay={route.params?.day} />}</AtOwnVenue>;
}
