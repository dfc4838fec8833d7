import { MINUTE } from '@domain/time';
import { changeBooking } from '@functions/bookings/changeBooking';
import { partyOn } from '../../dev/sample/party';
import { at, expectRefusal, tally, times } from '../support/world';
import { createParty } from './support/party';

describe('member search', () => {
  async function searching() {
    const party = await createParty();
    const { world, host, bookingId } = party;
    const search = async (text) => (await world.call(host, 'searchMembers', { bookingId, text })).members;
    return { ...party, search };
  }

  test('gives back no more of a number than was typed', async () => {
    const { world, search } = await searching();
    const { id } = await world.addMember({ nickname: 'Birdie왕', phone: '+821000770912' });
    expect(await search(' bird')).toEqual([{ userId: id, nickname: 'Birdie왕', last4: null }]);
    expect(await search('0912')).toContainEqual({ userId: id, nickname: 'Birdie왕', last4: '0912' });
    expect(await search('912')).toEqual([]);
    for (const text of ['B', '', '010-0077-0912']) await expectRefusal(search(text), 'invalid-search');
  });

  test('finds at most 10, and never the searcher, someone who opted out or someone who blocked them', async () => {
    const { world, host, search } = await searching();
    await world.addMember({ nickname: '순자언니', searchable: false });
    await world.addMember({ nickname: '순자동생', blockedIds: [host.id] });
    expect(await search('순자')).toEqual([]);
    await Promise.all(times(12, (index) => world.addMember({ nickname: `순자⛳🏌${index}` })));
    expect(await search('순자')).toHaveLength(10);
    expect(await search('순자⛳')).toHaveLength(10);
  });

  test('is limited to 20 in ten minutes, and ends with the booking', async () => {
    const { world, search } = await searching();
    expect(await tally(times(22, () => search('영호')))).toEqual({ ok: 20, 'rate-limited': 2 });
    world.setTime(at('08:10'));
    expect(await search('영호')).toHaveLength(1);
    world.setTime(at('14:00'));
    await expectRefusal(search('영호'), 'seats-closed');
  });
});

test('headcount 2: after one member accepts, a second invitation is refused', async () => {
  const { world, host, friend, other, invite, bring, stored, kindsOf } = await createParty();
  await bring(friend);
  await expectRefusal(invite(other), 'no-seats');
  expect(await stored()).toMatchObject({ memberIds: [host.id, friend.id], invitedIds: [] });
  expect(await world.all('invitations')).toMatchObject([{ toUserId: friend.id, status: 'accepted' }]);
  expect(await kindsOf(friend)).toEqual(['invited']);
  expect(await kindsOf(host)).toEqual(['confirmed', 'invitationAccepted']);
});

test('a decline, a withdrawal and a leave each free the seat', async () => {
  const { world, host, friend, other, stranger, bookingId, invite, bring, kindsOf } = await createParty();
  await invite(friend);
  await expectRefusal(invite(other), 'no-seats');
  await world.call(friend, 'answerInvitation', { bookingId, accept: false });
  await invite(other);
  await world.call(host, 'withdrawInvitation', { bookingId, userId: other.id });
  await expectRefusal(world.call(other, 'answerInvitation', { bookingId, accept: true }), 'invitation-gone');
  await bring(stranger);
  await expectRefusal(world.call(stranger, 'cancelBooking', { bookingId }), 'not-allowed');
  await world.call(stranger, 'leaveBooking', { bookingId });
  await invite(friend);
  expect(await kindsOf(host)).toEqual([
    'companionLeft',
    'confirmed',
    'invitationAccepted',
    'invitationDeclined',
  ]);
  expect(await kindsOf(other)).toEqual(['invitationWithdrawn', 'invited']);
});

test('a repeated invitation or answer counts once', async () => {
  const { world, friend, bookingId, invite, stored, kindsOf } = await createParty({ headcount: 4 });
  await Promise.all(times(2, () => invite(friend)));
  await Promise.all(times(2, () => world.call(friend, 'answerInvitation', { bookingId, accept: true })));
  expect((await stored()).companions).toEqual([{ userId: friend.id, nickname: '영호', via: 'invitation' }]);
  expect(await kindsOf(friend)).toEqual(['invited']);
});

test('someone who keeps declining is asked at most three times a day', async () => {
  const { world, friend, bookingId, invite } = await createParty();
  for (let asked = 0; asked < 3; asked += 1) {
    await invite(friend);
    await world.call(friend, 'answerInvitation', { bookingId, accept: false });
  }
  await expectRefusal(invite(friend), 'rate-limited');
});

test('a member who opted out of search is invited only by a recent companion', async () => {
  const { world, venue, host, invite } = await createParty();
  const shy = await world.addMember({ searchable: false });
  for (const guest of [shy, host, { id: 'nobody' }]) await expectRefusal(invite(guest), 'member-unavailable');
  await partyOn(world, await world.book(shy, venue, at('10:00'))).bring(host);
  await expect(invite(shy)).resolves.toBeDefined();
});

test('an invitation expires at the start, whether or not the sweep has run', async () => {
  const { world, friend, bookingId, invite, stored } = await createParty();
  await invite(friend);
  await world.sweepAt(at('13:59'));
  expect(await world.all('invitations')).toMatchObject([{ status: 'sent' }]);
  world.setTime(at('14:00'));
  await expectRefusal(world.call(friend, 'answerInvitation', { bookingId, accept: true }), 'invitation-gone');
  await world.sweepAt(at('14:00'));
  expect(await world.all('invitations')).toMatchObject([{ status: 'expired', dueAt: null }]);
  expect(await stored()).toMatchObject({ invitedIds: [], status: 'confirmed' });
});

test('invitations and the join follow a booking that is moved, and end when it is cancelled', async () => {
  const party = await createParty({ headcount: 4 });
  const { world, host, friend, other, stranger, bookingId, kindsOf } = party;
  await party.invite(friend);
  const joinId = await party.admit(other);
  await world.call(stranger, 'requestJoin', { joinId });

  const start = at('16:00');
  await changeBooking(world.server, bookingId, (booking) => ({
    ...booking,
    start,
    end: start + 30 * MINUTE,
  }));
  expect(await world.all('invitations')).toMatchObject([{ start, dueAt: start }]);
  expect(await world.all('joinPosts')).toMatchObject([{ start, status: 'open' }]);

  await world.call(host, 'cancelBooking', { bookingId });
  expect(await world.all('invitations')).toMatchObject([{ status: 'expired' }]);
  expect(await world.all('joins')).toMatchObject([{ status: 'closed', waitingIds: [], dueAt: null }]);
  expect(await world.all('joinPosts')).toMatchObject([{ status: 'closed' }]);
  expect(await world.all('joinRequests')).toEqual([]);
  expect(await kindsOf(friend)).toEqual(['invitationWithdrawn', 'invited']);
  expect(await kindsOf(other)).toEqual(['cancelledByHost', 'changedByVenue', 'joinAccepted']);
  expect(await kindsOf(stranger)).toEqual(['joinClosed']);
  expect(await kindsOf(host)).not.toContain('cancelledByHost');
});
