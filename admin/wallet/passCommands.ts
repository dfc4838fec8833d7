import { everyPassProductAt } from '@domain/queries/operator';
import { GRADES } from '@domain/records/venue';
import type { PassProduct } from '@domain/records/wallet';
import { gradesOnSale } from '@domain/schedule/offers';
import { readRecords } from '@functions/store/reads';
import { transact } from '@functions/store/transact';
import { Option, type Command } from 'commander';
import { complain } from '../Complaint';
import { stableId } from '../stableId';
import { inWon, printTable, type Terminal } from '../terminal';
import { asArgument, idArgument } from '../typed/argument';
import { PIECES, readWholeNumber, WON } from '../typed/numbers';
import { venueNamed } from '../venues/venueCode';

type PassTerms = Pick<PassProduct, 'grade' | 'games' | 'price' | 'validDays'>;

const inWords = ({ venueName, games, grade, price, validDays }: PassProduct) =>
  `${games} ${grade} games at ${venueName} for ${inWon(price)}, valid ${validDays} days`;

export function addPassCommands(program: Command, { out, connect }: Terminal) {
  const upTo = (max: number) => asArgument(readWholeNumber({ min: 1, max }, PIECES));

  program.commandsGroup('Passes:');
  program
    .command('add-pass')
    .description('offer a pass at a venue')
    .argument('<venue>', 'its code')
    .addOption(
      new Option('--grade <grade>', 'it covers cheaper grades too').choices(GRADES).default('standard'),
    )
    .requiredOption('--games <count>', 'the games that it holds', upTo(1000))
    .requiredOption(
      '--price <won>',
      'for all of them',
      asArgument(readWholeNumber({ min: 1000, max: 10_000_000 }, WON)),
    )
    .requiredOption('--valid-days <count>', 'counted from the purchase', upTo(1825))
    .action(async (code: string, { grade, games, price, validDays }: PassTerms) => {
      const server = await connect();
      const { id: venueId } = await venueNamed(server, code);
      const product = await transact(server, async (work) => {
        const venue = await work.require('venues', venueId);
        if (!gradesOnSale(venue).some((onSale) => onSale.grade === grade))
          complain(`${venue.name} has no ${grade} bay.`);
        const id = stableId('pass product', venueId, grade, games, price, validDays);
        return work.put('passProducts', {
          id,
          venueId,
          venueName: venue.name,
          grade,
          games,
          price,
          validDays,
          retired: false,
        });
      });
      out.log(`On sale as ${product.id}: ${inWords(product)}.`);
    });
  program
    .command('retire-pass')
    .description('stop selling a pass; those already bought keep working')
    .argument('<id>', 'as add-pass and list-passes print it', idArgument)
    .action(async (id: string) => {
      const product = await transact(await connect(), async (work) => {
        const stored =
          (await work.find('passProducts', id)) ?? complain('No pass has that id. See list-passes.');
        return work.put('passProducts', { ...stored, retired: true });
      });
      out.log(`No longer on sale: ${inWords(product)}.`);
    });
  program
    .command('list-passes')
    .description("list a venue's passes")
    .argument('<venue>', 'its code')
    .action(async (code: string) => {
      const server = await connect();
      const venue = await venueNamed(server, code);
      const products = await readRecords(server, everyPassProductAt(venue.id));
      printTable(
        out,
        products.map(({ id, grade, games, price, validDays, retired }) => [
          id,
          { grade, games, price, 'valid days': validDays, retired },
        ]),
        `${venue.name} has no passes. See add-pass.`,
      );
    });
}
