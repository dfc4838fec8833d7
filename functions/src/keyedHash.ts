import { createHmac } from 'node:crypto';
import type { Services } from './server';

/** Hex HMAC under the server's secret. `purpose` keeps one use's hashes apart from another's. */
export const keyedHash = (
  server: Pick<Services, 'codeSecret'>,
  purpose: string,
  ...parts: (string | number)[]
) =>
  createHmac('sha256', server.codeSecret())
    .update(JSON.stringify([purpose, ...parts]))
    .digest('hex');
