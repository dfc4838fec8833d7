import type * as ko from '../ko/notice';
import type { Translation } from '../translation';

export const notice: Translation<typeof ko.notice> = {
  title: 'Alerts',
  fresh: 'New',
  unread: '{{shown}} unread',
  empty: 'No alerts yet',
  emptyDetail: 'News of your bookings, invitations and joins is kept here.',
  freeCancel: 'Whoever booked can cancel for free until {{time}}.',
  kinds: {
    confirmed: 'Your booking is confirmed',
    changedByVenue: 'The venue changed your booking',
    cancelledByVenue: 'The venue cancelled your booking',
    cancelledByHost: 'A booking that you were in is cancelled',
    refunded: '{{amount}} was refunded',
    dayBefore: 'One day until your booking',
    threeHoursBefore: 'Three hours until your booking',
    invited: '{{nickname}} invited you',
    invitationAccepted: '{{nickname}} accepted your invitation',
    invitationDeclined: '{{nickname}} cannot come this time',
    invitationWithdrawn: '{{nickname}} withdrew an invitation',
    joinRequested: '{{nickname}} asked to join',
    joinAccepted: '{{nickname}} accepted your request',
    joinDeclined: 'Your request to join was declined',
    joinClosed: 'A join that you asked for has closed',
    companionLeft: '{{nickname}} left your booking',
    removedByHost: '{{nickname}} removed you from a booking',
  },
};
