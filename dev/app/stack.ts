// The dev app's line to the stand-in server.
import { learnServerTime } from '@/services/clock';
import { firebase } from '@/services/firebase/connection';
import { signInWithCustomToken } from 'firebase/auth';
import { portsShiftedBy } from '../ports';
import type { Delivery, DeliveryFeed } from '../stand-ins/deliveries';

const POLL_EVERY = 500;
const usualPort = portsShiftedBy(0).app;

export const HOST = '127.0.0.1';
// The page's own port tells how far this stack is shifted.
export const ports = portsShiftedBy(Number(globalThis.location?.port || usualPort) - usualPort);

export async function askStandIns<Answer>(path: string, body?: object) {
  const post = {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  };
  const response = await fetch(`http://${HOST}:${ports.standIns}${path}`, body && post);
  return (await response.json()) as Answer;
}

export async function signInAs(userId: string) {
  const { token } = await askStandIns<{ token: string }>(`/logins/${userId}`, {});
  await signInWithCustomToken(firebase().auth, token);
}

const listeners = new Set<(delivery: Delivery) => void>();

export function onDelivery(listener: (delivery: Delivery) => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function startPolling(after?: number) {
  const next = (count?: number) => setTimeout(() => startPolling(count), POLL_EVERY);
  askStandIns<DeliveryFeed>(after === undefined ? '/deliveries' : `/deliveries?after=${after}`).then(
    ({ now, count, deliveries }) => {
      next(count);
      learnServerTime(now);
      for (const delivery of deliveries) listeners.forEach((listener) => listener(delivery));
    },
    () => next(after),
  );
}
