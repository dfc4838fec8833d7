import { storeMessage } from '@/services/firebase/messages';
import { packSpans, scheduleIdOf } from '@domain/schedule/spans';
import { dayOf, instantOf } from '@domain/time';
import { joinOf, postOf } from '@domain/together/join';
import { outingOf } from '@domain/together/party';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { booking, member, NOW, openApp, sees, tap } from './support/openApp';

jest.mock('@/services/firebase/messages', () => ({ storeMessage: jest.fn() }));

const shared = {
  ...booking,
  joinId: 'join',
  companions: [{ userId: 'friend', nickname: '영호', via: 'join' }],
  memberIds: [member.id, 'friend'],
};
const join = joinOf(shared, { id: 'join', listed: true, nicknames: {}, waitingIds: [] }, NOW);
const notice = {
  ...outingOf(booking),
  id: 'notice',
  userId: member.id,
  kind: 'joinAccepted',
  at: NOW,
  read: false,
  joinId: 'join',
  actorNickname: '말숙',
};
const records = {
  bookings: [shared],
  joins: [join],
  joinPosts: [postOf(join), { ...postOf(join), id: 'other', hostId: 'neighbour', hostNickname: '말숙' }],
  invitations: [
    { ...outingOf(booking), id: 'invitation', toUserId: member.id, fromNickname: '옥희', status: 'sent' },
  ],
  messages: [
    { id: 'message', joinId: 'join', senderId: 'friend', text: '반가워요', sentAt: NOW, storedAt: {} },
  ],
  notices: [notice],
};

test.each([
  ['/joins', '일반 타석 · 3게임 · 방장 말숙'],
  ['/my-joins', '2자리 남음'],
  ['/joins/join', '모집 그만하기'],
  ['/joins/other/chat', '함께 치기 신청'],
  ['/bookings', '옥희 님이 초대했어요'],
  ['/bookings/booking/invite', '빈자리'],
  ['/notices', '말숙 님이 조인 신청을 받아 주었어요'],
  ['/settings/blocked', '차단한 회원이 없어요'],
])('%s shows %s', async (path, words) => {
  await openApp(path, { records, answers: { listBlockedMembers: () => ({ members: [] }) } });
  await sees(words);
});

test('a message that fails is kept, and sent again under the same id', async () => {
  storeMessage.mockRejectedValueOnce(new Error()).mockReturnValue(new Promise(() => {}));
  await openApp('/joins/join/chat', { records });
  await sees('반가워요');
  fireEvent.changeText(screen.getByLabelText('할 말'), ' 안녕하세요 ');
  await tap('보내기');
  await tap('다시 보내기');
  await sees('보내는 중');
  const [[first], [second]] = storeMessage.mock.calls;
  expect(second).toMatchObject({ id: first.id, joinId: 'join', senderId: member.id, text: '안녕하세요' });
});

describe('push', () => {
  const token = 'the-token-of-this-device';
  const listeners = new Set();
  const push = {
    register: async () => token,
    onMessage: (listener) => listeners.add(listener) && (() => listeners.delete(listener)),
  };
  const arrive = (message) => act(async () => listeners.forEach((listener) => listener(message)));

  test("is registered, and a tapped message opens its screen unless it is another member's", async () => {
    const registerPushToken = jest.fn(() => ({}));
    await openApp('/', { records, services: { push }, answers: { registerPushToken } });
    await sees('내 기록');
    await waitFor(() => expect(registerPushToken).toHaveBeenCalledWith({ token }));

    await arrive({ notice: { ...notice, userId: 'previous-member' }, opened: true });
    expect(screen.queryByText('뒤로')).toBeNull();
    await arrive({ notice, opened: true });
    await sees('반가워요');
  });

  test('refreshes a bay board whose listener has missed a change', async () => {
    const schedules = [];
    await openApp('/venues/venue', { records: { schedules }, services: { push } });
    await sees('1번 · 일반');
    const day = dayOf(NOW);
    const span = {
      kind: 'booked',
      ref: 'ref',
      start: instantOf(day, '16:00'),
      end: instantOf(day, '16:30'),
      lapsesAt: null,
    };
    schedules.push({ id: scheduleIdOf('venue', day), day, bays: { 'venue-1': packSpans([span], day) } });
    expect(screen.queryByText(/오후 4:00/)).toBeNull();
    await arrive({ notice, opened: false });
    await sees('오후 4:00');
  });
});
