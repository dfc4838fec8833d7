import { encode } from 'iconv-lite';
import { unparse } from 'papaparse';
import { readVenueSheet } from '../../admin/sheet/readVenueSheet';
import { createSheetFolder, DISTRICTS, generateVenueRows, rowsOf, SOLBAT } from '../support/venueSheets';

const { file, csv, xlsx, remove } = createSheetFolder();
afterAll(remove);

const READ = {
  code: '대구-솔밭',
  name: '솔밭 파크골프',
  address: '대구광역시 수성구 솔밭로 12, 2층',
  lat: 35.8582,
  lon: 128.6306,
  phone: '053-000-0012',
  openTime: '09:00',
  closeTime: '22:00',
  daysOff: [],
  minutesPerGame: 15,
  pricePerGame: { standard: 5000, premium: 7000 },
  bayCounts: { standard: 2, premium: 1 },
  photos: [],
};
const [HEADER, ROW] = rowsOf([{ '일반 요금': '5,000원', '프리미엄 요금': '7,000원' }]);
const PLAIN = unparse([HEADER, ROW]);
const ENGLISH =
  'Code,Name,Address,Latitude,Longitude,Phone,Open time,Close time,Days off,minutes_per_game,Standard bays,Standard price (KRW),Premium bays,Premium price,Room bays,Room price,VIP bays,VIP price,Photos';
const titled = (delimiter) => `매장 목록, 2027년, 1월\n\n${unparse([HEADER, [], ROW], { delimiter })}\n\n`;

describe('a sheet as offices save it', () => {
  test.each([
    ['UTF-8', PLAIN],
    ['a byte-order mark', `\ufeff${PLAIN}`],
    ['CP949', encode(PLAIN, 'cp949')],
    ["Excel's Unicode text", encode(titled('\t'), 'utf16')],
    ['Hangul in separate letters, as on a Mac', PLAIN.normalize('NFD')],
    ['a title and empty rows', titled(',')],
    ['semicolons under a title with commas', titled(';')],
    ['tabs in CP949', encode(titled('\t'), 'cp949')],
    ['old Mac line ends', PLAIN.replaceAll('\n', '')],
    [
      'other column order and a column of notes',
      unparse([[...HEADER, '비고'].reverse(), [...ROW, '새\n매장'].reverse()]),
    ],
    ['English headers in CP949', encode(`${ENGLISH}\n${unparse([ROW])}`, 'cp949')],
    ['a row of totals', unparse([HEADER, ROW, ['합 계', '1곳', '', '', '', '', '', '', '', '', 2]])],
    ['the header repeated for printing', unparse([HEADER, ROW, HEADER])],
  ])('%s', async (_form, contents) => {
    expect(await readVenueSheet(file(contents))).toEqual([READ]);
  });

  test('syllables that only CP949 has', async () => {
    const [venue] = await readVenueSheet(file(encode(PLAIN.replace('솔밭 파크', '똠방 파크'), 'cp949')));
    expect(venue.name).toBe('똠방 파크골프');
  });

  test('the template', async () => {
    expect(await readVenueSheet('docs/venues-template.csv')).toMatchObject([
      { bayCounts: { standard: 3, premium: 1, room: 1, VIP: 1 }, photos: { length: 2 } },
      { closeTime: '02:00', daysOff: [1, 2] },
    ]);
  });

  test('a workbook with a title, formulas, styled text, a link and time cells', async () => {
    const photo = 'https://example.com/front.jpg';
    const path = await xlsx((workbook) => {
      workbook.addWorksheet('안내').addRow(['둘째 시트에 적어 주세요']);
      const sheet = workbook.addWorksheet('매장');
      const first = {
        매장명: { richText: [{ text: '솔밭 ', font: { bold: true } }, { text: '파크골프' }] },
        '프리미엄 요금': { formula: 'L4+2000', result: 7000 },
        '룸 타석': { formula: '1-1', result: 0 },
        '룸 요금': 9000,
        사진: { text: photo, hyperlink: photo },
      };
      const changes = [
        { ...first, '여는 시간': 9 / 24, '닫는 시간': 22 / 24 },
        { 매장코드: 7, '여는 시간': 9.5 / 24, '닫는 시간': 1 },
      ];
      sheet.addRows([['매장 목록'], [], ...rowsOf(changes)]);
      sheet.mergeCells('A1:S1');
      for (const [cell, format] of Object.entries({ G4: 'h:mm', H4: 'AM/PM h:mm', H5: '[h]:mm:ss' })) {
        sheet.getCell(cell).numFmt = format;
      }
    });
    expect(await readVenueSheet(path)).toEqual([
      { ...READ, photos: [photo] },
      { ...READ, code: '7', openTime: '09:30', closeTime: '00:00' },
    ]);
  });

  test('every shown worksheet with the header is read, and named in a problem', async () => {
    const withTabs = (second) =>
      xlsx((workbook) => {
        workbook.addWorksheet('대구').addRows(rowsOf());
        workbook.addWorksheet('경북').addRows(rowsOf([second]));
        workbook.addWorksheet('작년', { state: 'hidden' }).addRows(rowsOf());
      });
    expect(await readVenueSheet(await withTabs({ 매장코드: '경북-1' }))).toHaveLength(2);
    await expect(readVenueSheet(await withTabs({}))).rejects.toThrow('Row 2 of "경북", column 매장코드');
  });

  test('every district and the far islands are in Korea', async () => {
    const islands = [
      [37.2417, 131.8656],
      [33.1185, 126.2673],
      [37.9667, 124.6667],
      [34.0728, 125.1168],
    ];
    const changes = [
      ...generateVenueRows(DISTRICTS.length),
      ...islands.map(([위도, 경도]) => ({ 매장코드: 위도, 위도, 경도 })),
    ];
    expect(await readVenueSheet(csv(changes))).toHaveLength(DISTRICTS.length + 4);
  });
});

