import type { Return } from '@functions/payments/gateway';

/** Presses a button on a stand-in's page. Resolves to the address that a browser would be sent back to. */
export async function answerCheckout(checkoutUrl: string, how: Return) {
  const response = await fetch(checkoutUrl, {
    method: 'POST',
    body: new URLSearchParams({ how }),
    redirect: 'manual',
  });
  const returnUrl = response.headers.get('location');
  if (!returnUrl) throw new Error(`The checkout page answered ${response.status}`);
  return returnUrl;
}
