// The real server code in this process, against an empty project of its own on the emulators.
import { instantOf } from '@domain/time';
import { sweep } from '@functions/sweep/sweep';
import { randomUUID } from 'node:crypto';
import { stageOn } from '../../dev/sample/stage';
import { createDevServer } from '../../dev/stand-ins/services';

/** A Friday. Every world starts on it at 08:00 in Korea, with the clock stopped. */
export const TODAY = '2027-01-08';
export const at = (time, day = TODAY) => instantOf(day, time);

const servers = [];
afterAll(() => Promise.all(servers.map((server) => server.db.terminate())));

export function createWorld(services = {}) {
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  let now = at('08:00');
  const [texts, pushes, logs] = [[], [], []];
  const record = (level) => (message, facts) => logs.push({ level, message, ...facts });

  /** Another server instance on the same data, with queues of its own. */
  const instance = () => {
    const server = createDevServer(
      {
        clock: { now: () => now },
        log: { info: record('info'), warn: record('warn'), error: record('error') },
        sms: { send: async (phone, text) => void texts.push({ phone, text }) },
        push: { send: async (tokens, notice) => void pushes.push({ tokens, notice }) },
        gateways: {},
        ...services,
      },
      projectId,
    );
    servers.push(server);
    return stageOn(server);
  };

  const stage = instance();
  const setTime = (instant) => void (now = instant);
  const sweepAt = (instant) => {
    setTime(instant);
    return sweep(stage.server, instant);
  };
  return { ...stage, projectId, instance, texts, pushes, logs, setTime, sweepAt };
}

/** How many attempts succeeded (`ok`), and how many failed for each reason. */
export async function tally(attempts) {
  const counts = {};
  for (const outcome of await Promise.allSettled(attempts)) {
    const key = outcome.status === 'fulfilled' ? 'ok' : (outcome.reason.reason ?? String(outcome.reason));
    counts[key] = (counts[key] ?? 0) + 1;
  }
  return counts;
}

export const expectRefusal = (attempt, reason, facts = {}) =>
  expect(attempt).rejects.toMatchObject({ reason, facts });

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
