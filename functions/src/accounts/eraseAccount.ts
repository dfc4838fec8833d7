import { withoutIdentity } from '@domain/account/withoutIdentity';
import { staffLink } from '@domain/member/newMember';
import { contactsOfMember, contactsWithNumber } from '@domain/queries/accounts';
import { phoneAccountOf } from '@domain/queries/members';
import { roundsOf } from '@domain/queries/rounds';
import { messagesBy, reportsAbout } from '@domain/queries/together';
import type { User } from '@domain/records/member';
import type { FirebaseError } from 'firebase-admin/app';
import type { Server } from '../server';
import { eraseEach, patchEach, reviseEach } from '../store/reviseEach';
import { transact } from '../store/transact';
import { forgetMember } from '../together/forgetMember';
import { closeWallet } from '../wallet/closeWallet';
import { anonymizeBookings } from './anonymizeBookings';

const NOBODY = { userId: null, name: null, phone: null };

/** From here on the calls and the rules refuse the member, so nothing is added behind the steps that follow. */
const shutOut = (server: Server, userId: string) =>
  transact(server, async (work) => {
    const user = await work.find('users', userId);
    if (!user) return null;
    const leaving = {
      ...user,
      ...staffLink(null),
      searchable: false,
      deletingSince: user.deletingSince ?? work.now,
    };
    work.put('users', leaving);
    return leaving;
  });

const blankOwnMentions = (server: Server, member: User) =>
  Promise.all([
    reviseEach(server, messagesBy(member.id), (work, message) =>
      work.put('messages', { ...message, text: message.text && withoutIdentity(message.text, member) }),
    ),
    reviseEach(server, reportsAbout(member.id), (work, report) =>
      work.put('chatReports', { ...report, text: withoutIdentity(report.text, member) }),
    ),
  ]);

const removeSignIn = (server: Server, userId: string) =>
  server.auth.deleteUser(userId).catch((error: FirebaseError) => {
    if (error.code !== 'auth/user-not-found') throw error;
  });

/** Every step is safe to run again. The user document goes last, since it is how the sweep finds unfinished work. */
export const eraseAccount = (server: Server, userId: string) =>
  server.inTurn(`deleting ${userId}`, async () => {
    const member = await shutOut(server, userId);
    if (member) {
      // Before the wallet, so that the pass games which these give back are refunded too.
      await anonymizeBookings(server, userId, member.deletingSince);
      await closeWallet(server, userId);
      await blankOwnMentions(server, member);
      await forgetMember(server, userId);
      await patchEach(server, contactsOfMember(userId), NOBODY);
      // Bookings that staff took by telephone.
      await patchEach(server, contactsWithNumber(member.phone), NOBODY);
      await eraseEach(server, roundsOf(userId));
    }
    await eraseEach(server, phoneAccountOf(userId));
    await removeSignIn(server, userId);
    await transact(server, async (work) => work.remove('users', userId));
  });
