import { checkoutDevice, openCheckout } from '@/services/device/checkout';
import { call } from '@/services/firebase/calls';
import type { Provider } from '@domain/records/payment';
import { useEffect, useEffectEvent } from 'react';
import { useAction } from '../useAction';

// In memory and not in the URL, or coming back from the provider's page would open it again.
const toOpen = new Map<string, Provider>();

/** Has the waiting screen open the provider's page as soon as it appears. */
export const checkOutOnArrival = (bookingId: string, provider: Provider) =>
  void toOpen.set(bookingId, provider);

/** Opens a provider's page for a pending booking. */
export function useCheckout(bookingId: string) {
  const checkout = useAction(async (provider: Provider) => {
    const { payment } = await call('startPayment', { bookingId, provider, device: checkoutDevice() });
    await openCheckout(payment.checkoutUrl);
  });
  const openIfAsked = useEffectEvent(() => {
    const provider = toOpen.get(bookingId);
    toOpen.delete(bookingId);
    if (provider) void checkout.run(provider);
  });
  useEffect(() => openIfAsked(), []);
  return checkout;
}
