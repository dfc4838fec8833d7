// Where a provider sends the player back. Each address is signed, so that nobody can make one up.
import { timingSafeEqual } from 'node:crypto';
import { keyedHash } from '../keyedHash';
import type { Server } from '../server';
import { RETURNS, type Return } from './gateway';

// KakaoPay takes addresses of up to 255 characters.
const SIGNATURE_LENGTH = 32;

const signatureOf = (server: Server, paymentId: string, how: Return) =>
  keyedHash(server, 'payment-return', paymentId, how).slice(0, SIGNATURE_LENGTH);

export function returnUrlsOf(server: Server, paymentId: string): Record<Return, string> {
  const url = (how: Return) =>
    `${server.addresses.functions()}/paymentReturn/${paymentId}/${how}/${signatureOf(server, paymentId, how)}`;
  return { approved: url('approved'), declined: url('declined'), left: url('left') };
}

/** Null unless `path` ends as one of our own addresses does. */
export function readReturnPath(server: Server, path: string) {
  const [paymentId = '', claimed, signature = ''] = path.split('/').slice(-3);
  const how = RETURNS.find((known) => known === claimed);
  const given = Buffer.from(signature);
  if (!how || given.length !== SIGNATURE_LENGTH) return null;
  return timingSafeEqual(given, Buffer.from(signatureOf(server, paymentId, how))) ? { paymentId, how } : null;
}
