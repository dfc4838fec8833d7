// What a stand-in provider knows of its orders. No money is real.
import { MINUTE, type Instant } from '@domain/time';
import type { Checkout } from '@functions/payments/gateway';
import { randomBytes } from 'node:crypto';

const ORDER_LIFE = 15 * MINUTE;

export interface TillOrder extends Omit<Checkout, 'device'> {
  reference: string;
  /** Proves that the player approved. */
  token: string;
  createdAt: Instant;
  state: 'open' | 'authorised' | 'paid' | 'declined' | 'left';
  charged: number;
  refunded: number;
}

export function createTill(clock: { now(): Instant }) {
  const orders = new Map<string, TillOrder>();
  return {
    orders,
    now: () => clock.now(),

    open(checkout: Omit<Checkout, 'device'>) {
      const order: TillOrder = {
        ...checkout,
        reference: `T${randomBytes(10).toString('hex').slice(1)}`,
        token: randomBytes(10).toString('hex'),
        createdAt: clock.now(),
        state: 'open',
        charged: 0,
        refunded: 0,
      };
      orders.set(order.reference, order);
      return order;
    },

    /** These two answer why not, or null once done. */
    charge(order: TillOrder, claim: Pick<TillOrder, 'id' | 'userId' | 'amount'> & { token: unknown }) {
      if (order.state === 'paid') return 'alreadyPaid';
      if (clock.now() >= order.createdAt + ORDER_LIFE) return 'expired';
      if (order.state !== 'authorised') return 'notAuthorised';
      if (claim.token !== order.token) return 'wrongToken';
      if (claim.id !== order.id) return 'wrongOrder';
      if (claim.userId !== order.userId) return 'wrongUser';
      if (claim.amount !== order.amount) return 'wrongAmount';
      Object.assign(order, { state: 'paid', charged: order.amount });
      return null;
    },

    // It ignores the balance that the caller expects, so that no test leans on a provider checking it.
    refund(order: TillOrder, amount: number) {
      if (order.state !== 'paid') return 'notPaid';
      if (amount > order.charged - order.refunded) return 'beyondBalance';
      order.refunded += amount;
      return null;
    },
  };
}

export type Till = ReturnType<typeof createTill>;