describe.each([
  [
    '여는 시간',
    'openTime',
    '09:00',
    ['9:00', '9', '0900', '9시', '오전 9시', '오전 9:00:00', '9:00 AM', '０９：００'],
  ],
  ['여는 시간', 'openTime', '12:30', ['오후 12:30', '낮 12시 반', '12시 30분']],
  ['닫는 시간', 'closeTime', '22:00', ['오후 10시', '밤 10시', '10 PM', '22시', '오후 22:00', '22:00:00']],
  ['닫는 시간', 'closeTime', '00:00', ['24:00', '24:00:00', '24시', '자정', '밤 12시', '오전 12:00']],
  ['닫는 시간', 'closeTime', '02:00', ['2:00', '새벽 2시', '밤 2시', '익일 02:00', '26:00']],
  ['닫는 시간', 'closeTime', '06:00', ['06:00', '오전 6시']],
  ['쉬는 요일', 'daysOff', [], ['-', '없음', '연중무휴']],
  ['쉬는 요일', 'daysOff', [1], ['월', '월요일', '매주 월요일 휴무', 'Mon', 'Monday']],
  ['쉬는 요일', 'daysOff', [0, 6], ['토, 일', '토일', '토요일/일요일', '토~일', 'Saturday Sunday']],
  ['쉬는 요일', 'daysOff', [1, 2, 3], ['월~수', 'Mon-Wed']],
  ['게임당 분', 'minutesPerGame', 15, ['', '15분', '15.0']],
  ['일반 요금', 'pricePerGame', READ.pricePerGame, ['5,000', '5000 원', '₩5,000', '\\5,000', '￦5,000']],
  ['일반 타석', 'bayCounts', READ.bayCounts, ['2개', '2타석']],
  ['룸 타석', 'bayCounts', READ.bayCounts, ['', '-', '없음']],
  ['전화', 'phone', '053-000-0012', ['0530000012', '053)000-0012', '053.000.0012', '+82 53 000 0012']],
  ['전화', 'phone', '02-0000-0030', ['0200000030']],
  ['전화', 'phone', '0507-0000-0030', ['0507 0000 0030']],
  ['전화', 'phone', '1588-0000', ['15880000']],
  ['매장명', 'name', READ.name, [' 솔밭\u00a0파크골프 ', '솔밭\n파크골프', '솔밭\u200b 파크골프']],
  [
    '사진',
    'photos',
    ['https://a.example/1', 'https://a.example/2'],
    ['https://a.example/1\nhttps://a.example/2', 'https://a.example/1,https://a.example/2'],
  ],
])('%s gives the %s %j', (column, field, value, spellings) => {
  test.each(spellings)('from %j', async (typed) => {
    expect(await readVenueSheet(csv([{ [column]: typed }]))).toEqual([{ ...READ, [field]: value }]);
  });
});

