// A CSV or XLSX file as rows of cells.
import { detectFile } from 'chardet';
import { Workbook, type CellValue, type Worksheet } from 'exceljs';
import { decode } from 'iconv-lite';
import { readFile, stat } from 'node:fs/promises';
import { extname } from 'node:path';
import { parse } from 'papaparse';
import { complain, Complaint } from '../Complaint';
import type { Cell } from '../typed/text';
import { HEADER_WITHIN, headerIndexOf } from './columns';

export const MAX_VENUES = 20_000;
const MAX_MEGABYTES = 20;
/** Reading stops here, which leaves room for a title and some empty rows. */
const MAX_ROWS = MAX_VENUES + 1000;
/** One stray format can make a worksheet 16,384 columns wide. */
const MAX_COLUMNS = 200;

export interface Table {
  /** The worksheet's name, in a workbook of several. */
  tab?: string;
  /** Empty rows included, so that a row's place is its number in a spreadsheet. */
  rows: Cell[][];
}

export const refuseLongSheet = () =>
  complain(
    `The sheet has more than ${MAX_VENUES.toLocaleString('en')} rows. Split it, or delete empty rows.`,
  );

async function readCsv(path: string): Promise<Table[]> {
  const text = decode(await readFile(path), String(await detectFile(path, { sampleSize: 2 ** 18 })));
  const lines = text.split(/\r\n?|\n/, MAX_ROWS + 1);
  if (lines.length > MAX_ROWS) refuseLongSheet();
  // The separator is the header's, since a title above it has commas of its own.
  const top = lines.slice(0, HEADER_WITHIN).map((line) => parse<string[]>(line));
  const header = top[headerIndexOf(top.map(({ data }) => data[0] ?? []))];
  if (!header) return [];
  const { data, errors } = parse<string[]>(lines.join('\n'), { delimiter: header.meta.delimiter });
  if (errors[0]) complain(`Row ${(errors[0].row ?? 0) + 1}: ${errors[0].message}.`);
  return [{ rows: data }];
}

function cellOf(value: CellValue): Cell {
  if (value === null || value === undefined) return '';
  if (typeof value === 'boolean') return String(value);
  if (typeof value !== 'object' || value instanceof Date) return value;
  if ('richText' in value) return value.richText.map(({ text }) => text).join('');
  if ('hyperlink' in value) return cellOf(value.text);
  return 'error' in value ? value.error : cellOf(value.result);
}

function rowsOf(worksheet: Worksheet) {
  const { rowCount, columnCount } = worksheet;
  return Array.from({ length: rowCount }, (_, row) =>
    Array.from({ length: Math.min(columnCount, MAX_COLUMNS) }, (_, column) => {
      const cell = worksheet.findCell(row + 1, column + 1);
      return cellOf(cell?.result ?? cell?.value);
    }),
  );
}

async function readWorkbook(path: string): Promise<Table[]> {
  const options = { maxRows: MAX_ROWS, ignoreNodes: ['dataValidations', 'conditionalFormatting'] };
  const { worksheets } = await new Workbook().xlsx.readFile(path, options).catch((error: unknown) => {
    if (String(error).includes('Max row count')) refuseLongSheet();
    return complain('The workbook cannot be opened. Remove any password, or save it as CSV.');
  });
  const shown = worksheets.filter(({ state }) => state !== 'hidden' && state !== 'veryHidden');
  return shown.map((sheet) => ({ tab: shown.length > 1 ? sheet.name : undefined, rows: rowsOf(sheet) }));
}

const READERS: Partial<Record<string, typeof readCsv>> = {
  '.csv': readCsv,
  '.tsv': readCsv,
  '.txt': readCsv,
  '.xlsx': readWorkbook,
};

export async function readTables(path: string) {
  try {
    const { size } = await stat(path);
    if (size === 0) complain('The file is empty.');
    if (size > MAX_MEGABYTES * 1e6) complain(`The file is larger than ${MAX_MEGABYTES} MB. Split it.`);
    const read = READERS[extname(path).toLowerCase()] ?? complain('Save the sheet as .xlsx or .csv.');
    return await read(path);
  } catch (error) {
    throw error instanceof Complaint ? error : new Complaint(`The file cannot be read. ${String(error)}`);
  }
}
