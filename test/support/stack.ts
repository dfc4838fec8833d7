// The running dev stack, as browser tests and benchmarks see it.
import { calendarOf, dayOf, instantOf, shiftDay } from '@domain/time';
import { sweep } from '@functions/sweep/sweep';
import { DEV_PROJECT } from '../../dev/ports';
import { stageOn } from '../../dev/sample/stage';
import { HOST, ports, urls } from '../../dev/stack/environment';
import { movableClock } from '../../dev/stand-ins/clock';

// Always the same weekday, and ahead of the real time that security rules go by.
const realToday = dayOf(Date.now());
/** A Thursday. Every test starts on it at 08:00 in Korea, with the clock running. */
export const TODAY = shiftDay(realToday, 11 - calendarOf(realToday).weekday);
export const TOMORROW = shiftDay(TODAY, 1);
export const at = (time, day = TODAY) => instantOf(day, time);

async function post(url, body, headers = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}

/** Empties Firestore, resets the clock, and gives a stage on the stack. */
export async function resetStack(server) {
  await fetch(
    `http://${HOST}:${ports.firestore}/emulator/v1/projects/${DEV_PROJECT}/databases/(default)/documents`,
    { method: 'DELETE' },
  );
  movableClock.set(at('08:00'));
  return {
    ...stageOn(server),
    setTime: movableClock.set,
    async sweepAt(instant) {
      movableClock.set(instant);
      await sweep(server, instant);
    },
    async deliveries() {
      return (await (await fetch(`${urls.standIns}/deliveries?after=0`)).json()).deliveries;
    },
    /** Calls functions over HTTP as `member`, the way that the app does. */
    async overHttp(member) {
      const signIn = `http://${HOST}:${ports.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=any`;
      const { idToken } = await post(signIn, {
        token: await server.auth.createCustomToken(member.id),
        returnSecureToken: true,
      });
      return async (name, data) => {
        const { result, error } = await post(
          `${urls.functions}/${name}`,
          { data },
          { authorization: `Bearer ${idToken}` },
        );
        if (error) throw Object.assign(new Error(`${name}: ${error.message}`), error.details);
        return result;
      };
    },
  };
}
