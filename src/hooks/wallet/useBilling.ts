import { ServicesContext } from '@/contexts/ServicesContext';
import type { PassOrder, PurchaseOutcome } from '@/services/billing';
import type { Reason } from '@domain/calls/reasons';
import { reasonOf, refuse } from '@domain/refusal';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { use, useState } from 'react';
import { useProviders } from '../payment/usePayMethods';
import { useAction } from '../useAction';

const PRODUCTS = 'billingProducts';
const MAY_HAVE_PAID: Reason[] = ['unreachable', 'unexpected'];

function useBilling() {
  const { billing } = use(ServicesContext);
  return () => billing ?? refuse('method-unavailable');
}

export function useCanBuyPasses() {
  const providers = useProviders();
  return use(ServicesContext).billing !== undefined && providers.length > 0;
}

export function usePassProducts(venueId: string) {
  const billing = useBilling();
  return useQuery({ queryKey: [PRODUCTS, venueId], queryFn: () => billing().listProducts(venueId) });
}

export function useRestorePasses() {
  const billing = useBilling();
  return useAction<void, number>(async () => (await billing().restore()).length);
}

/** An order that may have been paid stays `open`, and buying again checks on it instead of placing another. */
export function usePassPurchase(onBought: (passId: string) => void) {
  const billing = useBilling();
  const client = useQueryClient();
  const [open, setOpen] = useState<PassOrder | null>(null);
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);

  async function buy(wanted: Omit<PassOrder, 'id'>) {
    const order = open ?? { ...wanted, id: randomUUID() };
    setOpen(order);
    setOutcome(null);
    if (open) await billing().restore();
    const result = await billing().purchase(order);
    if (result === 'succeeded') return onBought(order.id);
    if (result !== 'pending') setOpen(null);
    setOutcome(result);
  }
  const action = useAction(buy, (error) => {
    if (MAY_HAVE_PAID.includes(reasonOf(error))) return;
    setOpen(null);
    void client.invalidateQueries({ queryKey: [PRODUCTS] });
  });
  return { ...action, outcome, open: action.busy ? null : open };
}
