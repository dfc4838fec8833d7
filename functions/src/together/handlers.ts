import type { togetherCalls } from '@domain/calls/together';
import type { HandlersOf } from '../calls/handler';

export const togetherHandlers: HandlersOf<typeof togetherCalls> = {};
