// A running clock that can be moved. Its offset is a file, since the functions run in another process.
import type { Instant } from '@domain/time';
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ports } from '../stack/environment';

const OFFSET_FILE = join(tmpdir(), `park-hanpan-clock-${ports.functions}`);

export const movableClock = {
  now: (): Instant => Date.now() + (existsSync(OFFSET_FILE) ? Number(readFileSync(OFFSET_FILE, 'utf8')) : 0),
  set(now: Instant) {
    writeFileSync(`${OFFSET_FILE}.next`, String(now - Date.now()));
    renameSync(`${OFFSET_FILE}.next`, OFFSET_FILE);
  },
};
