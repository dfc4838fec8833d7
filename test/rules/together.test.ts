import { DAY, HOUR, MINUTE } from '@domain/time';
import { serverTimestamp } from 'firebase/firestore';
import { as, isAllowed, memberRecord, MEMBERS, store, testAccess } from './support/accessTable';

const join = { id: 'join', hostId: 'owner', memberIds: ['owner', 'companion'], chatUntil: Date.now() + DAY };
const message = {
  id: 'message',
  joinId: 'join',
  senderId: 'owner',
  text: '안녕하세요',
  sentAt: Date.now(),
  storedAt: serverTimestamp(),
};
const PARTY = ['owner', 'companion'];

testAccess(
  'joins',
  { record: join, listWhere: ['memberIds', 'array-contains', 'companion'], change: { openSeats: 3 } },
  { get: PARTY, list: ['companion'] },
);
testAccess('joinPosts', { record: { id: 'join', hostId: 'owner' } }, { get: MEMBERS, list: MEMBERS });
testAccess(
  'invitations',
  {
    record: { id: 'invitation', fromUserId: 'owner', toUserId: 'companion', status: 'sent' },
    listWhere: ['toUserId', '==', 'companion'],
    change: { status: 'accepted' },
  },
  { get: PARTY, list: ['companion'] },
);
testAccess(
  'joinRequests',
  {
    record: { id: 'request', joinId: 'join', hostId: 'owner', userId: 'stranger', status: 'declined' },
    listWhere: ['hostId', '==', 'owner'],
    change: { status: 'waiting' },
  },
  { get: ['owner', 'stranger'], list: ['owner'] },
);
testAccess(
  'messages',
  {
    record: message,
    listWhere: ['joinId', '==', 'join'],
    change: { text: '고친 글' },
    beside: { 'joins/join': join },
  },
  { get: PARTY, list: PARTY, create: ['owner'] },
);
testAccess(
  'chatReports',
  { record: { id: 'report', reporterId: 'owner' }, listWhere: ['reporterId', '==', 'owner'] },
  {},
);

testAccess(
  'notices',
  { record: { id: 'notice', userId: 'owner' }, listWhere: ['userId', '==', 'owner'], change: { read: true } },
  { get: ['owner'], list: ['owner'] },
);

describe('the chat', () => {
  beforeEach(() => store({ 'joins/join': join, 'messages/message': message, 'messages/new': null }));
  const mayPost = (who, change = {}) =>
    isAllowed(
      as(who)
        .doc('messages/new')
        .set({ ...message, id: 'new', senderId: who, ...change }),
    );
  const mayRead = (who) => isAllowed(as(who).collection('messages').where('joinId', '==', 'join').get());

  test.each([
    ['a non-member', 'stranger', {}],
    [
      'a requester',
      'stranger',
      {
        'joins/join': { ...join, waitingIds: ['stranger'] },
        'joinRequests/join_stranger': { joinId: 'join', userId: 'stranger', status: 'waiting' },
      },
    ],
    ['a removed member', 'companion', { 'joins/join': { ...join, memberIds: ['owner'], namedIds: PARTY } }],
    [
      'a member being deleted',
      'companion',
      { 'users/companion': { ...memberRecord('companion'), deletingSince: 1 } },
    ],
  ])('is shut to %s', async (_name, who, documents) => {
    await store(documents);
    expect([await mayRead(who), await mayPost(who)]).toEqual([false, false]);
    expect(await isAllowed(as(who).doc('messages/message').get())).toBe(false);
  });

  test.each([
    ['500 Hangul characters', { text: '가'.repeat(500) }, true],
    ['250 emoji', { text: '😀'.repeat(250) }, true],
    ['a time from an hour offline', { sentAt: Date.now() - HOUR }, true],
    ['501 characters', { text: 'a'.repeat(501) }, false],
    ['only spaces', { text: ' \n ' }, false],
    ['text that is no string', { text: ['a'] }, false],
    ["someone else's name", { senderId: 'owner' }, false],
    ['no sender', { senderId: null }, false],
    ['an extra field', { nickname: '방장' }, false],
    ['another id', { id: 'message' }, false],
    ['a join that does not exist', { joinId: 'other' }, false],
    ['a chosen place in the order', { storedAt: new Date(Date.now() + HOUR) }, false],
    ['a time long past', { sentAt: Date.now() - 2 * DAY }, false],
    ['a time after the chat ends', { sentAt: join.chatUntil }, false],
  ])('a message with %s', async (_name, change, allowed) => {
    expect(await mayPost('companion', change)).toBe(allowed);
  });

  test('can be read but not written once its time is over', async () => {
    await store({ 'joins/join': { ...join, chatUntil: Date.now() - MINUTE } });
    expect([await mayRead('owner'), await mayPost('owner', { sentAt: Date.now() - HOUR })]).toEqual([
      true,
      false,
    ]);
  });

  test('cannot be listed across joins', async () => {
    expect(await isAllowed(as('owner').collection('messages').get())).toBe(false);
  });
});

test('the board leads a stranger to no booking code or phone number', async () => {
  await store({
    'joinPosts/join': { id: 'join', hostId: 'owner', status: 'open' },
    'joins/join': { ...join, bookingId: 'booking', status: 'open' },
    'bookings/booking': {
      userId: 'owner',
      memberIds: PARTY,
      venueId: 'venue',
      joinId: 'join',
      code: '482915',
    },
    'bookingContacts/booking': { userId: 'owner', venueId: 'venue', phone: '+821000000000' },
  });
  const db = as('stranger');
  const attempts = [
    ...['joins/join', 'bookings/booking', 'bookingContacts/booking', 'users/owner'].map((path) =>
      db.doc(path),
    ),
    db.collection('joins').where('status', '==', 'open'),
    db.collection('bookings').where('joinId', '==', 'join'),
  ];
  for (const attempt of attempts) expect(await isAllowed(attempt.get())).toBe(false);
});
