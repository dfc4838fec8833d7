import { cancelWithRefund } from '@domain/booking/lifecycle';
import { shiftDay } from '@domain/time';
import { changeBooking } from '@functions/bookings/changeBooking';
import { at, createWorld, times, TODAY } from '../support/world';
import { createParty } from './support/party';

const token = 'the-token-of-one-device';
const TOMORROW = shiftDay(TODAY, 1);

test('the party is reminded the evening before and 3 h before, once each, and told of a cancellation', async () => {
  const { world, friend, bookingId, bring } = await createParty({ start: at('14:00', TOMORROW) });
  await world.call(friend, 'registerPushToken', { token });
  await bring(friend);
  for (const instant of [at('17:59'), at('18:00'), at('18:01'), at('11:00', TOMORROW), at('11:01', TOMORROW)])
    await world.sweepAt(instant);
  await changeBooking(world.server, bookingId, (booking) =>
    cancelWithRefund(booking, { by: 'venue', at: world.now(), reason: '정전' }),
  );
  expect(world.pushes).toMatchObject([
    { tokens: [token], notice: { kind: 'invited', userId: friend.id, actorNickname: '순자' } },
    { notice: { kind: 'dayBefore', at: at('18:00'), bookingId } },
    { notice: { kind: 'threeHoursBefore', at: at('11:00', TOMORROW) } },
    { notice: { kind: 'cancelledByVenue' } },
  ]);
});

test.each([
  ['bookings', ['invitationAccepted', 'threeHoursBefore']],
  ['reminders', ['confirmed', 'invitationAccepted']],
  ['together', ['confirmed', 'threeHoursBefore']],
])('with %s switched off, only %j are pushed and the inbox has all', async (topic, pushed) => {
  const { world, venue, host, friend, bring, kindsOf } = await createParty();
  await world.server.db.doc(`users/${host.id}`).update({ [`notify.${topic}`]: false });
  await world.call(host, 'registerPushToken', { token });
  await world.book(host, venue, at('20:00'));
  await bring(friend);
  await world.sweepAt(at('11:00'));
  expect(world.pushes.map(({ notice }) => notice.kind)).toEqual(pushed);
  expect(await kindsOf(host)).toEqual(['confirmed', 'confirmed', 'invitationAccepted', 'threeHoursBefore']);
});

test("a device stops getting a member's notices when it is released, or another member registers it", async () => {
  const { world, venue, host, friend } = await createParty();
  const bookBoth = async (time) => {
    for (const member of [host, friend]) await world.book(member, venue, at(time));
    return world.pushes.splice(0).map(({ notice }) => notice.userId);
  };
  await world.call(host, 'registerPushToken', { token });
  expect(await bookBoth('15:00')).toEqual([host.id]);
  await world.call(friend, 'registerPushToken', { token });
  // The first member's release may arrive late.
  await world.call(null, 'releasePushToken', { userId: host.id, token });
  expect(await bookBoth('16:00')).toEqual([friend.id]);
  await world.call(null, 'releasePushToken', { userId: friend.id, token });
  expect(await bookBoth('17:00')).toEqual([]);
});

test("a member's five latest devices are kept", async () => {
  const world = createWorld();
  const member = await world.addMember();
  const tokens = times(6, (index) => `${token}-${index}`);
  for (const each of [...tokens, tokens[5]]) await world.call(member, 'registerPushToken', { token: each });
  expect((await world.get('users', member.id)).pushTokens).toEqual(tokens.slice(1));
});

test('a push that fails undoes nothing', async () => {
  const world = createWorld({ push: { send: () => Promise.reject(new Error('down')) } });
  await world.book(await world.addMember({ pushTokens: [token] }), await world.addVenue(), at('10:00'));
  expect(await world.all('notices')).toMatchObject([{ kind: 'confirmed' }]);
  expect(world.logs).toContainEqual(expect.objectContaining({ level: 'error' }));
});

test('marking notices read leaves those that came later', async () => {
  const { world, host, friend, bring, noticesOf } = await createParty();
  world.setTime(at('09:00'));
  await bring(friend);
  await world.call(host, 'markNoticesRead', { through: at('08:00') });
  const unread = (await noticesOf(host)).filter(({ read }) => !read);
  expect(unread).toMatchObject([{ kind: 'invitationAccepted' }]);
});
