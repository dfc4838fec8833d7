// A world with the stand-in providers and the return function on a loopback port, and faults on demand.
import { answerReturn } from '@functions/payments/answerReturn';
import express from 'express';
import { once } from 'node:events';
import { HOST } from '../../dev/stack/environment';
import { answerCheckout } from '../../dev/stand-ins/payments/answerCheckout';
import { cardServer } from '../../dev/stand-ins/payments/cardServer';
import { standInGateways } from '../../dev/stand-ins/payments/gateways';
import { kakaoPayServer } from '../../dev/stand-ins/payments/kakaoPayServer';
import { createTill } from '../../dev/stand-ins/payments/till';
import { createWorld } from './world';

export const WEB_APP = 'http://localhost:1';
const KAKAOPAY_STEPS = { ready: 'start', approve: 'confirm', order: 'lookUp' };

export const FAULTS = {
  /** The request never arrives. */
  dropped: (request) => request.socket.destroy(),
  /** The provider acts, and its answer never arrives. */
  answerLost: (request, response, next) => {
    response.json = () => request.socket.destroy();
    next();
  },
  maintenance: (_request, response) => response.status(503).json({ error_code: -503, error_message: '' }),
};

const listening = [];
afterAll(() => listening.forEach((http) => http.close().closeAllConnections()));

export async function createPayingWorld() {
  const app = express();
  const http = app.listen(0, HOST);
  listening.push(http);
  await once(http, 'listening');
  const origin = `http://${HOST}:${http.address().port}`;
  const world = createWorld({
    gateways: standInGateways(origin),
    addresses: { functions: () => origin, webApp: () => WEB_APP },
  });
  const till = createTill(world);
  const faults = { start: [], confirm: [], cancel: [], lookUp: [] };
  const steps = [];

  app.use((request, response, next) => {
    const name = request.path.split('/').at(-1);
    const step = KAKAOPAY_STEPS[name] ?? name;
    if (step in faults) steps.push(step);
    const fault = faults[step]?.shift();
    return fault ? fault(request, response, next) : next();
  });
  app.use('/kakaopay', kakaoPayServer(till));
  app.use('/card', cardServer(till));
  app.use('/paymentReturn', express.urlencoded(), (request, response) =>
    answerReturn(world.server, request, response),
  );

  const visit = (url, init = {}) => fetch(url, { redirect: 'manual', ...init });
  /** Answers the provider's page and follows it back. */
  const finish = async (payment, how = 'approved') => visit(await answerCheckout(payment.checkoutUrl, how));
  const startPayment = async ({ id, userId }, provider, device = 'mobileWeb') =>
    (await world.call({ id: userId }, 'startPayment', { bookingId: id, provider, device })).payment;
  return {
    ...world,
    origin,
    till,
    /** Middleware for the next requests of each step. */
    faults,
    /** The steps that providers have been asked for. */
    steps,
    visit,
    finish,
    startPayment,
    async pay(booking, provider, how = 'approved') {
      const payment = await startPayment(booking, provider);
      await finish(payment, how);
      return world.get('payments', payment.id);
    },
    /** What the providers have taken and not given back. */
    moneyHeld: () =>
      [...till.orders.values()].reduce((sum, order) => sum + order.charged - order.refunded, 0),
  };
}
