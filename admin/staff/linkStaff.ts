import { staffLink } from '@domain/member/newMember';
import { accountOfPhone } from '@functions/members/accountOfPhone';
import type { Server } from '@functions/server';
import { transact } from '@functions/store/transact';
import { complain } from '../Complaint';

/** Links a number to a venue, or to none. Until its owner signs up, the link waits on the number's account. */
export const linkStaff = (server: Server, phone: string, venueId: string | null) =>
  transact(server, async (work) => {
    const account = venueId ? await accountOfPhone(work, phone) : await work.find('phoneAccounts', phone);
    if (!account) return { member: null, formerVenue: null };
    const member = await work.find('users', account.userId);
    if (venueId && member?.deletingSince)
      complain('That account is being deleted. Try again in a few minutes.');
    const formerVenueId = member ? member.staffVenueId : account.grantedVenueId;
    work.put('phoneAccounts', { ...account, grantedVenueId: venueId });
    if (member) work.put('users', { ...member, ...staffLink(venueId) });
    return { member, formerVenue: formerVenueId ? await work.find('venues', formerVenueId) : null };
  });
