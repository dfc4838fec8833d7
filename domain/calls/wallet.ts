export const walletCalls = {};

export type WalletReason = never;
