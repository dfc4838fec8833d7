import type { Provider } from '@domain/records/payment';
import type { Pass, PassProduct } from '@domain/records/wallet';

export interface PassOrder {
  /** Made by the app and kept through retries, so that they buy one pass. The pass gets the same id. */
  id: string;
  product: PassProduct;
  provider: Provider;
}

/** `pending` means that the provider has yet to say; the server then grants the pass or returns the money. */
export type PurchaseOutcome = 'succeeded' | 'failed' | 'cancelled' | 'pending';

/** How passes are bought in the app. Without one, they are sold only at the counter. */
export interface Billing {
  listProducts(venueId: string): Promise<PassProduct[]>;
  /** Places one `orderPass` order and sees it through. Only the server grants the pass. */
  purchase(order: PassOrder): Promise<PurchaseOutcome>;
  /** Settles pending purchases, and lists the passes that have games left. It never refills one. */
  restore(): Promise<Pass[]>;
}
