import { HOUR } from '@domain/time';
import { at, expectRefusal, tally, times } from '../support/world';
import { createParty } from './support/party';

async function openedJoin(wishes?) {
  const party = await createParty(wishes);
  const { world, host } = party;
  const joinId = await party.open();
  return {
    ...party,
    joinId,
    post: () => world.get('joinPosts', joinId),
    ask: (member) => world.call(member, 'requestJoin', { joinId }),
    answer: ({ id }, accept, more = {}) =>
      world.call(host, 'answerJoinRequest', { joinId, userId: id, accept, ...more }),
  };
}

test('a join is full at 0 seats, open again when one leaves, and closed at the start', async () => {
  const { world, host, friend, other, stranger, bookingId, joinId, post, ask, answer, invite } =
    await openedJoin({ headcount: 3 });
  await invite(friend);
  expect(await post()).toMatchObject({ status: 'open', openSeats: 2 });
  await world.call(friend, 'answerInvitation', { bookingId, accept: true });
  await ask(other);
  await answer(other, true);
  expect(await world.get('joins', joinId)).toMatchObject({
    status: 'full',
    openSeats: 0,
    memberIds: [host.id, friend.id, other.id],
    chatUntil: at('14:30') + 24 * HOUR,
  });
  await expectRefusal(ask(stranger), 'no-seats');

  await world.call(other, 'leaveBooking', { bookingId });
  expect(await post()).toMatchObject({ status: 'open', openSeats: 1 });
  await ask(stranger);
  world.setTime(at('14:00'));
  await expectRefusal(ask(other), 'join-unavailable');
  await expectRefusal(answer(stranger, true), 'seats-closed');
  await world.sweepAt(at('14:00'));
  expect(await post()).toMatchObject({ status: 'closed' });
  expect(await world.all('joinRequests')).toEqual([]);
});

test("nothing that a non-member receives holds the booking's id or code, or a number", async () => {
  const { world, host, friend, post, ask, answer, stored, noticesOf } = await openedJoin();
  const asked = await ask(friend);
  await answer(friend, false);
  const received = JSON.stringify([
    asked,
    await post(),
    await world.all('joinRequests'),
    await noticesOf(friend),
  ]);
  const { id, code } = await stored();
  for (const secret of [id, `"${code}"`, host.phone.slice(-8)]) expect(received).not.toContain(secret);
  expect(
    Object.keys(await post())
      .sort()
      .join(' '),
  ).toBe('end games grade headcount hostId hostNickname id openSeats start status venueId venueName');
});

test('an unanswered invitation holds the last seat until the host agrees to withdraw it', async () => {
  const { world, friend, other, ask, answer, invite, stored } = await openedJoin();
  await invite(friend);
  await ask(other);
  await expectRefusal(answer(other, true), 'seat-held');
  await answer(other, true, { uninviteId: friend.id });
  expect(await stored()).toMatchObject({ invitedIds: [], companions: [{ userId: other.id, via: 'join' }] });
  expect(await world.all('invitations')).toEqual([]);
});

test('an invitation is not withdrawn when there is room without it', async () => {
  const { friend, other, ask, answer, invite, stored } = await openedJoin({ headcount: 3 });
  await invite(friend);
  await ask(other);
  await answer(other, true, { uninviteId: friend.id });
  expect((await stored()).invitedIds).toEqual([friend.id]);
});

test('an invitation and a request race for the last seat through two servers: one gets it', async () => {
  const { world, friend, other, bookingId, post, ask, answer, invite, stored } = await openedJoin();
  await invite(friend);
  await ask(other);
  const outcomes = await tally([
    world.instance().call(friend, 'answerInvitation', { bookingId, accept: true }),
    answer(other, true, { uninviteId: friend.id }),
  ]);
  expect([
    { ok: 1, 'no-seats': 1 },
    { ok: 1, 'invitation-gone': 1 },
  ]).toContainEqual(outcomes);
  expect((await stored()).companions).toHaveLength(1);
  expect(await post()).toMatchObject({ status: 'full', openSeats: 0 });
});

test('inviting one member and accepting two others at once fills one seat', async () => {
  const { friend, other, stranger, ask, answer, invite, stored } = await openedJoin();
  await Promise.all([ask(other), ask(stranger)]);
  expect((await tally([answer(other, true), invite(friend), answer(stranger, true)])).ok).toBe(1);
  const { companions, invitedIds } = await stored();
  expect([...companions, ...invitedIds]).toHaveLength(1);
});

test('a member who is invited and also asks takes one seat, which answers both', async () => {
  const { world, friend, joinId, ask, answer, invite } = await openedJoin();
  await invite(friend);
  await ask(friend);
  await answer(friend, true);
  expect(await world.all('invitations')).toMatchObject([{ status: 'accepted' }]);
  expect(await world.all('joinRequests')).toEqual([]);
  expect(await world.get('joins', joinId)).toMatchObject({ openSeats: 0, waitingIds: [] });
});

test('a member may ask again after withdrawing, but not after being declined or removed', async () => {
  const { world, host, friend, other, bookingId, joinId, ask, answer, kindsOf } = await openedJoin();
  await ask(friend);
  await world.call(friend, 'withdrawJoinRequest', { joinId });
  await expectRefusal(answer(friend, true), 'request-gone');
  await ask(friend);
  await answer(friend, false);
  await ask(other);
  await answer(other, true);
  await world.call(host, 'removeCompanion', { bookingId, userId: other.id });
  for (const member of [friend, other]) await expectRefusal(ask(member), 'join-unavailable');
  expect(await world.get('joins', joinId)).toMatchObject({ memberIds: [host.id], waitingIds: [] });
  expect(await kindsOf(friend)).toEqual(['joinDeclined']);
  expect(await kindsOf(other)).toEqual(['joinAccepted', 'removedByHost']);
});

test('the host takes a join off the board and puts the same one back', async () => {
  const { world, host, friend, bookingId, joinId, post, ask, open } = await openedJoin();
  await world.call(host, 'closeJoin', { bookingId });
  await expectRefusal(ask(friend), 'join-unavailable');
  expect(await open()).toBe(joinId);
  expect(await post()).toMatchObject({ status: 'open' });
});

test('a booking for one cannot be opened', async () => {
  await expectRefusal(openedJoin({ headcount: 1 }), 'no-seats');
});

test('at most 20 requests wait on a join', async () => {
  const { world, ask } = await openedJoin();
  expect(await tally(times(21, async () => ask(await world.addMember())))).toEqual({
    ok: 20,
    'too-many-requests': 1,
  });
});
