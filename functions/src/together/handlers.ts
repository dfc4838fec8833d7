import type { togetherCalls } from '@domain/calls/together';
import type { HandlersOf } from '../calls/handler';
import { markNoticesRead } from '../notices/markNoticesRead';
import { registerPushToken, releasePushToken } from '../notices/pushTokens';
import { blockMember, listBlockedMembers, unblockMember } from './blocks';
import { leaveBooking, removeCompanion } from './companions';
import { answerInvitation, inviteMember, withdrawInvitation } from './invitations';
import { answerJoinRequest, requestJoin, withdrawJoinRequest } from './joinRequests';
import { closeJoin, openJoin } from './joins';
import { reportMessage } from './reportMessage';
import { searchMembers } from './searchMembers';

export const togetherHandlers: HandlersOf<typeof togetherCalls> = {
  searchMembers,
  inviteMember,
  withdrawInvitation,
  answerInvitation,
  leaveBooking,
  removeCompanion,
  openJoin,
  closeJoin,
  requestJoin,
  withdrawJoinRequest,
  answerJoinRequest,
  reportMessage,
  blockMember,
  unblockMember,
  listBlockedMembers,
  markNoticesRead,
  registerPushToken,
  releasePushToken,
};
