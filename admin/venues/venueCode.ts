// How a 매장코드 names a venue. Stored ids depend on this, so it must never change.
import type { Server } from '@functions/server';
import { readRecord } from '@functions/store/reads';
import { recordId } from '@domain/calls/contract';
import * as v from 'valibot';
import { complain } from '../Complaint';
import { stableId } from '../stableId';
import { compactOf, type Cell } from '../typed/text';

/** Ignores case and spaces, and the zeros that a spreadsheet drops from the front of a number. */
export const codeKeyOf = (code: Cell) => compactOf(code).replace(/^0+(?=\d+$)/, '');

export const venueIdOf = (code: string) => stableId('venue', codeKeyOf(code));

/** By its code, or by the id that records and logs show. */
export async function venueNamed(server: Server, codeOrId: string) {
  return (
    (await readRecord(server, 'venues', venueIdOf(codeOrId))) ??
    (v.is(recordId, codeOrId) ? await readRecord(server, 'venues', codeOrId) : null) ??
    complain(`No venue has the code ${JSON.stringify(codeOrId)}. See list-venues.`)
  );
}
