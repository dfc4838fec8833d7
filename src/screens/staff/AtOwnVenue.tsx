// Staff pages wait for their venue, and some for one of its bookings.
import { LoadedPage } from '@/components/layout/LoadedPage';
import { useMember } from '@/contexts/SessionContext';
import { useDeskEntry } from '@/hooks/staff/useDeskBookings';
import { useVenue } from '@/hooks/venue/useVenue';
import { useWording } from '@/i18n/useWording';
import type { Venue } from '@domain/records/venue';
import type { DeskEntry } from '@domain/staff/dayBook';
import type { ReactNode } from 'react';

export interface BookingPageProps {
  venue: Venue;
  entry: DeskEntry;
}

export function AtOwnVenue({ children }: { children(venue: Venue): ReactNode }) {
  const { t } = useWording();
  return (
    <LoadedPage title={t('staff.title')} from={useVenue(useMember().staffVenueId)}>
      {children}
    </LoadedPage>
  );
}

export function AtOwnBooking({ id, children }: { id: string; children(found: BookingPageProps): ReactNode }) {
  const { t } = useWording();
  const found = useDeskEntry(id);
  return (
    <AtOwnVenue>
      {(venue) => (
        <LoadedPage title={t('staff.booking.title')} from={found}>
          {(entry) => children({ venue, entry })}
        </LoadedPage>
      )}
    </AtOwnVenue>
  );
}
