import { useMember } from '@/contexts/SessionContext';
import { bothLoaded, mapLoaded } from '@/utils/loadable';
import { deletionOutcome } from '@domain/account/deletion';
import { counterRefundsDueTo, everyPassOf } from '@domain/queries/accounts';
import { passRefundsDueTo, usableCouponsOf } from '@domain/queries/wallet';
import { dayOf, SECOND } from '@domain/time';
import { useUpcomingBookings } from '../booking/useBookings';
import { useLiveRecords } from '../useLive';
import { useNow } from '../useNow';

/** Live, so that a booking which passes its deadline while the member reads moves to what is lost. */
export function useDeletionOutcome() {
  const { id } = useMember();
  const now = useNow(SECOND);
  const held = bothLoaded(useUpcomingBookings(), useLiveRecords(everyPassOf(id)));
  const owed = bothLoaded(useLiveRecords(counterRefundsDueTo(id)), useLiveRecords(passRefundsDueTo(id)));
  return mapLoaded(
    bothLoaded(bothLoaded(held, owed), useLiveRecords(usableCouponsOf(id, dayOf(now)))),
    ([[[upcoming, passes], [bookingsOwed, receiptsOwed]], coupons]) => {
      const bookings = upcoming.filter(({ userId }) => userId === id);
      return {
        ...deletionOutcome({ bookings, passes, bookingsOwed, receiptsOwed }, now),
        coupons: coupons.length,
      };
    },
  );
}
