import { newPass } from '@domain/money/passes';
import type { Pass, PassProduct } from '@domain/records/wallet';
import { refuse } from '@domain/refusal';
import { randomInt } from 'node:crypto';
import type { Work } from '../store/Work';

const SHARING_AN_ID = [
  'passes',
  'payments',
  'archivedPayments',
  'passReceipts',
  'archivedPassReceipts',
] as const;

export function productOnSale(product: PassProduct | null, expectedPrice: number) {
  if (!product || product.retired) refuse('product-unavailable');
  return product.price === expectedPrice ? product : refuse('amount-changed');
}

/** A client makes the id of a sale, and must not be able to overwrite another record with it. */
export async function requireFreshPassId(work: Work, id: string) {
  await work.preload(SHARING_AN_ID.map((name) => [name, id]));
  for (const name of SHARING_AN_ID) if (await work.find(name, id)) refuse('not-allowed');
}

export const grantPass = (
  work: Work,
  product: PassProduct,
  sale: Pick<Pass, 'id' | 'userId' | 'paymentId'>,
) => work.put('passes', newPass(product, { ...sale, code: String(randomInt(100_000, 1_000_000)) }, work.now));
