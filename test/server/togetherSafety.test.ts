import { openChatReports } from '@domain/queries/together';
import { readRecords } from '@functions/store/reads';
import { forgetMember } from '@functions/together/forgetMember';
import { renameMember } from '@functions/together/renameMember';
import { resolveChatReport } from '@functions/together/resolveChatReport';
import { addChat, partyOn } from '../../dev/sample/party';
import { at, expectRefusal, times } from '../support/world';
import { createParty, sharedRecords } from './support/party';

test("every call refuses other people's ids and changes nothing", async () => {
  const { world, host, friend, other, stranger, bookingId, admit, invite } = await createParty({
    headcount: 4,
  });
  const asker = await world.addMember();
  const joinId = await admit(friend);
  await invite(other);
  await world.call(asker, 'requestJoin', { joinId });
  await world.call(host, 'registerPushToken', { token: 'token-of-the-host' });
  const [message] = await addChat(world, joinId, [[host, '안녕하세요']]);
  const before = await sharedRecords(world);

  const hostsCalls = {
    searchMembers: { bookingId, text: '영호' },
    inviteMember: { bookingId, userId: asker.id },
    withdrawInvitation: { bookingId, userId: other.id },
    removeCompanion: { bookingId, userId: friend.id },
    openJoin: { bookingId },
    closeJoin: { bookingId },
    answerJoinRequest: { joinId, userId: asker.id, accept: true },
  };
  for (const caller of [stranger, friend, asker]) {
    for (const [name, input] of Object.entries(hostsCalls))
      await expectRefusal(world.call(caller, name, input), 'not-allowed');
  }
  await expectRefusal(
    world.call(stranger, 'answerInvitation', { bookingId, accept: true }),
    'invitation-gone',
  );
  await expectRefusal(world.call(stranger, 'leaveBooking', { bookingId }), 'not-allowed');
  await expectRefusal(world.call(stranger, 'withdrawJoinRequest', { joinId }), 'request-gone');
  await expectRefusal(
    world.call(asker, 'reportMessage', { messageId: message.id, reason: 'abuse' }),
    'not-allowed',
  );
  await world.call(stranger, 'markNoticesRead', { through: at('23:00') });
  await world.call(null, 'releasePushToken', { userId: host.id, token: 'a-token-of-another' });
  expect(await sharedRecords(world)).toEqual(before);
});

test("a block turns down the other's invitation and request, and stops new ones until it is lifted", async () => {
  const { world, venue, host, friend, open, stored } = await createParty();
  const joinId = await open();
  const theirs = partyOn(world, await world.book(friend, venue, at('16:00')));
  await theirs.invite(host);
  await world.call(friend, 'requestJoin', { joinId });

  await world.call(host, 'blockMember', { userId: friend.id });
  expect(await world.all('invitations')).toMatchObject([{ status: 'declined' }]);
  expect(await world.all('joinRequests')).toMatchObject([{ status: 'declined' }]);
  const another = await partyOn(world, await world.book(host, venue, at('18:00'))).open();
  await expectRefusal(theirs.invite(host), 'member-unavailable');
  await expectRefusal(world.call(friend, 'requestJoin', { joinId: another }), 'join-unavailable');
  expect((await stored()).companions).toEqual([]);
  expect((await world.call(host, 'listBlockedMembers', {})).members).toEqual([
    { userId: friend.id, nickname: '영호' },
  ]);

  await world.call(host, 'unblockMember', { userId: friend.id });
  await theirs.invite(host);
  expect(await world.all('invitations')).toMatchObject([{ status: 'sent' }]);
});

test('a member blocks at most 200 others', async () => {
  const { world, friend } = await createParty();
  const wary = await world.addMember({ blockedIds: times(200, (index) => `member-${index}`) });
  await expectRefusal(world.call(wary, 'blockMember', { userId: friend.id }), 'too-many-blocked');
});

test('a report reaches the operator once, and removing the message settles every report of it', async () => {
  const { world, host, friend, other, admit } = await createParty({ headcount: 3 });
  await admit(other);
  const [advert, greeting] = await addChat(world, await admit(friend), [
    [friend, '싸게 팝니다'],
    [friend, '안녕하세요'],
  ]);
  const report = (member, { id }) => world.call(member, 'reportMessage', { messageId: id, reason: 'advert' });
  for (const member of [host, host, other]) await report(member, advert);
  await report(host, greeting);
  const reports = await readRecords(world.server, openChatReports());
  expect(reports).toHaveLength(3);

  for (const [{ text }, action] of [
    [advert, 'remove'],
    [greeting, 'dismiss'],
  ])
    await resolveChatReport(world.server, reports.find((each) => each.text === text).id, action);
  expect(await readRecords(world.server, openChatReports())).toEqual([]);
  expect((await world.get('messages', advert.id)).text).toBeNull();
  expect((await world.get('messages', greeting.id)).text).toBe('안녕하세요');
});

describe('a member who has been host, guest, requester, sender and reporter', () => {
  async function entangled() {
    const party = await createParty();
    const { world, venue, host, friend, other, stranger } = party;
    const outing = async (member, time) => {
      const booking = await world.book(member, venue, at(time), { headcount: 4 });
      return { ...partyOn(world, booking), bookingId: booking.id };
    };
    const joinId = await party.admit(friend);
    const [own, hosts] = await addChat(world, joinId, [
      [friend, '반가워요'],
      [host, '어서 오세요'],
    ]);
    await world.call(host, 'reportMessage', { messageId: own.id, reason: 'other' });
    await world.call(friend, 'reportMessage', { messageId: hosts.id, reason: 'other' });
    const left = await outing(other, '16:00');
    const leftJoinId = await left.admit(friend);
    await world.call(friend, 'leaveBooking', { bookingId: left.bookingId });
    await world.call(friend, 'requestJoin', { joinId: leftJoinId });
    await left.invite(friend);
    const hosted = await outing(friend, '18:00');
    await hosted.bring(host);
    await hosted.invite(other);
    await world.call(stranger, 'requestJoin', { joinId: await hosted.open() });
    await world.call(stranger, 'blockMember', { userId: friend.id });
    return { ...party, joinId, own, hostedId: hosted.bookingId };
  }

  /** All but the member's own document. */
  async function othersView(world, { id }) {
    const { users, ...rest } = await sharedRecords(world);
    return { ...rest, users: users.filter((user) => user.id !== id) };
  }

  test('is renamed everywhere', async () => {
    const { world, friend } = await entangled();
    const mentions = async (nickname) =>
      JSON.stringify(await othersView(world, friend)).split(nickname).length - 1;
    const before = await mentions('영호');
    expect(before).toBeGreaterThan(10);
    await renameMember(world.server, friend.id, '홀인원');
    expect([await mentions('영호'), await mentions('홀인원')]).toEqual([0, before]);
  });

  test('is forgotten everywhere, and their seats are freed', async () => {
    const { world, friend, joinId, own, hostedId } = await entangled();
    await world.call(friend, 'cancelBooking', { bookingId: hostedId });
    for (let run = 0; run < 2; run += 1) await forgetMember(world.server, friend.id);
    const { bookings, ...rest } = await othersView(world, friend);
    expect(JSON.stringify([bookings, rest])).not.toContain('영호');
    expect(JSON.stringify([bookings.filter(({ id }) => id !== hostedId), rest])).not.toContain(friend.id);
    expect(await world.get('joinPosts', joinId)).toMatchObject({ status: 'open', openSeats: 1 });
    expect(await world.get('messages', own.id)).toMatchObject({ senderId: null, text: '반가워요' });
  });
});
