import { clockTimeOf, dayOf, type Instant } from '@domain/time';
import type { Server } from '@functions/server';
import { inspect } from 'node:util';

/** What every command is handed. Results go to `out.log`; the target, progress and problems to `out.error`. */
export interface Terminal {
  out: Pick<Console, 'log' | 'error' | 'table'>;
  connect(): Promise<Server>;
}

export function printTable(out: Terminal['out'], lines: [string, object][], whenEmpty: string) {
  if (lines.length > 0) out.table(Object.fromEntries(lines));
  else out.log(whenEmpty);
}

export const counted = (count: number, noun: string) =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

/** Escapes control characters, so that other people's text cannot steer the terminal. */
export const quoted = (text: string) => inspect(text, { breakLength: Infinity });

export const koreanTimeOf = (at: Instant) => `${dayOf(at)} ${clockTimeOf(at)}`;

export const inWon = (amount: number) => `${amount.toLocaleString('en')} won`;
