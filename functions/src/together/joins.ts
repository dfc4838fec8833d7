// Putting a booking on the board, and taking it off.
import { refuse } from '@domain/refusal';
import { openSeatsOf } from '@domain/together/seats';
import { randomUUID } from 'node:crypto';
import type { Handler } from '../calls/handler';
import { changeAsHost } from './guards';
import { alignJoin } from './storeJoin';

export const openJoin: Handler<'openJoin'> = async (server, { bookingId }, host) => {
  const fresh = { id: randomUUID(), nicknames: {}, waitingIds: [] };
  const { joinId } = await changeAsHost(server, bookingId, host, async (booking, work) => {
    if (!booking.joinId && openSeatsOf(booking) <= 0) refuse('no-seats');
    const history = booking.joinId ? await work.require('joins', booking.joinId) : fresh;
    await alignJoin(work, booking, { ...history, listed: true });
    return booking.joinId ? booking : { ...booking, joinId: history.id };
  });
  return { joinId: joinId ?? fresh.id };
};

export const closeJoin: Handler<'closeJoin'> = async (server, { bookingId }, host) => {
  await changeAsHost(server, bookingId, host, async (booking, work) => {
    const join = await work.require('joins', booking.joinId ?? refuse('not-found'));
    await alignJoin(work, booking, { ...join, listed: false });
    return booking;
  });
  return {};
};
