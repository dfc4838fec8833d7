import { createApp } from '@/App';
import { newBooking } from '@domain/booking/newBooking';
import { newMember } from '@domain/member/newMember';
import { instantOf } from '@domain/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { sketchVenue } from '../../../dev/sample/sketchVenue';
import { backEnd } from './fakeBackEnd';

export const NOW = instantOf('2027-01-07', '08:00');
export const member = newMember({ id: 'member', phone: '+821000001111', nickname: '순자' }, NOW);
export const venue = sketchVenue({ id: 'venue', grades: ['standard', 'premium'], updatedAt: NOW });

const particulars = {
  id: 'booking',
  day: '2027-01-08',
  code: '482915',
  spanRef: 'ref',
  source: 'app',
  requestDigest: '',
};
export const booking = {
  ...newBooking(
    venue,
    venue.bays[0],
    { ...particulars, start: instantOf('2027-01-08', '10:00'), games: 3, headcount: 4 },
    NOW,
  ),
  userId: member.id,
  hostNickname: member.nickname,
  memberIds: [member.id],
};

/** Starts the whole app from a deep link. `records` are by collection, and `answers` by callable. */
export async function openApp(
  path,
  {
    user = member,
    uid = user?.id ?? null,
    records = {},
    answers = {},
    services = {},
    unreachableCollections = [],
  } = {},
) {
  jest.useFakeTimers({ now: NOW });
  await AsyncStorage.clear();
  Object.assign(backEnd, {
    uid,
    unreachableCollections,
    records: { users: user ? [user] : [], venues: [venue], bookings: [booking], ...records },
    answers: { describeService: () => ({ providers: ['kakaopay', 'card'] }), ...answers },
  });
  await AsyncStorage.setItem('device', JSON.stringify({ version: 1, state: { uid, awaitedCode: null } }));
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`park-hanpan:/${path}`);
  const App = createApp({ firebase: {}, ...services });
  render(<App />);
}

export const sees = async (words) =>
  expect((await screen.findAllByText(words, { exact: false }))[0]).toBeOnTheScreen();
export async function tap(words) {
  const control = (await screen.findAllByText(words)).at(-1);
  await act(async () => fireEvent.press(control, { nativeEvent: {} }));
}
