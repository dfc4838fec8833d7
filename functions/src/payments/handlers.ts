import type { paymentCalls } from '@domain/calls/payments';
import type { HandlersOf } from '../calls/handler';

export const paymentHandlers: HandlersOf<typeof paymentCalls> = {};
