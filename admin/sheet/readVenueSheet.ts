import { complain } from '../Complaint';
import { counted } from '../terminal';
import { codeKeyOf } from '../venues/venueCode';
import { bothNamesOf, COLUMNS, HEADER_WITHIN, headerIndexOf } from './columns';
import { MAX_VENUES, readTables, refuseLongSheet } from './readTables';
import { sheetRowsOf, type SheetRow } from './SheetRow';
import { venueOfRow, type SheetVenue } from './venueOfRow';

const PROBLEMS_SHOWN = 100;

function faultRepeatedCodes(rows: SheetRow[]) {
  const firstUses = new Map<string, SheetRow>();
  for (const row of rows) {
    const key = codeKeyOf(row.cell('code'));
    const first = firstUses.get(key);
    if (first) row.fault('code', `is a repeated code. ${first.place} has it too`);
    else if (key) firstUses.set(key, row);
  }
}

/** Every venue in the file, or a complaint that lists what is wrong with it. */
export async function readVenueSheet(path: string): Promise<SheetVenue[]> {
  const tables = await readTables(path);
  if (tables.every(({ rows }) => headerIndexOf(rows) < 0)) {
    complain(
      `No header in the first ${HEADER_WITHIN} rows. It names ${COLUMNS.map(bothNamesOf).join(', ')}.`,
    );
  }
  const rows = tables.flatMap(sheetRowsOf);
  if (rows.length === 0) complain('The sheet has a header and no venues.');
  if (rows.length > MAX_VENUES) refuseLongSheet();

  const venues = rows.flatMap((row) => venueOfRow(row) ?? []);
  faultRepeatedCodes(rows);
  const problems = rows.flatMap((row) => row.problems);
  if (problems.length === 0) return venues;
  const shown = problems.length > PROBLEMS_SHOWN ? `; these are the first ${PROBLEMS_SHOWN}` : '';
  const total = `The sheet has ${counted(problems.length, 'problem')}${shown}. Nothing was written.`;
  return complain([...problems.slice(0, PROBLEMS_SHOWN), total].join('\n'));
}
