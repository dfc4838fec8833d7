import { createHash } from 'node:crypto';

/** The same record id for the same facts, which is what makes a command safe to repeat. */
export const stableId = (...facts: (string | number)[]) =>
  createHash('sha256').update(JSON.stringify(facts)).digest('hex').slice(0, 20);
