import type { Provider } from '@domain/records/payment';
import type { Pass, PassProduct } from '@domain/records/wallet';

/** How passes are bought. Without one, the app does not offer them. */
export interface Billing {
  listProducts(venueId: string): Promise<PassProduct[]>;
  purchase(product: PassProduct, provider: Provider): Promise<'succeeded' | 'failed' | 'cancelled'>;
  restore(): Promise<Pass[]>;
}
