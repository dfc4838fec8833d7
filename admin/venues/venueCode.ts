// How a 매장코드 names a venue.
import type { Server } from '@functions/server';
import { readRecord } from '@functions/store/reads';
import { recordId } from '@domain/calls/contract';
import * as v from 'valibot';
import { complain } from '../Complaint';
import { stableId } from '../stableId';
import { compactOf, readText, type Cell } from '../typed/text';

/** Excel saves 1-2 as a date and a long number as 1.23E+11. Taken as a code, either would add the venue again. */
const REWRITTEN_BY_EXCEL = /^(\d\d?월\d\d?일|\d(\.\d+)?e\+\d+)$/;

export const readCode = (cell: Cell) =>
  REWRITTEN_BY_EXCEL.test(compactOf(cell))
    ? complain('was rewritten by the spreadsheet; format the cell as text and type it again')
    : readText(64)(cell);

/** Ignores case and spaces, and the zeros that a spreadsheet drops from the front of a number. */
export const codeKeyOf = (code: Cell) => compactOf(code).replace(/^0+(?=\d+$)/, '');

/** Stored venues are found by this, so it must never change. */
export const venueIdOf = (code: string) => stableId('venue', codeKeyOf(code));

/** By its code, or by the id that records and logs show. */
export async function venueNamed(server: Server, codeOrId: string) {
  return (
    (await readRecord(server, 'venues', venueIdOf(codeOrId))) ??
    (v.is(recordId, codeOrId) ? await readRecord(server, 'venues', codeOrId) : null) ??
    complain(`No venue has the code ${JSON.stringify(codeOrId)}. See list-venues.`)
  );
}
