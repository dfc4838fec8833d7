import { dueInvitations, dueJoins } from '@domain/queries/together';
import { changeBooking } from '../bookings/changeBooking';
import type { Server } from '../server';
import { dueJob } from '../sweep/dueJob';

// Storing a booking that has started expires its invitations and closes its join.
const storeAgain = (server: Server, { bookingId }: { bookingId: string }) =>
  changeBooking(server, bookingId, (booking) => ({ ...booking }));

export const togetherJobs = [dueJob(dueJoins, storeAgain), dueJob(dueInvitations, storeAgain)];
