import { instantOf } from '@domain/time';
import { booking, openApp, sees, tap } from './support/openApp';

test.each([
  ['/', '금요일 오전 10:00'],
  ['/bookings', '오전 10:00 ~ 10:45'],
  ['/bookings/booking', '내일 오전 8:00까지 무료 취소'],
  ['/bookings/booking/result', '482 915'],
])('%s shows %s', async (path, words) => {
  await openApp(path);
  await sees(words);
});

test('the booking steps send what was chosen, and show the ticket', async () => {
  const bookings = [];
  const createBooking = jest.fn(({ id }) => ({ booking: bookings[bookings.push({ ...booking, id }) - 1] }));
  await openApp('/book/venue/time', { records: { bookings }, answers: { createBooking } });
  for (const words of ['내일', '10시', '10:20']) await tap(words);
  await sees('1월 8일 금요일 오전 10:20');
  await tap('다음');
  await tap('프리미엄');
  await sees('14,000원');
  for (const words of ['다음', '결제 방법 고르기', '예약 확정하기']) await tap(words);
  await sees('예약되었어요');
  expect(createBooking.mock.calls).toMatchObject([
    [{ start: instantOf('2027-01-08', '10:20'), grade: 'premium', expectedTotal: 14000 }],
  ]);
});
