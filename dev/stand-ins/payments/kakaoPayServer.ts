// Speaks KakaoPay's single-payment protocol, as its documentation describes it, to the real client.
import { HOUR, type Instant } from '@domain/time';
import express, { Router } from 'express';
import { randomUUID } from 'node:crypto';
import * as v from 'valibot';
import { checkoutPage, checkoutUrlOf } from './checkoutPage';
import { KAKAOPAY_ACCOUNT } from './gateways';
import type { Till, TillOrder } from './till';

const ERROR_CODES = {
  badRequest: -400,
  badKey: -401,
  notAuthorised: -701,
  alreadyPaid: -702,
  wrongAmount: -704,
  wrongOrder: -706,
  wrongUser: -707,
  wrongToken: -708,
  beyondBalance: -710,
  unknownOrder: -721,
  expired: -723,
  badCid: -731,
  notPaid: -784,
};
type Answer = object | keyof typeof ERROR_CODES;

const text = (most: number) => v.pipe(v.string(), v.nonEmpty(), v.maxGraphemes(most));
const whole = (least: number) => v.pipe(v.number(), v.integer(), v.minValue(least));
const partnerIds = { partner_order_id: text(100), partner_user_id: text(100) };
const tid = text(20);

const Ready = v.object({
  ...partnerIds,
  item_name: text(100),
  quantity: whole(1),
  total_amount: whole(1),
  tax_free_amount: whole(0),
  approval_url: text(255),
  cancel_url: text(255),
  fail_url: text(255),
});
const Approve = v.object({ tid, ...partnerIds, pg_token: v.string(), total_amount: v.optional(whole(1)) });
const Cancel = v.object({ tid, cancel_amount: whole(1), cancel_tax_free_amount: whole(0) });

const UNPAID_STATUSES = {
  open: 'READY',
  authorised: 'AUTH_PASSWORD',
  declined: 'FAIL_PAYMENT',
  left: 'QUIT_PAYMENT',
};

function statusOf({ state, charged, refunded }: TillOrder) {
  if (state !== 'paid') return UNPAID_STATUSES[state];
  if (refunded === 0) return 'SUCCESS_PAYMENT';
  return refunded < charged ? 'PART_CANCEL_PAYMENT' : 'CANCEL_PAYMENT';
}

const stamp = (at: Instant) => new Date(at + 9 * HOUR).toISOString().slice(0, 19);
const amountOf = (total: number) => ({
  total,
  tax_free: 0,
  vat: Math.round(total / 11),
  point: 0,
  discount: 0,
  green_deposit: 0,
});
const summaryOf = (order: TillOrder) => ({
  tid: order.reference,
  cid: KAKAOPAY_ACCOUNT.cid,
  partner_order_id: order.id,
  partner_user_id: order.userId,
  payment_method_type: 'MONEY',
  item_name: order.title,
  quantity: 1,
  amount: amountOf(order.charged || order.amount),
  created_at: stamp(order.createdAt),
});
const detailOf = (order: TillOrder) => ({
  ...summaryOf(order),
  status: statusOf(order),
  canceled_amount: amountOf(order.refunded),
  cancel_available_amount: amountOf(order.charged - order.refunded),
});

export function kakaoPayServer(till: Till) {
  const router = Router().use(
    checkoutPage(till, {
      name: '카카오페이',
      ground: '#FFEB00',
      ink: '#191919',
      returnUrl: ({ returnUrls, token }, how) =>
        returnUrls[how] + (how === 'approved' ? `?pg_token=${token}` : ''),
    }),
  );

  function serve<Fields>(
    action: string,
    schema: v.GenericSchema<unknown, Fields>,
    act: (fields: Fields, request: express.Request) => Answer,
  ) {
    function answerTo(request: express.Request): Answer {
      if (request.get('authorization') !== `SECRET_KEY ${KAKAOPAY_ACCOUNT.secretKey()}`) return 'badKey';
      if (!v.is(v.object({ cid: v.literal(KAKAOPAY_ACCOUNT.cid) }), request.body)) return 'badCid';
      const fields = v.safeParse(schema, request.body);
      return fields.success ? act(fields.output, request) : 'badRequest';
    }
    router.post(`/online/v1/payment/${action}`, express.json(), (request, response) => {
      const answer = answerTo(request);
      if (typeof answer === 'object') return void response.json(answer);
      response.status(answer === 'badKey' ? 401 : 400);
      response.json({ error_code: ERROR_CODES[answer], error_message: answer });
    });
  }
  const onOrder =
    <Fields extends { tid: string }>(act: (order: TillOrder, fields: Fields) => Answer) =>
    (fields: Fields) => {
      const order = till.orders.get(fields.tid);
      return order ? act(order, fields) : 'unknownOrder';
    };

  serve('ready', Ready, (fields, request) => {
    const order = till.open({
      id: fields.partner_order_id,
      userId: fields.partner_user_id,
      title: fields.item_name,
      amount: fields.total_amount,
      returnUrls: { approved: fields.approval_url, declined: fields.fail_url, left: fields.cancel_url },
    });
    const url = checkoutUrlOf(request, order);
    return {
      tid: order.reference,
      next_redirect_app_url: `${url}?on=app`,
      next_redirect_mobile_url: `${url}?on=mobile`,
      next_redirect_pc_url: `${url}?on=pc`,
      created_at: stamp(order.createdAt),
    };
  });
  serve(
    'approve',
    Approve,
    onOrder(
      (order, fields) =>
        till.charge(order, {
          id: fields.partner_order_id,
          userId: fields.partner_user_id,
          amount: fields.total_amount ?? order.amount,
          token: fields.pg_token,
        }) ?? { ...summaryOf(order), aid: randomUUID(), approved_at: stamp(till.now()) },
    ),
  );
  serve(
    'cancel',
    Cancel,
    onOrder(
      (order, fields) =>
        till.refund(order, fields.cancel_amount) ?? {
          ...detailOf(order),
          aid: randomUUID(),
          approved_cancel_amount: amountOf(fields.cancel_amount),
          canceled_at: stamp(till.now()),
        },
    ),
  );
  serve('order', v.object({ tid }), onOrder(detailOf));
  return router;
}
