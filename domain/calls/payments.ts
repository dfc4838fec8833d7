export const paymentCalls = {};

export type PaymentReason = never;
