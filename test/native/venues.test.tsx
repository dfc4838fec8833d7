import { loadDirectory, storeDirectory } from '@/services/storage/venueStorage';
import { EMPTY_DIRECTORY } from '@domain/venue/directory';
import { listingOf } from '@domain/venue/listing';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { manyVenues } from '../support/manyVenues';
import { member, openApp, sees, tap, venue } from './support/openApp';

const mockAnimateToRegion = jest.fn();
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function NativeView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion, redraw() {} }));
    return <View {...props} />;
  }
  return { __esModule: true, default: NativeView, Marker: NativeView };
});
// Jest cannot run `import()`.
jest.mock('@/screens/venue/loadVenueMap', () => ({
  loadVenueMap: async () => jest.requireActual('@/screens/venue/VenueMap'),
}));
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock('expo-location', () => ({
  Accuracy: {},
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: jest.fn(),
}));

const records = { venues: [{ ...venue, openTime: '06:00' }] };
const permission = (status, canAskAgain = true) => ({ status, canAskAgain });

beforeEach(() => {
  jest.clearAllMocks();
  Constants.expoConfig.extra.hasAndroidMapsKey = true;
  location.hasServicesEnabledAsync.mockResolvedValue(true);
  location.getForegroundPermissionsAsync.mockResolvedValue(permission('granted'));
  location.requestForegroundPermissionsAsync.mockResolvedValue(permission('granted'));
  location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: venue.lat + 0.0072, longitude: venue.lon },
  });
});

test('the system asks for location only after the app has said why', async () => {
  location.getForegroundPermissionsAsync.mockResolvedValue(permission('undetermined'));
  await openApp('/venues', { records });
  await sees('휴대폰 밖으로 보내지 않아요');
  expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  await tap('내 위치로 찾기');
  await sees('800m · 5,000원부터');
  await sees('빈 타석 2개');
});

test('with location switched off, a region gives the distances', async () => {
  location.hasServicesEnabledAsync.mockResolvedValue(false);
  await openApp('/venues', { records });
  await sees('위치 기능이 꺼져 있어요');
  for (const words of ['대구', '수성구']) await tap(words);
  await sees(/km · 5,000원부터/);
});

test('a permission that cannot be asked for again leads to the settings', async () => {
  location.getForegroundPermissionsAsync.mockResolvedValue(permission('denied', false));
  await openApp('/venues', { records });
  await tap('설정에서 위치 허용하기');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a position that has not come in 5 s gives way to the regions', async () => {
  location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  await openApp('/venues', { records });
  await sees('매장 찾기');
  await act(() => jest.advanceTimersByTimeAsync(4500));
  expect(screen.queryByText('경북')).toBeNull();
  await act(() => jest.advanceTimersByTimeAsync(600));
  expect(screen.getByText('경북')).toBeOnTheScreen();
});

test('the map zooms by its buttons, and a pin opens the venue', async () => {
  await openApp('/venues?view=map', { records });
  fireEvent(await screen.findByTestId('map-frame'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 440 } },
  });
  const map = screen.getByLabelText('매장 지도');
  const { longitudeDelta } = map.props.initialRegion;
  fireEvent(map, 'mapReady');
  await tap('확대');
  expect(mockAnimateToRegion.mock.calls).toMatchObject([[{ longitudeDelta: longitudeDelta / 2 }, 250]]);
  fireEvent.press(await screen.findByLabelText('솔밭 파크골프, 빈 타석 2개'));
  await sees('비어 있음');
});

test('only Android goes without the map when the build has no key', async () => {
  Constants.expoConfig.extra.hasAndroidMapsKey = false;
  await openApp('/venues?view=map', { records });
  await sees(Platform.OS === 'android' ? '빈 타석 2개' : '확대');
  expect(screen.queryAllByText('지도')).toHaveLength(Platform.OS === 'android' ? 0 : 1);
});

test('before opening, the venue’s page calls no bay free, and dials its number', async () => {
  await openApp('/venues/venue');
  await sees('2번 · 프리미엄');
  await sees('오늘 오전 9:00에 열어요');
  expect(screen.queryByText('비어 있음')).toBeNull();
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  await tap('전화하기');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:0530000012');
});

test('a stored directory opens whole, and one with a part missing or cut short starts afresh', async () => {
  await openApp('/venues/venue');
  await sees('2번 · 프리미엄');
  const directory = {
    listings: manyVenues(600, 0).map(listingOf),
    complete: true,
    readThrough: 8,
    lookedBackAt: 9,
  };
  for (const damage of [AsyncStorage.removeItem, (key) => AsyncStorage.setItem(key, '[["')]) {
    await storeDirectory(member.id, directory, EMPTY_DIRECTORY);
    expect(await loadDirectory(member.id)).toEqual(directory);
    await damage(`member/${member.id}/venues-1.v1`);
    expect(await loadDirectory(member.id)).toEqual(EMPTY_DIRECTORY);
  }
});

test('a venue that was deleted outright leaves the list once it is opened', async () => {
  const venues = [{ ...venue, updatedAt: 0 }];
  await openApp('/venues', { records: { venues } });
  await sees(venue.name);
  venues.pop();
  await tap(venue.name);
  await sees('찾으시는 내용이 없어요');
  await tap('뒤로');
  await sees('아직 매장이 없어요');
});
