export interface PaymentGateway {
  /** Opens an order and gives the provider's page for it. */
  start(order: { id: string; amount: number }): Promise<{ url: string }>;
}
