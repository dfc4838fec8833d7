import type { Instant } from '@domain/time';
import { accountJobs } from '../accounts/jobs';
import { bookingJobs } from '../bookings/jobs';
import { paymentJobs } from '../payments/jobs';
import type { Server } from '../server';
import { togetherJobs } from '../together/jobs';
import { walletJobs } from '../wallet/jobs';

const JOBS = [...bookingJobs, ...paymentJobs, ...togetherJobs, ...walletJobs, ...accountJobs];

/** All timed work. Reads only what is due at `now`, and is safe to run twice at once. */
export async function sweep(server: Server, now: Instant) {
  const neverBeforeNow = { ...server, clock: { now: () => Math.max(now, server.clock.now()) } };
  for (const job of JOBS) {
    await job(neverBeforeNow, now).catch((error: unknown) =>
      server.log.error('A sweep job failed', { error: String(error) }),
    );
  }
}
