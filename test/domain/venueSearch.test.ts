import { betterFix } from '@domain/venue/fix';
import { listingOf } from '@domain/venue/listing';
import { readAddress } from '@domain/venue/regions';
import { matching, nearestFirst } from '@domain/venue/search';
import { assemble, disassemble } from 'es-hangul';
import fc from 'fast-check';
import { sketchVenue } from '../../dev/sample/sketchVenue';

const listings = [
  ['솔밭 파크골프', '대구광역시 수성구 들안로 12, 2층'],
  ['은행나무 스크린', '대구 달서구 월배로 3 (상인동)'],
  ['갈매기 파크골프', '부산광역시 해운대구 좌동로 5'],
  ['달빛 GOLF 2호점', '경상북도 경주시 원화로 8'],
  ['해맞이 (A&B)', '경북 포항시 남구 중앙로 1'],
  ['광명 괜찮은 뜰'.normalize('NFD'), '인천광역시 검단구 완정로 9'],
].map(([name, address]) => listingOf(sketchVenue({ name, address })));
const found = (typed) =>
  matching(nearestFirst(listings, null), typed).map(({ listing }) => listing.name.split(' ')[0]);

test.each([
  ['솔밭파크골프', ['솔밭']],
  ['  솔 밭 ', ['솔밭']],
  ['수 성구', ['솔밭']],
  ['솔밭'.normalize('NFD'), ['솔밭']],
  ['golf2', ['달빛']],
  ['ＧＯＬＦ', ['달빛']],
  ['(a&b', ['해맞이']],
  ['ㅅㅂ', ['솔밭']],
  ['솔ㅂㅍㅋ', ['솔밭']],
  ['ㅄ', ['갈매기']],
  ['솗', ['솔밭']],
  ['솔ㅂㆍ', ['솔밭']],
  ['팤', ['갈매기', '솔밭']],
  ['경북', ['달빛', '해맞이']],
  ['경상북도', ['달빛', '해맞이']],
  ['경상북도포항', ['해맞이']],
  ['대구', ['솔밭', '은행나무']],
  ['대구시 달서구', ['은행나무']],
  ['파크 대구', ['솔밭']],
  ['상인동', ['은행나무']],
  ['인천 서구', ['광명']],
  ['daegu', ['솔밭', '은행나무']],
  ['Suseong-gu', ['솔밭']],
  ['부산 솔밭', []],
  ['소밭', []],
  ['⛳', []],
])('"%s" finds %j', (typed, names) => expect(found(typed)).toEqual(names));

test.each(['솔밭파크골프', '광명괜찮은뜰', '은행나무스크린'])('%s is found after every key of it', (name) => {
  const keys = [...disassemble(name)];
  for (let count = 1; count <= keys.length; count += 1)
    expect(found(assemble(keys.slice(0, count)))).toContain(found(name)[0]);
});

test('nothing that can be typed is taken as a pattern', () => {
  expect(found('솔.*프')).toEqual(found('솔 프'));
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (typed) => {
      expect(found(`없는곳 ${typed}`)).toEqual([]);
    }),
  );
  expect(found('ㄱ'.repeat(100_000))).toEqual([]);
});

test('acceptance 2: the venue at 1 km comes before the one at 5 km', () => {
  const northBy = (km) => listingOf(sketchVenue({ name: `${9 - km}`, lat: 35 + km / 111.32, lon: 128 }));
  const ordered = nearestFirst([northBy(5), northBy(1)], { lat: 35, lon: 128 });
  expect(ordered.map(({ metres }) => Math.round(metres))).toEqual([1000, 5000]);
});

test.each([
  ['대구광역시  수성구 들안로 1', [35.8, 128.6], '대구 수성구', '대구 수성구 들안로 1'],
  ['세종특별자치시 한누리대로 2', [36.5, 127.3], '세종 세종시', '세종 한누리대로 2'],
  ['전남광주통합특별시 북구 용봉로 3', [35.2, 126.9], '광주 북구', '광주 북구 용봉로 3'],
  ['전남광주통합특별시 순천시 장명로 4', [35, 127.5], '전남 순천시', '전남 순천시 장명로 4'],
  ['인천광역시 서구 완정로 5', [37.61, 126.66], '인천 검단구', '인천 서구 완정로 5'],
  ['고성군 간성읍 6', [38.4, 128.5], '강원 고성군', '고성군 간성읍 6'],
  ['광주시 오포로 7', [37.4, 127.2], '경기 광주시', '광주시 오포로 7'],
  ['시장 옆 2층', [36, 128], null, '시장 옆 2층'],
])('the address %s', (typed, [lat, lon], regionId, address) =>
  expect(readAddress(typed, { lat, lon })).toEqual({ regionId, address }),
);

test('a position outlasts a slow second look, but not a withdrawn permission', () => {
  const known = { point: { lat: 35, lon: 128 } };
  expect(betterFix(known, { trouble: 'noFix' })).toBe(known);
  expect(betterFix(known, { trouble: 'denied' })).toEqual({ trouble: 'denied' });
});
