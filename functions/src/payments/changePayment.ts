import type { Payment } from '@domain/records/payment';
import type { VenueBook } from '../schedules/VenueBook';
import { withVenueBook } from '../schedules/withVenueBook';
import type { Server } from '../server';
import { storePayment } from './storePayment';

/**
 * Stores what `change` makes of a payment, in a transaction that can also change its booking.
 * Resolves to null if `change` returns null, or if the payment has been archived meanwhile.
 */
export const changePayment = (
  server: Server,
  { id, venueId }: Pick<Payment, 'id' | 'venueId'>,
  change: (payment: Payment, book: VenueBook) => Payment | null | Promise<Payment | null>,
) =>
  withVenueBook(
    server,
    venueId,
    async (book) => {
      const payment = await book.work.find('payments', id);
      const changed = payment && (await change(payment, book));
      return changed && changed !== payment ? storePayment(book.work, changed) : changed;
    },
    [['payments', id]],
  );
