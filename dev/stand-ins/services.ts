// The services that dev and tests hand to the server.
import { createServer, type Services } from '@functions/server';
import { initializeApp } from 'firebase-admin/app';
import { randomUUID } from 'node:crypto';
import { DEV_PROJECT } from '../ports';
import { stayOnLoopback, urls } from '../stack/environment';
import { movableClock } from './clock';
import type { Delivery } from './deliveries';
import { standInGateways } from './payments/gateways';

async function deliver(delivery: Delivery) {
  await fetch(`${urls.standIns}/deliveries`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(delivery),
  });
}

export const standInServices: Services = {
  clock: movableClock,
  log: console,
  codeSecret: () => 'stand-in-code-secret',
  addresses: { functions: () => urls.functions, webApp: () => urls.app },
  sms: { send: (phone, text) => deliver({ kind: 'sms', phone, text }) },
  push: { send: (tokens, notice) => deliver({ kind: 'push', tokens, notice }) },
  gateways: standInGateways(urls.standIns),
};

/** The server's code in this process, against the emulators. */
export function createDevServer(overrides: Partial<Services> = {}, projectId = DEV_PROJECT) {
  stayOnLoopback();
  return createServer(initializeApp({ projectId }, randomUUID()), { ...standInServices, ...overrides });
}
