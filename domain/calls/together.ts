import * as v from 'valibot';
import { REPORT_REASONS, type Person } from '../records/together';
import { contract, instant, recordId } from './contract';

const booking = v.object({ bookingId: recordId });
const seat = v.object({ bookingId: recordId, userId: recordId });
const join = v.object({ joinId: recordId });
const member = v.object({ userId: recordId });
const pushToken = v.pipe(v.string(), v.minLength(16), v.maxLength(1000));

export interface FoundMember extends Person {
  /** Only when the searcher typed these very digits. */
  last4: string | null;
}

export const togetherCalls = {
  searchMembers: contract(
    'member',
    v.object({ bookingId: recordId, text: v.pipe(v.string(), v.maxLength(200)) }),
  ).answers<{ members: FoundMember[] }>(),
  inviteMember: contract('member', seat).answers(),
  withdrawInvitation: contract('member', seat).answers(),
  answerInvitation: contract('member', v.object({ bookingId: recordId, accept: v.boolean() })).answers(),
  leaveBooking: contract('member', booking).answers(),
  removeCompanion: contract('member', seat).answers(),

  openJoin: contract('member', booking).answers<{ joinId: string }>(),
  closeJoin: contract('member', booking).answers(),
  requestJoin: contract('member', join).answers(),
  withdrawJoinRequest: contract('member', join).answers(),
  answerJoinRequest: contract(
    'member',
    v.object({
      joinId: recordId,
      userId: recordId,
      accept: v.boolean(),
      /** The member whose unanswered invitation the host agrees to withdraw, if it holds the last seat. */
      uninviteId: v.nullish(recordId, null),
    }),
  ).answers(),

  reportMessage: contract(
    'member',
    v.object({ messageId: recordId, reason: v.picklist(REPORT_REASONS) }),
  ).answers(),
  blockMember: contract('member', member).answers(),
  unblockMember: contract('member', member).answers(),
  listBlockedMembers: contract('member', v.object({})).answers<{ members: Person[] }>(),

  markNoticesRead: contract('member', v.object({ from: v.optional(instant), through: instant })).answers(),
  registerPushToken: contract('member', v.object({ token: pushToken })).answers(),
  /** Called after signing out, perhaps much later, so knowing the token is the proof. */
  releasePushToken: contract('anyone', v.object({ userId: recordId, token: pushToken })).answers(),
};

export type TogetherReason =
  | 'invalid-search'
  | 'no-seats'
  | 'seat-held'
  | 'seats-closed'
  | 'member-unavailable'
  | 'invitation-gone'
  | 'join-unavailable'
  | 'too-many-requests'
  | 'request-gone'
  | 'too-many-blocked';
