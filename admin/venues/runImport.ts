// `import-venues`, and what it tells the operator.
import { everySheetEntry } from '@domain/queries/operator';
import type { Server } from '@functions/server';
import { readPages } from '@functions/store/reads';
import { readVenueSheet } from '../sheet/readVenueSheet';
import type { SheetVenue } from '../sheet/venueOfRow';
import { counted, type Terminal } from '../terminal';
import { importVenues, type Outcome } from './importVenues';
import { venueIdOf } from './venueCode';

const PROGRESS_STEPS = 10;
const CODES_SHOWN = 20;

const linesOf = ({ sheet, result, changes, kept }: Outcome) => [
  `${result}: ${sheet.code} ${sheet.name}`,
  ...changes.map((change) => `  ${change}`),
  ...kept.map((what) => `  kept ${what}`),
];

function progressReport(out: Terminal['out'], total: number) {
  let done = 0;
  const step = () => Math.floor((done * PROGRESS_STEPS) / total);
  return (outcomes: Outcome[]) => {
    const news = outcomes.filter(({ result, kept }) => result !== 'unchanged' || kept.length > 0);
    if (news.length > 0) out.log(news.flatMap(linesOf).join('\n'));
    const stepBefore = step();
    done += outcomes.length;
    if (step() > stepBefore) out.error(`${done} of ${total}`);
  };
}

async function codesLeftOut(server: Server, sheets: SheetVenue[]) {
  const inSheet = new Set(sheets.map(({ code }) => venueIdOf(code)));
  const codes: string[] = [];
  for await (const page of readPages(server, everySheetEntry())) {
    codes.push(...page.flatMap(({ id, code }) => (inSheet.has(id) ? [] : code)));
  }
  return codes.sort();
}

export async function runImport({ out, connect }: Terminal, path: string, { check = false, dryRun = false }) {
  const sheets = await readVenueSheet(path);
  if (check) return out.log(JSON.stringify(sheets, null, 2));

  const server = await connect();
  const leftOut = await codesLeftOut(server, sheets);
  const outcomes = await importVenues(server, sheets, {
    dryRun,
    onBatch: progressReport(out, sheets.length),
  });

  if (leftOut.length > 0) {
    const codes = leftOut.slice(0, CODES_SHOWN).join(', ') + (leftOut.length > CODES_SHOWN ? ', …' : '');
    out.log(`Left alone ${counted(leftOut.length, 'venue')} that the sheet lacks: ${codes}`);
  }
  const count = (result: Outcome['result']) =>
    `${outcomes.filter((outcome) => outcome.result === result).length} ${result}`;
  const totals = `${count('new')}, ${count('changed')}, ${count('unchanged')}.`;
  out.log(dryRun ? `Dry run: ${totals} Nothing was written.` : `Imported: ${totals}`);
}
