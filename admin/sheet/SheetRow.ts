import { complain, Complaint } from '../Complaint';
import { isEmpty, textOf, type Cell } from '../typed/text';
import { bothNamesOf, columnNamedBy, COLUMNS, headerIndexOf, type Column } from './columns';
import type { Table } from './readTables';

const QUOTED_LENGTH = 60;

interface Header {
  cells: Cell[];
  columns: (Column | undefined)[];
}

/** A row under its header. It gathers its problems, so that one run reports them all. */
export class SheetRow {
  readonly problems: string[] = [];

  constructor(
    readonly place: string,
    private readonly header: Header,
    readonly cells: Cell[],
  ) {}

  /** A separator inside an unquoted value has pushed the last cells past the header. */
  get overflows() {
    const excess = this.cells.slice(this.header.cells.length);
    return this.problems.length > 0 ? excess.length > 0 : !excess.every(isEmpty);
  }

  cell(column: Column) {
    return this.cells[this.header.columns.indexOf(column)] ?? '';
  }

  /** Undefined when the reader complains. */
  read<Value>(column: Column, reader: (cell: Cell) => Value) {
    try {
      return reader(this.cell(column));
    } catch (error) {
      if (!(error instanceof Complaint)) throw error;
      this.fault(column, isEmpty(this.cell(column)) ? 'is empty' : error.message);
      return undefined;
    }
  }

  fault(column: Column, cause: string) {
    const name = textOf(this.header.cells[this.header.columns.indexOf(column)] ?? '');
    const text = textOf(this.cell(column)).slice(0, QUOTED_LENGTH);
    this.problems.push(`${this.place}, column ${name}: ${text ? JSON.stringify(text) : 'it'} ${cause}.`);
  }
}

/** The rows under a table's header; none if it has no header. */
export function sheetRowsOf({ tab, rows }: Table): SheetRow[] {
  const placeOf = (index: number) => `Row ${index + 1}${tab ? ` of ${JSON.stringify(tab)}` : ''}`;
  const headerIndex = headerIndexOf(rows);
  const cells = rows[headerIndex];
  if (!cells) return [];
  const header = { cells, columns: cells.map(columnNamedBy) };

  // Every column is required: read as empty, a misspelt one would take every venue's bays or photos away.
  const timesNamed = (column: Column) => header.columns.filter((named) => named === column).length;
  const refuseColumns = (columns: Column[], cause: string) => {
    if (columns.length === 0) return;
    complain(`${placeOf(headerIndex)}: the header ${cause} ${columns.map(bothNamesOf).join(', ')}.`);
  };
  refuseColumns(
    COLUMNS.filter((column) => timesNamed(column) === 0),
    'lacks',
  );
  refuseColumns(
    COLUMNS.filter((column) => timesNamed(column) > 1),
    'repeats',
  );

  const repeatsHeader = (row: SheetRow) =>
    COLUMNS.every((column) => columnNamedBy(row.cell(column)) === column);
  return rows
    .flatMap((row, index) =>
      index > headerIndex && !row.every(isEmpty) ? new SheetRow(placeOf(index), header, row) : [],
    )
    .filter((row) => !repeatsHeader(row));
}
