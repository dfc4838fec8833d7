import { keyedHash } from '../keyedHash';
import type { Services } from '../server';

const HALF = 1000;
const ROUNDS = 4;

/**
 * Shuffles a day's serial numbers into six-digit codes with a keyed Feistel network. Codes cannot collide
 * or be predicted, and the schedule, which all members read, need not list them.
 */
export function bookingCodeOf(server: Pick<Services, 'codeSecret'>, scheduleId: string, serial: number) {
  let [left, right] = [Math.floor(serial / HALF), serial % HALF];
  for (let round = 0; round < ROUNDS; round += 1) {
    const noise = parseInt(keyedHash(server, 'booking code', scheduleId, round, right).slice(0, 8), 16);
    [left, right] = [right, (left + noise) % HALF];
  }
  return String(left * HALF + right).padStart(6, '0');
}
