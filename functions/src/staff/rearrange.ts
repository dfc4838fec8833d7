import { extraGameProblem, mayReinstate, move, reinstated, withOneMoreGame } from '@domain/booking/rearrange';
import { refuse } from '@domain/refusal';
import { businessDayAt } from '@domain/venue/hours';
import type { Handler } from '../calls/handler';
import { bayOf, changeOwnBooking, floorAt } from './ownVenue';

export const moveBooking: Handler<'moveBooking'> = (server, { bookingId, bayId, start }, staff) =>
  changeOwnBooking(server, staff, bookingId, async (booking, book) => {
    const moved = move(booking, { bay: bayOf(book, bayId), start }, await floorAt(book, start));
    const day = businessDayAt(book.venue, start);
    return day === booking.day ? moved : { ...moved, ...(await book.issueCode(day)) };
  });

export const addGame: Handler<'addGame'> = (server, { bookingId, games }, staff) =>
  changeOwnBooking(server, staff, bookingId, async (booking, book) => {
    if (games <= booking.games) return booking;
    if (games > booking.games + 1) refuse('invalid-input', { field: 'games' });
    const problem = extraGameProblem(booking, await floorAt(book, booking.start));
    return problem ? refuse(problem) : withOneMoreGame(booking);
  });

export const reinstateBooking: Handler<'reinstateBooking'> = (server, { bookingId, bayId }, staff) =>
  changeOwnBooking(server, staff, bookingId, async (booking, book) => {
    if (booking.status === 'checkedIn') return booking;
    const floor = await floorAt(book, booking.start);
    if (!mayReinstate(booking, floor.venue, floor.now))
      refuse(booking.status === 'noShow' ? 'too-late-to-reinstate' : 'booking-moved-on');
    return reinstated(booking, bayOf(book, bayId), floor) ?? refuse('bay-busy');
  });
