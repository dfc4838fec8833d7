import { bookingsSeating } from '@domain/queries/together';
import pMap from 'p-map';
import { changeBooking } from '../bookings/changeBooking';
import type { Server } from '../server';
import { readPages } from '../store/reads';

const AT_ONCE = 5;

/** Changes every booking, past ones too, in which the member is the host or a companion. */
export async function changeBookingsOf(
  server: Server,
  userId: string,
  change: Parameters<typeof changeBooking>[2],
) {
  for await (const page of readPages(server, bookingsSeating(userId)))
    await pMap(page, ({ id }) => changeBooking(server, id, change), { concurrency: AT_ONCE });
}
