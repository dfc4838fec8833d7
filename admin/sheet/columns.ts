// The sheet's columns, and how its header row is recognised.
import { compactOf, type Cell } from '../typed/text';

const bays = (korean: string, english: string) =>
  [`${korean} 타석`, `${english} bays`, `${korean} 타석 수`] as const;
const price = (korean: string, english: string) =>
  [`${korean} 요금`, `${english} price`, `${korean} 가격`] as const;

/** The Korean header, the English one, and other spellings. */
const HEADERS = {
  code: ['매장코드', 'code', 'venue code'],
  name: ['매장명', 'name', 'venue name', '매장 이름'],
  address: ['주소', 'address'],
  lat: ['위도', 'latitude', 'lat'],
  lon: ['경도', 'longitude', 'lon', 'lng'],
  phone: ['전화', 'phone', '전화번호'],
  openTime: ['여는 시간', 'open time', 'open', 'opens', 'opening time'],
  closeTime: ['닫는 시간', 'close time', 'close', 'closes', 'closing time'],
  daysOff: ['쉬는 요일', 'days off', 'closed days'],
  minutesPerGame: ['게임당 분', 'minutes per game'],
  standardBays: bays('일반', 'standard'),
  standardPrice: price('일반', 'standard'),
  premiumBays: bays('프리미엄', 'premium'),
  premiumPrice: price('프리미엄', 'premium'),
  roomBays: bays('룸', 'room'),
  roomPrice: price('룸', 'room'),
  VIPBays: bays('VIP', 'VIP'),
  VIPPrice: price('VIP', 'VIP'),
  photos: ['사진', 'photos'],
} as const;

export type Column = keyof typeof HEADERS;
export const COLUMNS = Object.keys(HEADERS) as Column[];
export const bothNamesOf = (column: Column) => `${HEADERS[column][0]} (${HEADERS[column][1]})`;

/** The header is among this many rows at the top. */
export const HEADER_WITHIN = 30;
const FEWEST_IN_HEADER = 3;

const spellingOf = (cell: Cell) => compactOf(cell).replace(/\(.{0,20}\)|[_*-]/g, '');
const BY_SPELLING = new Map(
  COLUMNS.flatMap((column) => HEADERS[column].map((header) => [spellingOf(header), column] as const)),
);

export const columnNamedBy = (cell: Cell) => BY_SPELLING.get(spellingOf(cell));

/** The row that names the most columns, or -1. */
export function headerIndexOf(rows: Cell[][]) {
  const named = rows.slice(0, HEADER_WITHIN).map((row) => row.filter(columnNamedBy).length);
  return named.indexOf(Math.max(FEWEST_IN_HEADER, ...named));
}
