import type { Payment } from '@domain/records/payment';
import { refuse } from '@domain/refusal';
import { HOUR } from '@domain/time';
import type { Server } from '../server';
import { countAgainst } from '../store/rateLimit';
import { transact } from '../store/transact';
import { returnUrlsOf } from './returnAddress';

const ORDERS_AN_HOUR = 30;

type Terms = { userId: string } & Pick<
  Payment,
  'id' | 'provider' | 'device' | 'amount' | 'venueId' | 'venueName' | 'bookingId' | 'product' | 'expiresAt'
>;

/** Opens an order at the provider. Nobody can pay it until the caller has stored the payment and handed it out. */
export async function openOrder(server: Server, title: string, terms: Terms): Promise<Payment> {
  const { id, userId, provider, amount, device } = terms;
  const gateway = server.gateways[provider] ?? refuse('method-unavailable');
  await transact(server, (work) =>
    countAgainst(work, [{ key: `orders ${userId}`, most: ORDERS_AN_HOUR, per: HOUR }]),
  );
  const { reference, url } = await gateway
    .start({ id, userId, amount, title, device, returnUrls: returnUrlsOf(server, id) })
    .catch((error: unknown) => {
      server.log.error('An order could not be opened', { provider, error: String(error) });
      return refuse('provider-unavailable');
    });
  return {
    ...terms,
    providerRef: reference,
    checkoutUrl: url,
    passId: null,
    status: 'pending',
    createdAt: server.clock.now(),
    approvalAskedAt: null,
    failure: null,
    closed: false,
    charged: 0,
    refundOwed: 0,
    refunded: 0,
    tries: 0,
    retryAt: null,
    needsPerson: false,
    dueAt: null,
  };
}
