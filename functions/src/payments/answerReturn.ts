// The HTTPS side of a return. It needs no sign-in and no running app, and it links back to the app.
import type { Payment } from '@domain/records/payment';
import type { Request, Response } from 'express';
import type { Server } from '../server';
import { readRecord } from '../store/reads';
import { acceptReturn } from './acceptReturn';
import { readReturnPath } from './returnAddress';
import { returnPage } from './returnPage';

const APP_SCHEME = 'park-hanpan://';

const screenOf = ({ bookingId }: Payment) => (bookingId ? `bookings/${bookingId}/result` : 'wallet');

export async function answerReturn(server: Server, request: Request, response: Response) {
  response.set({ 'cache-control': 'no-store', 'referrer-policy': 'no-referrer' });
  const address = readReturnPath(server, request.path);
  const payment = address && (await readRecord(server, 'payments', address.paymentId));
  if (!address || !payment) {
    response.status(404).send(returnPage('unknown', APP_SCHEME));
    return;
  }
  // Some card gateways return with a form.
  const form: unknown = request.is('urlencoded') ? request.body : null;
  await acceptReturn(server, payment, address.how, Object.assign({}, request.query, form)).catch(
    // The sweep settles it, and the app shows how.
    (error: unknown) => server.log.error('A payment return failed', { id: payment.id, error: String(error) }),
  );
  const webApp = payment.device === 'app' ? null : server.addresses.webApp();
  if (webApp) response.redirect(303, new URL(`/${screenOf(payment)}`, webApp).href);
  else response.send(returnPage('received', APP_SCHEME + screenOf(payment)));
}
