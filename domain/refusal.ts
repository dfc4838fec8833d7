import type { Reason } from './calls/reasons';

/** Figures that a message needs, such as `triesLeft` or `total`. */
export type RefusalFacts = Record<string, string | number>;

/** A request that the rules turn down. Crosses a call as `details: { reason, ...facts }`. */
export class Refusal extends Error {
  constructor(
    readonly reason: Reason,
    readonly facts: RefusalFacts = {},
  ) {
    super(reason);
    this.name = 'Refusal';
  }
}

export function refuse(reason: Reason, facts?: RefusalFacts): never {
  throw new Refusal(reason, facts);
}

export const reasonOf = (error: unknown): Reason => (error instanceof Refusal ? error.reason : 'unexpected');
