// The provider's page, where the player approves, is refused, or leaves.
import { RETURNS, type Return } from '@functions/payments/gateway';
import express, { Router } from 'express';
import * as v from 'valibot';
import type { Till, TillOrder } from './till';

interface Brand {
  name: string;
  ground: string;
  ink: string;
  /** Where the browser goes after the player's answer. */
  returnUrl(order: TillOrder, how: Return): string;
}

const LABELS: Record<Return, string> = { approved: '결제 승인', declined: '결제 거절', left: '그만두기' };

const asText = (words: string) => words.replace(/[&<>]/g, (mark) => `&#${mark.charCodeAt(0)};`);

const page = ({ name, ground, ink }: Brand, { title, amount }: TillOrder) => `<!doctype html>
<html lang="ko">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${name} 시험 결제</title>
<style>
  body { margin: 0; background: #F2F2F2; color: #191919; font: 20px/1.4 system-ui, sans-serif; text-align: center }
  h1 { margin: 0; padding: 28px; background: ${ground}; color: ${ink}; font-size: 28px }
  form { display: grid; gap: 12px; max-width: 380px; margin: auto; padding: 24px }
  b { font-size: 40px }
  button { min-height: 64px; border: 2px solid #777; border-radius: 16px; background: #FFF; font: inherit }
  button[value=approved] { border: 0; background: ${ground}; color: ${ink}; font-weight: bold }
</style>
<h1>${name} 시험 결제</h1>
<form method="post">
  <span>${asText(title)}</span>
  <b>${amount.toLocaleString('en-US')}원</b>
  <p>개발용 화면이에요. 실제 돈은 나가지 않아요.</p>
  ${RETURNS.map((how) => `<button name="how" value="${how}">${LABELS[how]}</button>`).join('')}
</form>
</html>`;

export function checkoutPage(till: Till, brand: Brand) {
  return Router().all('/checkout/:reference', express.urlencoded(), (request, response) => {
    const order = till.orders.get(request.params.reference);
    if (!order) return void response.sendStatus(404);
    if (request.method !== 'POST') return void response.send(page(brand, order));
    const { how } = v.parse(v.object({ how: v.picklist(RETURNS) }), request.body);
    if (order.state === 'open') order.state = how === 'approved' ? 'authorised' : how;
    response.redirect(303, brand.returnUrl(order, how));
  });
}

export const checkoutUrlOf = (request: express.Request, { reference }: TillOrder) =>
  `http://${request.host}${request.baseUrl}/checkout/${reference}`;
