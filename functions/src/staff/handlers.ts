import type { staffCalls } from '@domain/calls/staff';
import type { HandlersOf } from '../calls/handler';

export const staffHandlers: HandlersOf<typeof staffCalls> = {};
