// The operator's commands ask these; no client may.
import { select } from '../query';

export const everyVenue = () => select('venues', { orderBy: [['name', 'asc']] });

export const everySheetEntry = () => select('venueSheetEntries', {});

export const everyMember = () => select('users', {});

export const staffGrantsAt = (venueId: string) =>
  select('phoneAccounts', { where: [['grantedVenueId', '==', venueId]] });

/** Retired ones too. */
export const everyPassProductAt = (venueId: string) =>
  select('passProducts', { where: [['venueId', '==', venueId]] });

export const everyCounterRefundDue = () => select('bookings', { where: [['counterRefundDue', '==', true]] });

export const everyPassRefundDue = () => select('passReceipts', { where: [['settledAt', '==', null]] });
