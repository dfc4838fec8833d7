// The HTTP side of the stand-ins, and of the dev panel.
import type { Return } from '@functions/payments/gateway';
import type { Server } from '@functions/server';
import { readRecord } from '@functions/store/reads';
import { sweep } from '@functions/sweep/sweep';
import cors from 'cors';
import express from 'express';
import { drawVenuePhoto } from '../sample/photos';
import { ports } from '../stack/environment';
import { listen } from '../stack/listen';
import { movableClock } from './clock';
import type { Delivery, DeliveryFeed } from './deliveries';
import { answerCheckout } from './payments/answerCheckout';
import { cardServer } from './payments/cardServer';
import { kakaoPayServer } from './payments/kakaoPayServer';
import { createTill } from './payments/till';

export function serveStandIns(server: Server) {
  const deliveries: Delivery[] = [];
  const app = express().use(cors({ origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/ }), express.json());

  app.post('/deliveries', (request, response) => {
    deliveries.push(request.body as Delivery);
    response.end();
  });
  app.get('/deliveries', (request, response) => {
    const count = deliveries.length;
    const after = Number(request.query.after ?? count);
    response.json({
      now: movableClock.now(),
      count,
      deliveries: deliveries.slice(after),
    } satisfies DeliveryFeed);
  });
  app.post('/clock', async (request, response) => {
    movableClock.set((request.body as { now: number }).now);
    await sweep(server, movableClock.now());
    response.json({ now: movableClock.now() });
  });
  app.post('/logins/:userId', async (request, response) => {
    response.json({ token: await server.auth.createCustomToken(request.params.userId) });
  });
  app.get('/photos/:venue/:scene.svg', ({ params }, response) => {
    response.type('svg').send(drawVenuePhoto(Number(params.venue), Number(params.scene)));
  });

  app.use('/kakaopay', kakaoPayServer(createTill(movableClock)));
  app.use('/card', cardServer(createTill(movableClock)));
  // Plays the player's browser for the dev Billing.
  app.post('/payments/:id/answer', async (request, response) => {
    const payment = await readRecord(server, 'payments', request.params.id);
    if (!payment) return void response.sendStatus(404);
    const { how } = request.body as { how: Return };
    await fetch(await answerCheckout(payment.checkoutUrl, how), { redirect: 'manual' });
    response.json({});
  });

  return listen(app, ports.standIns);
}
