import { Refusal } from '@domain/refusal';
import { withNewestPage, withOlderPage } from '@domain/together/chat';
import { CHAT_PAGE } from '@domain/together/limits';
import { parseMemberSearch } from '@domain/together/memberSearch';
import { companionsAcross } from '@domain/together/party';
import { freeSeat, holdSeat, takeSeat } from '@domain/together/seats';
import fc from 'fast-check';

test.each([
  [' 1234 ', { last4: '1234' }],
  ['１２３４', { last4: '1234' }],
  ['영호'.normalize('NFD'), { prefix: '영호' }],
  ['PAR', { prefix: 'par' }],
  ['58', { prefix: '58' }],
  ['영', null],
  ['01012345678', null],
  ['010 1234 5678', null],
])('searching for %j', (typed, search) => {
  expect(parseMemberSearch(typed)).toEqual(search);
});

test('sent + accepted + joined never passes headcount − 1', () => {
  const moves = [holdSeat, freeSeat, (booking, userId) => takeSeat(booking, { userId })];
  const steps = fc.array(fc.tuple(fc.constantFrom(...moves), fc.constantFrom(...'abcde')), { maxLength: 30 });
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 4 }), steps, (headcount, taken) => {
      let booking = { headcount, companions: [], invitedIds: [] };
      for (const [move, userId] of taken) {
        try {
          booking = move(booking, userId);
        } catch (error) {
          expect(error).toBeInstanceOf(Refusal);
        }
        expect(booking.companions.length + booking.invitedIds.length).toBeLessThan(headcount);
      }
    }),
  );
});

test('however messages arrive between pages, reading back gives each once and in order', () => {
  const steps = fc.array(
    fc.record({ arriving: fc.nat(2 * CHAT_PAGE), readsBack: fc.boolean(), typing: fc.boolean() }),
  );
  fc.assert(
    fc.property(steps, (taken) => {
      const chat = [];
      const pageAfter = (cursor) => chat.slice(chat.indexOf(cursor) + 1).slice(0, CHAT_PAGE);
      let known = withNewestPage(undefined, []);
      for (const { arriving, readsBack, typing } of taken) {
        // An older page is asked for first, and answered after the new messages.
        const cursor = readsBack && known.hasOlder && known.messages.at(-1);
        for (let count = 0; count < arriving; count += 1) chat.unshift({ id: chat.length, storedAt: {} });
        const unsent = typing ? [{ id: 'unsent', storedAt: null }] : [];
        known = withNewestPage(known, [...unsent, ...chat].slice(0, CHAT_PAGE));
        if (cursor) known = withOlderPage(known, cursor, pageAfter(cursor));
      }
      while (known.hasOlder)
        known = withOlderPage(known, known.messages.at(-1), pageAfter(known.messages.at(-1)));
      expect(known.messages).toEqual(chat);
    }),
  );
});

test('recent companions are hosts and guests alike, once each, latest first', () => {
  const booking = (start, userId, ...guests) => ({
    start,
    userId,
    hostNickname: userId,
    companions: guests.map((guest) => ({ userId: guest, nickname: guest })),
  });
  const bookings = [
    booking(1, 'me', 'old', 'both'),
    booking(2, 'host', 'me', 'both'),
    booking(3, null, 'me'),
  ];
  expect(companionsAcross(bookings, 'me').map(({ userId }) => userId)).toEqual(['host', 'both', 'old']);
});