describe('a bad row is named with its row, column and cause', () => {
  test.each([
    [{ 위도: 33.59, 경도: 130.4 }, '위도: "33.59" with longitude 130.4 is outside Korea'],
    [
      { 위도: SOLBAT.경도, 경도: SOLBAT.위도 },
      '위도: "128.6306" is a longitude: latitude and longitude are swapped',
    ],
    [{ 경도: '128,6306' }, '경도: "128,6306" is not in decimal degrees'],
    [{ '일반 요금': '' }, '일반 요금: it gives no price'],
    [{ '일반 요금': '5.000' }, '일반 요금: "5.000" is not a whole number'],
    [{ '일반 요금': '5,000~7,000' }, '일반 요금: "5,000~7,000" is not a whole number'],
    [{ '프리미엄 타석': '' }, '프리미엄 타석: it is empty beside a price'],
    [{ '일반 타석': 2.5 }, '일반 타석: "2.5" is not a whole number'],
    [{ '일반 타석': 0, '프리미엄 타석': 0 }, '일반 타석: "0" leaves the venue with no bay'],
    [{ 매장코드: '대구-솔밭 ' }, '매장코드: "대구-솔밭" is a repeated code. Row 3 has it too'],
    [{ 매장코드: '01월 02일' }, '매장코드: "01월 02일" was rewritten by the spreadsheet'],
    [{ 매장코드: '1.23E+11' }, '매장코드: "1.23E+11" was rewritten by the spreadsheet'],
    [{ 매장명: '' }, '매장명: it is empty'],
    [{ 매장명: '#N/A' }, '매장명: "#N/A" is a spreadsheet error'],
    [{ 매장명: '\u001b[31m솔밭' }, '매장명: "\\u001b[31m솔밭" holds a damaged or control character'],
    [{ 전화: 530000012 }, '전화: "530000012" has lost its leading 0'],
    [{ '여는 시간': '9.30' }, '여는 시간: "9.30" is not a time'],
    [{ '여는 시간': '오전 21시' }, '여는 시간: "오전 21시" is not in the 오전 hours'],
    [{ '닫는 시간': '10시' }, '닫는 시간: "10시" could be by day or at night'],
    [{ '닫는 시간': '오후 12시' }, '닫는 시간: "오후 12시" could be by day or at night'],
    [{ '쉬는 요일': '둘째 월요일' }, '쉬는 요일: "둘째 월요일" is not weekly days'],
    [{ '쉬는 요일': '공휴일' }, '쉬는 요일: "공휴일" is not weekly days'],
    [{ 사진: 'http://a.example/1' }, '사진: "http://a.example/1" is not https:// addresses'],
  ])('%j', async (change, message) => {
    const [header, good, bad] = rowsOf([{}, { 매장코드: 'other', ...change }]);
    const reading = readVenueSheet(file(unparse([['매장 목록'], header, good, [], bad])));
    await expect(reading).rejects.toThrow(`Row 5, column ${message}`);
    await expect(reading).rejects.toThrow('has 1 problem.');
  });

  test('codes that a spreadsheet would make equal count as repeated', async () => {
    await expect(readVenueSheet(csv([{ 매장코드: '007' }, { 매장코드: 7 }]))).rejects.toThrow(
      'repeated code',
    );
  });

  test('a code that the spreadsheet turned into a date', async () => {
    const rows = rowsOf([{ 매장코드: new Date('2027-01-02') }]);
    const path = await xlsx((workbook) => workbook.addWorksheet('매장').addRows(rows));
    await expect(readVenueSheet(path)).rejects.toThrow(/column 매장코드: .* is a date/);
  });

  test('one run lists up to 100 problems', async () => {
    const { message } = await readVenueSheet(
      csv(generateVenueRows(150).map((row) => ({ ...row, 전화: '' }))),
    ).catch((error) => error);
    expect(message.split('\n')).toHaveLength(101);
    expect(message).toContain('150 problems; these are the first 100');
  });
});

describe('a bad file is refused with its cause', () => {
  test.each([
    ['The file is empty', () => file('')],
    ['a header and no venues', () => csv([])],
    ['No header in the first 30 rows', () => file(unparse([ROW]))],
    ['Row 1: the header lacks 룸 타석 (room bays)', () => file(PLAIN.replace('룸 타석', '방 타석'))],
    ['Row 1: the header repeats 전화 (phone)', () => file(PLAIN.replace('사진', '사진,전화번호'))],
    ['Row 2 has more cells than the header', () => file(PLAIN.replace('"7,000원"', '7,000원'))],
    ['Row 3 has no address, phone or hours', () => file(`${PLAIN}\r\n※ 부가세 포함`)],
    ['Row 3: Quoted field unterminated', () => file(`${PLAIN}\r\n"cut short`)],
    ['The workbook cannot be opened', () => file(PLAIN, 'xlsx')],
    ['Save the sheet as .xlsx or .csv', () => file(PLAIN, 'xls')],
    ['no such file', () => 'no-such-sheet.csv'],
    ['larger than 20 MB', () => file(Buffer.alloc(20_000_001))],
    ['more than 20,000 rows', () => file(`${PLAIN}${'\nx'.repeat(20_000)}`)],
    ['more than 20,000 rows', () => file(`${PLAIN}${'\nx'.repeat(5_000_000)}`)],
    [
      'more than 20,000 rows',
      () => xlsx((workbook) => workbook.addWorksheet('매장').addRows(Array(22_000).fill([1]))),
    ],
  ])('%s', async (message, write) => {
    await expect(readVenueSheet(await write())).rejects.toThrow(message);
  });
});
