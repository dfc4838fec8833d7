import * as v from 'valibot';
import type { Pass } from '../records/wallet';
import { clientMadeId, contract, recordId, won } from './contract';

const phone = v.pipe(v.string(), v.maxLength(200));

export const walletCalls = {
  /** Settles orders whose outcome is unknown, and lists the passes that have games. */
  restorePasses: contract('member', v.object({})).answers<{ passes: Pass[] }>(),
  refundPass: contract('member', v.object({ passId: recordId, expectedAmount: won })).answers(),

  /** Takes the whole number, and shows only the passes of the caller's own venue. */
  findPassHolder: contract('staff', v.object({ phone })).answers<{ nickname: string; passes: Pass[] }>(),
  /** In these two, `id` names the receipt, so a repeat changes nothing. */
  sellPassAtCounter: contract(
    'staff',
    v.object({ id: clientMadeId, phone, productId: recordId, expectedPrice: won }),
  ).answers<{ pass: Pass }>(),
  refundPassAtCounter: contract(
    'staff',
    v.object({ id: clientMadeId, passId: recordId, expectedAmount: won }),
  ).answers<{ pass: Pass }>(),
  settlePassRefund: contract('staff', v.object({ receiptId: recordId })).answers(),
};

export type WalletReason =
  | 'product-unavailable'
  | 'amount-changed'
  | 'no-games-left'
  | 'no-member-with-number'
  | 'refund-already-given';
