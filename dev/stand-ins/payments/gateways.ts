// The server's side of the stand-in providers.
import { SECOND } from '@domain/time';
import type { Outcome, PaymentGateway, Standing } from '@functions/payments/gateway';
import { createKakaoPay } from '@functions/payments/kakaoPay';

export const KAKAOPAY_ACCOUNT = { cid: 'TC0ONETIME', secretKey: () => 'stand-in-kakaopay-key' };

const unknown = (): Outcome => ({ state: 'unknown' });

function cardGateway(origin: string, timeout: number): PaymentGateway {
  async function post<Answer>(path: string, fields: object) {
    const response = await fetch(`${origin}/${path}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(fields),
      signal: AbortSignal.timeout(timeout),
    });
    if (!response.ok) throw new Error(`The card stand-in answered ${response.status}`);
    return (await response.json()) as Answer;
  }
  return {
    start: (checkout) => post('start', checkout),
    confirm: (reference, order, { token }) =>
      post<Outcome>(`${reference}/confirm`, { ...order, token }).catch(unknown),
    cancel: (reference, refund) => post<Outcome>(`${reference}/cancel`, refund).catch(unknown),
    lookUp: (reference) => post<Standing>(`${reference}/lookUp`, {}).catch(unknown),
  };
}

/** KakaoPay's is the client that ships, pointed at `origin`. */
export const standInGateways = (origin: string, timeout = 15 * SECOND) => ({
  kakaopay: createKakaoPay({ ...KAKAOPAY_ACCOUNT, origin: `${origin}/kakaopay`, timeout }),
  card: cardGateway(`${origin}/card`, timeout),
});
