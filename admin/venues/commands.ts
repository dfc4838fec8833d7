import { everySheetEntry, everyVenue } from '@domain/queries/operator';
import { storeVenue } from '@functions/schedules/storeVenue';
import { withVenueBook } from '@functions/schedules/withVenueBook';
import { readRecords } from '@functions/store/reads';
import { Option, type Command } from 'commander';
import { resolve } from 'node:path';
import { printTable, type Terminal } from '../terminal';
import { runImport } from './runImport';
import { venueNamed } from './venueCode';

export function addVenueCommands(program: Command, terminal: Terminal) {
  const { out, connect } = terminal;
  const setHidden = (hidden: boolean, news: string) => async (code: string) => {
    const server = await connect();
    const { id, name } = await venueNamed(server, code);
    await withVenueBook(server, id, async (book) => {
      if (book.venue.hidden !== hidden) await storeVenue(book, { ...book.venue, hidden });
    });
    out.log(`${name} ${news}`);
  };

  program.commandsGroup('Venues:');
  program
    .command('import-venues')
    .description('create and update venues and their bays from a sheet')
    .argument('<file>', 'CSV or XLSX in the columns of docs/venues-template.csv')
    .option('--dry-run', 'show what would change')
    .addOption(new Option('--check', 'print the venues as JSON; needs no project').conflicts('dryRun'))
    // npm runs scripts in the project's root, and keeps the folder that the operator was in.
    .action((file: string, options: { check?: true; dryRun?: true }) =>
      runImport(terminal, resolve(process.env.INIT_CWD ?? '', file), options),
    );
  program
    .command('list-venues')
    .description('list every venue with its code')
    .action(async () => {
      const server = await connect();
      const codes = new Map((await readRecords(server, everySheetEntry())).map(({ id, code }) => [id, code]));
      const venues = await readRecords(server, everyVenue());
      printTable(
        out,
        venues.map(({ id, name, address, bays, hidden }) => [
          codes.get(id) ?? id,
          { name, address, bays: bays.length, hidden },
        ]),
        'There are no venues. See import-venues.',
      );
    });
  program
    .command('hide-venue')
    .description('take a venue out of search and stop bookings from the app')
    .argument('<venue>', 'its code')
    .action(setHidden(true, 'is hidden. Its bookings stand until its staff cancel them.'));
  program
    .command('show-venue')
    .description('undo hide-venue')
    .argument('<venue>', 'its code')
    .action(setHidden(false, 'is shown.'));
}
