import type { Notice } from '@domain/records/notice';
import { CommonActions } from '@react-navigation/native';

type Routes = ReactNavigation.RootParamList;

const to = <Name extends keyof Routes>(name: Name, params?: Routes[Name]) =>
  CommonActions.navigate(name, params);

/** Leads to the screen where the member can act on a notice. */
export function actionOpening({ kind, bookingId, joinId }: Notice) {
  if (joinId && kind === 'joinRequested') return to('JoinDetail', { joinId });
  if (joinId && kind === 'joinAccepted') return to('JoinChat', { joinId });
  if (kind === 'joinDeclined' || kind === 'joinClosed') return to('JoinBoard');
  if (!bookingId) return to(kind === 'refunded' ? 'Wallet' : 'MyBookings');
  const aboutSeats =
    kind === 'invitationAccepted' || kind === 'invitationDeclined' || kind === 'companionLeft';
  return to(aboutSeats ? 'Invite' : 'BookingDetail', { bookingId });
}
