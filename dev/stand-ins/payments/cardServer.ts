// A card gateway whose protocol is simply our gateway interface.
import type { Checkout, Order, RefundRequest, Standing } from '@functions/payments/gateway';
import express, { Router } from 'express';
import { checkoutPage, checkoutUrlOf } from './checkoutPage';
import type { Till, TillOrder } from './till';

function standingOf({ state, charged, refunded }: TillOrder): Standing {
  if (state === 'paid') return { state, charged, refunded };
  return { state: state === 'open' || state === 'authorised' ? 'open' : 'declined' };
}

export function cardServer(till: Till) {
  const router = Router().use(
    express.json(),
    checkoutPage(till, {
      name: '신용카드',
      ground: '#1B3A8C',
      ink: '#FFFFFF',
      // As with real cards, a refusal shows only when the server asks for the money.
      returnUrl: ({ returnUrls, token }, how) =>
        how === 'left' ? returnUrls.left : `${returnUrls.approved}?token=${token}`,
    }),
  );
  const serve = <Fields>(action: string, act: (order: TillOrder, fields: Fields) => string | null) =>
    router.post(`/:reference/${action}`, (request, response) => {
      const order = till.orders.get(request.params.reference);
      if (!order) return void response.sendStatus(404);
      response.json(act(order, request.body as Fields) ? { state: 'declined' } : standingOf(order));
    });

  router.post('/start', (request, response) => {
    const order = till.open(request.body as Checkout);
    response.json({ reference: order.reference, url: checkoutUrlOf(request, order) });
  });
  serve<Order & { token: unknown }>('confirm', (order, claim) => till.charge(order, claim));
  serve<RefundRequest>('cancel', (order, { amount }) => till.refund(order, amount));
  serve('lookUp', () => null);
  return router;
}
