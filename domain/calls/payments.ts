import * as v from 'valibot';
import type { Booking } from '../records/booking';
import { DEVICES, PROVIDERS, type Payment } from '../records/payment';
import { clientMadeId, contract, recordId, won } from './contract';

const checkout = { provider: v.picklist(PROVIDERS), device: v.picklist(DEVICES) };

export const paymentCalls = {
  /** Opens a new order for a pending booking. Of several, only the first to come back is approved. */
  startPayment: contract('member', v.object({ bookingId: recordId, ...checkout })).answers<{
    payment: Payment;
  }>(),
  switchToPayAtVenue: contract('member', v.object({ bookingId: recordId })).answers<{ booking: Booking }>(),
  /** `id` names the order and the pass that it grants, so a repeat buys nothing twice. */
  orderPass: contract(
    'member',
    v.object({ id: clientMadeId, productId: recordId, expectedPrice: won, ...checkout }),
  ).answers<{ payment: Payment }>(),
};

export type PaymentReason = 'payment-in-progress' | 'provider-unavailable';
