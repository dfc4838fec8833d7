import type { SheetSettings } from '@domain/records/operator';
import { GRADES, type Grade, type Venue } from '@domain/records/venue';
import { GAME_MINUTES, GAME_PRICE } from '@domain/staff/venueSettings';
import { readClockTime, readClosingTime } from '../typed/clockTime';
import { readPhotos, readVenuePhone } from '../typed/contact';
import { MINUTES, PIECES, readDegrees, readWholeNumber, WON } from '../typed/numbers';
import { compactOf, isEmpty, readText, saysNone, type Cell } from '../typed/text';
import { readDaysOff } from '../typed/weekdays';
import { readCode } from '../venues/venueCode';
import { isInKorea } from './korea';
import type { SheetRow } from './SheetRow';

const USUAL_MINUTES_PER_GAME = 15;
/** Rows of totals, units or notes leave all of these empty. */
const VENUES_ONLY = ['address', 'phone', 'openTime', 'closeTime'] as const;
const BAYS_OF_A_GRADE = { min: 0, max: 50 };

export interface SheetVenue
  extends SheetSettings, Pick<Venue, 'name' | 'address' | 'lat' | 'lon' | 'phone' | 'photos'> {
  code: string;
  bayCounts: Partial<Record<Grade, number>>;
}

const isTotalsLabel = (cell: Cell) => /^([합총소]?계|총합계?|(sub)?total)$/.test(compactOf(cell));

const readBayCount = (cell: Cell) => (saysNone(cell) ? 0 : readWholeNumber(BAYS_OF_A_GRADE, PIECES)(cell));
const readGameMinutes = (cell: Cell) =>
  saysNone(cell) ? USUAL_MINUTES_PER_GAME : readWholeNumber(GAME_MINUTES, MINUTES)(cell);

function pointOf(row: SheetRow) {
  const lat = row.read('lat', readDegrees);
  const lon = row.read('lon', readDegrees);
  if (lat !== undefined && lon !== undefined && !isInKorea(lat, lon)) {
    const swapped = isInKorea(lon, lat);
    row.fault(
      'lat',
      swapped
        ? 'is a longitude: latitude and longitude are swapped'
        : `with longitude ${lon} is outside Korea`,
    );
  }
  return { lat, lon };
}

function gradesOf(row: SheetRow) {
  const grades: Pick<SheetVenue, 'pricePerGame' | 'bayCounts'> = { pricePerGame: {}, bayCounts: {} };
  const counts = GRADES.map((grade) => {
    const [bays, price] = [`${grade}Bays`, `${grade}Price`] as const;
    const count = row.read(bays, readBayCount);
    const priced = !saysNone(row.cell(price));
    if (priced && isEmpty(row.cell(bays))) row.fault(bays, 'is empty beside a price; write 0 for no bays');
    if (count && !priced) row.fault(price, 'gives no price, though the venue has bays of this grade');
    if (count && priced) {
      grades.bayCounts[grade] = count;
      grades.pricePerGame[grade] = row.read(price, readWholeNumber(GAME_PRICE, WON));
    }
    return count;
  });
  if (counts.every((count) => count === 0))
    row.fault('standardBays', 'leaves the venue with no bay of any grade');
  return grades;
}

/** Null for a row of totals, and when the row has problems, which it then holds. */
export function venueOfRow(row: SheetRow): SheetVenue | null {
  if (VENUES_ONLY.every((column) => saysNone(row.cell(column)) || isTotalsLabel(row.cell(column)))) {
    if (!row.cells.some(isTotalsLabel)) {
      row.problems.push(
        `${row.place} has no address, phone or hours. Fill them in or, if it is a note, delete it.`,
      );
    }
    return null;
  }
  const venue: { [Field in keyof SheetVenue]: SheetVenue[Field] | undefined } = {
    code: row.read('code', readCode),
    name: row.read('name', readText(60)),
    address: row.read('address', readText(200)),
    ...pointOf(row),
    phone: row.read('phone', readVenuePhone),
    openTime: row.read('openTime', readClockTime),
    closeTime: row.read('closeTime', readClosingTime),
    daysOff: row.read('daysOff', readDaysOff),
    minutesPerGame: row.read('minutesPerGame', readGameMinutes),
    ...gradesOf(row),
    photos: row.read('photos', readPhotos),
  };
  if (row.overflows) {
    row.problems.unshift(
      `${row.place} has more cells than the header. Put a value with a comma in quotes, with no space before them.`,
    );
  }
  return row.problems.length === 0 ? (venue as SheetVenue) : null;
}
