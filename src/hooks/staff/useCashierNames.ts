import { useMember } from '@/contexts/SessionContext';
import { call } from '@/services/firebase/calls';
import type { Booking } from '@domain/records/booking';
import { HOUR } from '@domain/time';
import { useQuery } from '@tanstack/react-query';

/** Nicknames by id of the staff who took a booking's payments. The server is asked only about colleagues. */
export function useCashierNames({ id, counterPayments }: Booking): Record<string, string> {
  const me = useMember();
  const colleagues = counterPayments.map(({ staffId }) => staffId).filter((staffId) => staffId !== me.id);
  const { data } = useQuery({
    queryKey: ['cashiers', colleagues],
    queryFn: () => call('nameCashiers', { bookingId: id }),
    enabled: colleagues.length > 0,
    staleTime: HOUR,
  });
  return { ...data?.names, [me.id]: me.nickname };
}
