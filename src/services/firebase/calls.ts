import type { CallAnswer, CallInput, CallName } from '@domain/calls';
import type { Reason } from '@domain/calls/reasons';
import { reasonOf, Refusal, type RefusalFacts } from '@domain/refusal';
import { SECOND, type Instant } from '@domain/time';
import { httpsCallable, type FunctionsError } from 'firebase/functions';
import pRetry from 'p-retry';
import { learnServerTime } from '../clock';
import { firebase } from './connection';

const TIMEOUT = 40 * SECOND;

async function callOnce<Name extends CallName>(
  name: Name,
  input: CallInput<Name>,
): Promise<CallAnswer<Name>> {
  const callable = httpsCallable<CallInput<Name>, CallAnswer<Name> & { serverNow: Instant }>(
    firebase().functions,
    name,
    { timeout: TIMEOUT },
  );
  try {
    const { data } = await callable(input);
    learnServerTime(data.serverNow);
    return data;
  } catch (error) {
    // Every answer of ours has a reason, so an error without one never reached us.
    const { reason = 'unreachable', ...facts } = ((error as FunctionsError).details ?? {}) as RefusalFacts;
    throw new Refusal(reason as Reason, facts);
  }
}

/** Calls a Cloud Function, again while it answers `busy`. Rejects only with a `Refusal`. */
export const call = <Name extends CallName>(name: Name, input: CallInput<Name>) =>
  pRetry(() => callOnce(name, input), {
    retries: 3,
    minTimeout: 300,
    randomize: true,
    shouldRetry: (error) => reasonOf(error) === 'busy',
  });
