import type { accountCalls } from '@domain/calls/account';
import type { HandlersOf } from '../calls/handler';

export const accountHandlers: HandlersOf<typeof accountCalls> = {};
