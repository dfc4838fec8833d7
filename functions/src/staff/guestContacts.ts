// A guest has no account, so staff update the contact record and the sweep deletes it.
import { selectGuestContactsBefore } from '@domain/queries/staff';
import { refuse } from '@domain/refusal';
import { dayOf, shiftDay } from '@domain/time';
import type { Handler } from '../calls/handler';
import { transact } from '../store/transact';
import { dueJob } from '../sweep/dueJob';
import { ownVenueId } from './ownVenue';

const RETENTION_DAYS = 90;

export const updateGuestContact: Handler<'updateGuestContact'> = (
  server,
  { bookingId, name, phone },
  staff,
) =>
  transact(server, async (work) => {
    const { id, venueId, day, source } = await work.require('bookings', bookingId);
    if (source === 'app') refuse('not-allowed');
    work.put('bookingContacts', { id, venueId: ownVenueId(staff, venueId), day, userId: null, name, phone });
    return {};
  });

export const deleteExpiredGuestContacts = dueJob(
  (now) => selectGuestContactsBefore(shiftDay(dayOf(now), -RETENTION_DAYS)),
  (server, { id }) => transact(server, async (work) => work.remove('bookingContacts', id)),
);
