import { Refusal } from '@domain/refusal';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { sketchRound } from '../../dev/sample/rounds';
import { backEnd } from './support/fakeBackEnd';
import { member, openApp, sees, tap } from './support/openApp';

const mockSend = jest.fn();
jest.mock('@/services/firebase/rounds', () => ({
  countRounds: async () => 0,
  sendRoundChange: (change) => mockSend(change),
}));

const store = async ({ id, round }) => {
  backEnd.records.rounds = [...backEnd.records.rounds.filter((other) => other.id !== id), round].filter(
    Boolean,
  );
};
beforeEach(() => mockSend.mockReset().mockImplementation(store));

const rounds = [70, 74, 78].map((total, day) =>
  sketchRound({ id: `round-${day}`, userId: member.id, total, playedAt: `2027-01-0${day + 1}` }),
);

test.each([
  ['/scores', '74.0'],
  ['/scores/new?bookingId=booking', '솔밭 파크골프'],
  ['/scores/round-0', '4 오버파'],
  ['/settings', '010-0000-1111'],
  ['/settings/delete-account', '돈을 내지 않고 취소돼요'],
  ['/terms', '취소와 환불'],
  ['/privacy', '운영자와 문의'],
  ['/licences', 'Pretendard'],
])('%s shows %s', async (path, words) => {
  await openApp(path, { records: { rounds } });
  await sees(words);
});

test('an edit outlasts a full phone and a refusal by the server', async () => {
  await openApp('/scores/round-0/card', { records: { rounds } });
  fireEvent.press(await screen.findByLabelText('3타 버디'), { nativeEvent: {} });
  await sees('합계 69타');
  const setItem = AsyncStorage.setItem.getMockImplementation();
  AsyncStorage.setItem.mockImplementation((key, value) =>
    key.startsWith('outbox/') ? Promise.reject(new Error('Disk full')) : setItem(key, value),
  );
  await tap('기록 저장하기');
  await sees('휴대폰에 저장하지 못했어요');
  AsyncStorage.setItem.mockImplementation(setItem);

  mockSend.mockRejectedValue(new Refusal('not-allowed'));
  await tap('기록 저장하기');
  await sees('새 최고 기록');
  for (const words of ['뒤로', '내 기록']) await tap(words);
  await sees('기록 1건을 보내지 못했어요');
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(mockSend).toHaveBeenCalledTimes(1);

  mockSend.mockImplementation(store);
  await tap('다시 보내기');
  await waitFor(() => expect(screen.queryByText('전송 대기')).toBeNull());
  expect(backEnd.records.rounds.map(({ total }) => total)).toEqual([74, 78, 69]);
});
