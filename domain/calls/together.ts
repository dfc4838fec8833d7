export const togetherCalls = {};

export type TogetherReason = never;
