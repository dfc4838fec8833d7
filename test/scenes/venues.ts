import { shiftDay } from '@domain/time';
import { tapping } from '../e2e/support/steps';
import { closeBay } from '../support/closeBay';
import { at, TODAY } from '../support/stack';

export async function prepare({ stage, home, neighbours }) {
  await closeBay(stage, home, home.bays[2], at('18:00'), 'repair');
  const small = await stage.addVenue({ name: '오솔길 스크린', lat: 35.846, lon: 128.69 });
  await stage.book(neighbours[0], small, at('14:10'), { games: 4 });
  return {
    newcomer: await stage.addMember({ nickname: '새내기' }),
    hidden: await stage.addVenue({ name: '옛터 스크린', hidden: true }),
    resting: await stage.addVenue({
      name: '수성못 푸른 소나무 프리미엄 스크린 파크골프 아카데미 본점',
      address: '대구광역시 수성구 견본로 1234번길 56, 푸른소나무 복합문화센터 지하 1층 101호',
      lat: 35.81,
      lon: 128.66,
      grades: ['premium', 'VIP'],
      pricePerGame: { premium: 125_000, VIP: 250_000 },
      openTime: '11:00',
      closeTime: '02:00',
      daysOff: [1, 4],
      closedDates: [shiftDay(TODAY, 1), shiftDay(TODAY, 9)],
    }),
  };
}

const context = { permissions: ['geolocation'], geolocation: { latitude: 35.845, longitude: 128.645 } };
const denied = { permissions: [] };
const list = { route: 'VenueSearch', path: () => '/venues', context };
const map = { ...list, path: () => '/venues?view=map' };
const detailOf = (venue) => ({ route: 'VenueDetail', path: (set) => `/venues/${set[venue].id}` });

const searching = (words, outcome) => async (phone) => {
  await phone.field('매장 이름이나 동네').fill(words);
  await phone.sees(outcome);
};

export const scenes = [
  { name: 'home-nearby', route: 'Home', context },
  { name: 'list', ...list, states: true },
  { name: 'found', ...list, act: searching('ㅅㄴㅁ', '찾았어요') },
  { name: 'no-match', ...list, act: searching('없는 이름', '맞는 매장이 없어요') },
  { name: 'before-asking', ...list, context: {}, as: 'newcomer' },
  { name: 'location-denied', ...list, context: denied },
  { name: 'in-a-region', ...list, context: denied, act: tapping('서울', '영등포구') },
  { name: 'provinces', ...list, act: tapping(/찾을 곳 바꾸기/) },
  { name: 'districts', ...list, act: tapping(/찾을 곳 바꾸기/, '경기') },
  { name: 'map', states: true, ...map },
  { name: 'map-of-the-country', ...map, context: {}, as: 'newcomer' },
  { name: 'detail', ...detailOf('home'), states: true },
  { name: 'detail-day-off', ...detailOf('resting') },
  { name: 'detail-hidden', ...detailOf('hidden') },
];
