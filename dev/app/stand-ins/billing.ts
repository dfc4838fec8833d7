// Buys through the server's real order, and answers the stand-in provider's page as the dev panel says.
import type { Billing } from '@/services/billing';
import { checkoutDevice } from '@/services/device/checkout';
import { call } from '@/services/firebase/calls';
import { readRecord, readRecords } from '@/services/firebase/records';
import { passProductsAt } from '@domain/queries/wallet';
import type { Return } from '@functions/payments/gateway';
import { createStore } from 'zustand';
import { askStandIns } from '../stack';

export const nextPurchase = createStore<{ how: Return }>(() => ({ how: 'approved' }));

export const standInBilling: Billing = {
  listProducts: (venueId) => readRecords(passProductsAt(venueId)),

  async purchase({ id, product, provider }) {
    const terms = { productId: product.id, expectedPrice: product.price };
    await call('orderPass', { id, provider, device: checkoutDevice(), ...terms });
    await askStandIns(`/payments/${id}/answer`, nextPurchase.getState());
    const payment = await readRecord('payments', id);
    if (payment?.passId) return 'succeeded';
    if (!payment?.failure) return 'pending';
    return payment.failure === 'left' ? 'cancelled' : 'failed';
  },

  restore: async () => (await call('restorePasses', {})).passes,
};
