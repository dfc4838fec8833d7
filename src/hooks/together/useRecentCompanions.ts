import { useMember } from '@/contexts/SessionContext';
import { companionsAcross } from '@domain/together/party';
import { usePastBookings, useUpcomingBookings } from '../booking/useBookings';

const MOST_SHOWN = 6;

/** From the member's other bookings, so that the list stands still while this one fills. */
export function useRecentCompanions(bookingId: string) {
  const member = useMember();
  const bookings = [...(useUpcomingBookings().data ?? []), ...(usePastBookings().data ?? [])];
  const others = bookings.filter(({ id }) => id !== bookingId);
  return companionsAcross(others, member.id)
    .filter(({ userId }) => !member.blockedIds.includes(userId))
    .slice(0, MOST_SHOWN);
}
