import { useMember } from '@/contexts/SessionContext';
import { mapLoaded } from '@/utils/loadable';
import { invitationsAwaiting, invitationsToBooking } from '@domain/queries/together';
import { useLiveRecords } from '../useLive';
import { useNow } from '../useNow';

/** Invitations that the member can still answer, soonest first. */
export function useInvitationInbox() {
  const { id, blockedIds } = useMember();
  const now = useNow();
  return mapLoaded(useLiveRecords(invitationsAwaiting(id)), (invitations) =>
    invitations
      .filter(({ start, fromUserId }) => now < start && !blockedIds.includes(fromUserId))
      .sort((a, b) => a.start - b.start),
  );
}

/** The host's invitations to one booking, in the order that they were sent. */
export const useSentInvitations = (bookingId: string) =>
  mapLoaded(useLiveRecords(invitationsToBooking(useMember().id, bookingId)), (invitations) =>
    [...invitations].sort((a, b) => a.sentAt - b.sentAt),
  );
