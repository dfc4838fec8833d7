import type { Express } from 'express';
import { once } from 'node:events';
import { HOST } from './environment';

/** Serves on loopback, and resolves to a function that stops serving. */
export async function listen(app: Express, port: number) {
  const http = app.listen(port, HOST);
  await once(http, 'listening');
  return async () => {
    http.close();
    http.closeAllConnections();
    await once(http, 'close');
  };
}
