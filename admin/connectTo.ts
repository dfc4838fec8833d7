import { SECOND } from '@domain/time';
import { createServer } from '@functions/server';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { setTimeout } from 'node:timers/promises';
import { complain } from './Complaint';
import type { Target } from './target';

const PATIENCE = 20 * SECOND;

function onlyInFunctions(): never {
  throw new Error("The operator's commands hold none of the functions' secrets or addresses.");
}

export async function connectTo({ projectId, emulated, name }: Target) {
  // Google's libraries otherwise look for a cloud metadata server, even when they talk to an emulator.
  if (emulated) process.env.METADATA_SERVER_DETECTION = 'none';
  const app = initializeApp({ projectId });
  const { readTime } = await Promise.race([
    getFirestore(app).doc('venues/any').get(),
    setTimeout(PATIENCE).then(() => complain(`No answer from ${name}. Nothing was changed.`)),
  ]);
  // Devices fetch venues by `updatedAt`, so the time is Firestore's and not this computer's.
  const offset = readTime.toMillis() - Date.now();
  return createServer(app, {
    clock: { now: () => Date.now() + offset },
    log: console,
    codeSecret: onlyInFunctions,
    addresses: { functions: onlyInFunctions, webApp: onlyInFunctions },
    gateways: {},
  });
}
