import { useMember } from '@/contexts/SessionContext';
import { lastCashBookingBy } from '@domain/queries/payments';
import type { CashMethod, PayMethod } from '@domain/records/booking';
import { useLiveRecords } from '../useLive';
import { useServiceInfo } from '../useServiceInfo';

export const useProviders = () => useServiceInfo().data?.providers ?? [];

export const useCashMethods = (): CashMethod[] => ['onSite', ...useProviders()];

/** Of the methods on offer: the one picked, or else the one used last, or else the first. */
export function useSelectedMethod<Method extends CashMethod>(offered: Method[], picked: PayMethod | null) {
  const last = useLiveRecords(lastCashBookingBy(useMember().id), 'lastCashBooking').data?.[0]?.payMethod;
  return (
    offered.find((method) => method === picked) ?? offered.find((method) => method === last) ?? offered[0]
  );
}
