// What every piece of server code is handed.
import type { Provider } from '@domain/records/payment';
import type { Instant } from '@domain/time';
import type { App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import type { PushSender } from './notices/push';
import type { PaymentGateway } from './payments/gateway';
import type { SmsSender } from './sign-in/sms';
import { createTurns, type Turns } from './store/turns';

/** Structured, and never given a phone number or a code. */
type Log = Record<'info' | 'warn' | 'error', (message: string, facts?: object) => void>;

/** What an entry point supplies. A feature whose service is missing is not offered. */
export interface Services {
  clock: { now(): Instant };
  log: Log;
  /** Keys sign-in hashes and booking codes. A function, since secrets can be read only inside a call. */
  codeSecret(): string;
  /** Where the functions and the web app are reached, for payment returns. */
  addresses: { functions(): string; webApp(): string | null };
  sms?: SmsSender;
  push?: PushSender;
  gateways: Partial<Record<Provider, PaymentGateway>>;
}

export interface Server extends Services {
  db: Firestore;
  auth: Auth;
  inTurn: Turns;
}

export const createServer = (app: App, services: Services): Server => ({
  ...services,
  db: getFirestore(app),
  auth: getAuth(app),
  inTurn: createTurns(),
});
