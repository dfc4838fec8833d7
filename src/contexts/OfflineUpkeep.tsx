// Works behind every screen: keeps bookings and rounds on the device, and sends what was changed offline.
import { useStoredBookings } from '@/hooks/booking/useBookings';
import { useLogbook } from '@/hooks/round/useLogbook';
import { useRoundSync } from '@/hooks/round/useRoundOutbox';
import { usePreferenceSync } from '@/hooks/settings/usePreferences';
import { useMember, useSession } from './SessionContext';

function MemberUpkeep() {
  useStoredBookings();
  useLogbook();
  useRoundSync();
  usePreferenceSync(useMember().id);
  return null;
}

export const OfflineUpkeep = () => useSession().stage === 'member' && <MemberUpkeep />;
