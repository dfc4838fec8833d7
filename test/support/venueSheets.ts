// Writes venue sheets of invented venues, for tests and benchmarks.
import { Workbook } from 'exceljs';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { unparse } from 'papaparse';
import regions from '../../assets/data/regions.json';

export const SOLBAT = {
  매장코드: '대구-솔밭',
  매장명: '솔밭 파크골프',
  주소: '대구광역시 수성구 솔밭로 12, 2층',
  위도: 35.8582,
  경도: 128.6306,
  전화: '053-000-0012',
  '여는 시간': '09:00',
  '닫는 시간': '22:00',
  '쉬는 요일': '',
  '게임당 분': 15,
  '일반 타석': 2,
  '일반 요금': 5000,
  '프리미엄 타석': 1,
  '프리미엄 요금': 7000,
  '룸 타석': 0,
  '룸 요금': '',
  'VIP 타석': 0,
  'VIP 요금': '',
  사진: '',
};

export const DISTRICTS = regions.flatMap((province) =>
  province.districts.map((district) => ({ ...district, province: province.name })),
);

/** Venues of six bays, spread over every district. */
export const generateVenueRows = (count, prefix = 'v') =>
  Array.from({ length: count }, (_, index) => {
    const { province, name, lat, lon } = DISTRICTS[index % DISTRICTS.length];
    const place = { 주소: `${province} ${name} 견본로 ${index + 1}`, 위도: lat, 경도: lon };
    return {
      ...place,
      매장코드: `${prefix}${index}`,
      매장명: `${name} 파크골프 ${index + 1}호점`,
      '일반 타석': 5,
    };
  });

/** The header, and a row for each set of changes to `SOLBAT`. */
export const rowsOf = (changes = [{}]) => [
  Object.keys(SOLBAT),
  ...changes.map((change) => Object.values({ ...SOLBAT, ...change })),
];

export function createSheetFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'venue-sheets-'));
  const file = (contents, extension = 'csv') => {
    const path = join(folder, `${randomUUID()}.${extension}`);
    writeFileSync(path, contents);
    return path;
  };
  return {
    file,
    csv: (changes?) => file(unparse(rowsOf(changes))),
    async xlsx(fill) {
      const workbook = new Workbook();
      fill(workbook);
      return file(await workbook.xlsx.writeBuffer(), 'xlsx');
    },
    remove: () => rmSync(folder, { recursive: true }),
  };
}
