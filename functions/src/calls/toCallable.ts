import type { CallName } from '@domain/calls';
import type { Reason } from '@domain/calls/reasons';
import { Refusal } from '@domain/refusal';
import {
  HttpsError,
  onCall,
  type CallableOptions,
  type FunctionsErrorCode,
  type Request,
} from 'firebase-functions/https';
import type { Server } from '../server';
import { answerCall } from './answerCall';

const CODES: Partial<Record<Reason, FunctionsErrorCode>> = {
  'invalid-input': 'invalid-argument',
  'invalid-phone': 'invalid-argument',
  'signed-out': 'unauthenticated',
  'not-allowed': 'permission-denied',
  'not-staff': 'permission-denied',
  'not-found': 'not-found',
  'rate-limited': 'resource-exhausted',
  'slot-taken': 'already-exists',
  busy: 'aborted',
};

// Google's front end appends the true address; entries before it are the caller's own claim.
const addressOf = (request: Request) => request.ips.at(-1) ?? request.ip ?? '';

export const toCallable = (server: Server, name: CallName, options: CallableOptions) =>
  onCall(options, async ({ auth, data, rawRequest }) => {
    try {
      return await answerCall(server, name, { uid: auth?.uid, address: addressOf(rawRequest), data });
    } catch (error) {
      if (error instanceof Refusal) {
        const { reason, facts } = error;
        throw new HttpsError(CODES[reason] ?? 'failed-precondition', reason, { ...facts, reason });
      }
      server.log.error('A call failed', { call: name, error: error instanceof Error ? error.stack : error });
      throw new HttpsError('internal', 'unexpected', { reason: 'unexpected' });
    }
  });
