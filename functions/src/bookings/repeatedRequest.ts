import { refuse } from '@domain/refusal';
import { createHash } from 'node:crypto';
import type { VenueBook } from '../schedules/VenueBook';
import { currentBooking } from './changeBooking';

/** The booking that this very request already made, if any. Any other use of its id is refused. */
export async function repeatedRequest(book: VenueBook, callerId: string, request: { id: string }) {
  const requestDigest = createHash('sha256')
    .update(JSON.stringify([callerId, request]))
    .digest('base64url');
  const stored = await book.work.find('bookings', request.id);
  if (stored && stored.requestDigest !== requestDigest) refuse('id-reused');
  return { requestDigest, existing: stored && (await currentBooking(book, stored.id)) };
}
