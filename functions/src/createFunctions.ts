// Builds every Cloud Function from the services that an entry point hands in.
import { contracts, FUNCTIONS_REGION, type CallName } from '@domain/calls';
import { initializeApp } from 'firebase-admin/app';
import { onRequest } from 'firebase-functions/https';
import type { GlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';
import { toCallable } from './calls/toCallable';
import { answerReturn } from './payments/answerReturn';
import { createServer, type Services } from './server';
import { sweep } from './sweep/sweep';

export function createFunctions(
  services: Services,
  deployment: Pick<GlobalOptions, 'secrets' | 'maxInstances'> = {},
) {
  const server = createServer(initializeApp(), services);
  const options = { region: FUNCTIONS_REGION, ...deployment };
  const names = Object.keys(contracts) as CallName[];
  return {
    ...Object.fromEntries(names.map((name) => [name, toCallable(server, name, options)])),
    paymentReturn: onRequest(options, (request, response) => answerReturn(server, request, response)),
    sweep: onSchedule({ ...options, schedule: 'every 1 minutes', timeoutSeconds: 300 }, () =>
      sweep(server, server.clock.now()),
    ),
  };
}
