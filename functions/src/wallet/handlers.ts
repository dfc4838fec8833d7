import type { walletCalls } from '@domain/calls/wallet';
import type { HandlersOf } from '../calls/handler';

export const walletHandlers: HandlersOf<typeof walletCalls> = {};
