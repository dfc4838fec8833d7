// KakaoPay's single-payment API.
import { SECOND } from '@domain/time';
import * as v from 'valibot';
import type { Outcome, Paid, PaymentGateway, Standing } from './gateway';

interface KakaoPaySettings {
  /** The merchant's code. */
  cid: string;
  /** A function, since secrets can be read only inside a call. */
  secretKey(): string;
  origin?: string;
  /** KakaoPay itself gives up after 11 seconds. */
  timeout?: number;
}

const amount = v.object({ total: v.pipe(v.number(), v.integer()) });
const Ready = v.object({
  tid: v.string(),
  next_redirect_mobile_url: v.string(),
  next_redirect_pc_url: v.string(),
});
const Approval = v.object({ amount });
const Cancellation = v.object({ amount, canceled_amount: amount });
const OrderDetail = v.object({
  status: v.string(),
  amount: v.nullish(amount),
  canceled_amount: v.nullish(amount),
});
const Failure = v.object({
  error_code: v.number(),
  extras: v.nullish(v.object({ method_result_code: v.nullish(v.string()) })),
});

const PAID_STATUSES = ['SUCCESS_PAYMENT', 'PART_CANCEL_PAYMENT', 'CANCEL_PAYMENT'];
const FAILED_STATUSES = ['FAIL_AUTH_PASSWORD', 'QUIT_PAYMENT', 'FAIL_PAYMENT'];
const OPEN_STATUSES = ['READY', 'SEND_TMS', 'OPEN_PAYMENT', 'SELECT_METHOD', 'ARS_WAITING', 'AUTH_PASSWORD'];

/** Internal error, already approved, duplicate request, and two answers from the bank: money may have moved. */
const UNCLEAR_CODES: unknown[] = [-500, -702, -785, 'USER_LOCKED', 'BANK_FIRM_UNKNOWN'];

class KakaoPayError extends Error {
  readonly isClear: boolean;

  constructor(status: number, { error_code, extras }: v.InferOutput<typeof Failure>) {
    super(`KakaoPay answered ${status} with code ${error_code}`);
    const codes = [error_code, extras?.method_result_code];
    this.isClear = status < 500 && !codes.some((code) => UNCLEAR_CODES.includes(code));
  }
}

const classifyError = (error: unknown): Outcome => ({
  state: error instanceof KakaoPayError && error.isClear ? 'declined' : 'unknown',
  cause: String(error),
});

const paid = (charged: number, refunded = 0): Paid => ({ state: 'paid', charged, refunded });

function parseOrderStatus({
  status,
  amount: charged,
  canceled_amount,
}: v.InferOutput<typeof OrderDetail>): Standing {
  if (charged && PAID_STATUSES.includes(status)) return paid(charged.total, canceled_amount?.total);
  if (OPEN_STATUSES.includes(status)) return { state: 'open' };
  return { state: FAILED_STATUSES.includes(status) ? 'declined' : 'unknown', cause: status };
}

export function createKakaoPay({
  cid,
  secretKey,
  origin = 'https://open-api.kakaopay.com',
  timeout = 15 * SECOND,
}: KakaoPaySettings): PaymentGateway {
  async function post<Answer extends v.GenericSchema>(action: string, fields: object, answer: Answer) {
    const response = await fetch(`${origin}/online/v1/payment/${action}`, {
      method: 'POST',
      headers: { authorization: `SECRET_KEY ${secretKey()}`, 'content-type': 'application/json' },
      body: JSON.stringify({ cid, ...fields }),
      signal: AbortSignal.timeout(timeout),
    });
    const body: unknown = await response.json();
    if (!response.ok) throw new KakaoPayError(response.status, v.parse(Failure, body));
    return v.parse(answer, body);
  }

  return {
    async start({ id, userId, amount: total, title, device, returnUrls }) {
      const fields = {
        partner_order_id: id,
        partner_user_id: userId,
        item_name: [...title].slice(0, 100).join(''),
        quantity: 1,
        total_amount: total,
        tax_free_amount: 0,
        approval_url: returnUrls.approved,
        cancel_url: returnUrls.left,
        fail_url: returnUrls.declined,
      };
      const ready = await post('ready', fields, Ready);
      // The app opens the system's browser, so it takes the mobile page and not the one for a web view.
      const url = device === 'desktopWeb' ? ready.next_redirect_pc_url : ready.next_redirect_mobile_url;
      return { reference: ready.tid, url };
    },

    confirm(tid, order, { pg_token }) {
      const fields = {
        tid,
        pg_token,
        partner_order_id: order.id,
        partner_user_id: order.userId,
        total_amount: order.amount,
      };
      return post('approve', fields, Approval).then((approval) => paid(approval.amount.total), classifyError);
    },

    cancel(tid, refund) {
      const fields = {
        tid,
        cancel_amount: refund.amount,
        cancel_tax_free_amount: 0,
        cancel_available_amount: refund.balance,
        payload: refund.requestId,
      };
      return post('cancel', fields, Cancellation).then(
        (cancellation) => paid(cancellation.amount.total, cancellation.canceled_amount.total),
        classifyError,
      );
    },

    async lookUp(tid) {
      try {
        return parseOrderStatus(await post('order', { tid }, OrderDetail));
      } catch (error) {
        return { state: 'unknown', cause: String(error) };
      }
    },
  };
}
