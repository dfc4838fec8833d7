import type { Device } from '@domain/records/payment';

/** How the player can come back from the provider's page. */
export const RETURNS = ['approved', 'declined', 'left'] as const;
export type Return = (typeof RETURNS)[number];

export interface Order {
  id: string;
  userId: string;
  amount: number;
}

export interface Checkout extends Order {
  title: string;
  device: Device;
  returnUrls: Record<Return, string>;
}

export interface RefundRequest {
  amount: number;
  /** What the provider should still hold. One that checks it cannot refund twice. */
  balance: number;
  /** The same for every try at the same refund. */
  requestId: string;
}

/** An order's money as the provider has it. */
export interface Paid {
  state: 'paid';
  charged: number;
  refunded: number;
}
/** `cause` is the provider's error or status, for logging only. */
export type Outcome = Paid | { state: 'declined'; cause?: string } | { state: 'unknown'; cause?: string };
export type Standing = Outcome | { state: 'open' };

/** Only `start` rejects. The others answer `unknown` whenever the provider may or may not have acted. */
export interface PaymentGateway {
  /** Opens an order, which moves no money, and gives the provider's page for it. */
  start(checkout: Checkout): Promise<{ reference: string; url: string }>;
  /** Takes the money. `returned` holds what the provider sent to the return address. */
  confirm(reference: string, order: Order, returned: Record<string, unknown>): Promise<Outcome>;
  cancel(reference: string, refund: RefundRequest): Promise<Outcome>;
  lookUp(reference: string): Promise<Standing>;
}
