import { spanOf } from '@domain/booking/lifecycle';
import { staffLink } from '@domain/member/newMember';
import { packSpans, scheduleIdOf } from '@domain/schedule/spans';
import { instantOf } from '@domain/time';
import { act, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { booking as tomorrow, member, openApp, sees, tap, venue } from './support/openApp';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: (props) =>
    jest.requireActual('react').createElement('CameraView', { ...props, testID: 'camera' }),
}));

const day = '2027-01-07';
const booking = { ...tomorrow, day, start: instantOf(day, '08:20'), end: instantOf(day, '09:05') };
const openAsStaff = (path, answers = {}) =>
  openApp(path, {
    user: { ...member, id: 'staff', ...staffLink(venue.id) },
    records: {
      venues: [{ ...venue, openTime: '07:00' }],
      bookings: [booking],
      schedules: [
        {
          id: scheduleIdOf(venue.id, day),
          day,
          bays: { [booking.bayId]: packSpans([spanOf(booking)], day) },
        },
      ],
      bookingContacts: [{ id: booking.id, venueId: venue.id, day, name: '순자', phone: member.phone }],
    },
    answers,
  });

test.each([
  ['/staff', '8:20부터'],
  ['/staff', '순자 (1111)'],
  ['/staff/phone-booking', '몇 시'],
  ['/staff/walk-in', '오전 8:00 ~ 8:30'],
  ['/staff/bookings/booking', '15,000원 받았어요'],
  ['/staff/bookings/booking/move', '요금은 그대로예요'],
  ['/staff/bays/venue-1/close', '언제까지요?'],
  ['/staff/search', '누구의 예약을 찾을까요?'],
  ['/staff/news', '새 소식이 없어요'],
  ['/staff/refunds', '돌려드릴 돈이 없어요'],
  ['/staff/totals', '15,000원'],
  ['/staff/settings', '오전 7:00 ~ 오후 10:00'],
])('%s shows %s', async (path, words) => {
  await openAsStaff(path);
  await sees(words);
});

test('a code that the camera reports many times is one check-in', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  const checkIn = jest.fn(() => ({ booking }));
  await openAsStaff('/staff/check-in', { checkIn });
  const { onBarcodeScanned } = (await screen.findByTestId('camera', { includeHiddenElements: true })).props;
  for (let frame = 0; frame < 3; frame += 1) await act(async () => onBarcodeScanned({ data: booking.id }));
  await sees('도착을 확인했어요');
  expect(checkIn.mock.calls).toEqual([[{ bookingId: booking.id }]]);
});

test('a refused camera falls back to the code', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  const checkIn = jest.fn(() => ({ booking }));
  await openAsStaff('/staff/check-in', { checkIn });
  await sees('카메라를 쓸 수 없어요');
  for (const key of [...'48299', '지우기', ...'15', '도착 확인하기']) await tap(key);
  await sees('도착을 확인했어요');
  expect(checkIn.mock.calls).toEqual([[{ code: '482915' }]]);
});
