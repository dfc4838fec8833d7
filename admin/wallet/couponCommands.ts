import { Option, type Command } from 'commander';
import { complain } from '../Complaint';
import { counted, type Terminal } from '../terminal';
import { asArgument, dayArgument, mobileArgument } from '../typed/argument';
import { PIECES, readWholeNumber, WON } from '../typed/numbers';
import { readText } from '../typed/text';
import { issueCoupons } from './issueCoupons';

const MOST_WON = 1_000_000;

interface CouponOptions {
  title: string;
  amount?: number;
  percent?: number;
  minSpend: number;
  validUntil: string;
  phone?: string;
  all?: true;
}

export function addCouponCommands(program: Command, { out, connect }: Terminal) {
  const wonFrom = (min: number) => asArgument(readWholeNumber({ min, max: MOST_WON }, WON));

  program.commandsGroup('Coupons:');
  program
    .command('issue-coupon')
    .description('give a coupon to one member or all; nobody gets the same one twice')
    .requiredOption('--title <text>', 'what members see', asArgument(readText(40)))
    .option('--amount <won>', 'a discount in won', wonFrom(100))
    .addOption(
      new Option('--percent <number>', 'or a discount in percent')
        .argParser(asArgument(readWholeNumber({ min: 1, max: 100 }, PIECES)))
        .conflicts('amount'),
    )
    .option('--min-spend <won>', 'the least that a booking must cost', wonFrom(0), 0)
    .requiredOption('--valid-until <day>', 'its last day, as YYYY-MM-DD', dayArgument)
    .option('--phone <number>', 'the member who gets it', mobileArgument)
    .addOption(new Option('--all', 'or every member').conflicts('phone'))
    .action(async ({ title, amount, percent, minSpend, validUntil, phone, all }: CouponOptions) => {
      const value = amount ?? percent ?? complain('Give the discount with --amount or --percent.');
      if (!phone && !all) complain('Say who gets the coupon with --phone or --all.');
      const terms = { title, kind: amount ? 'amount' : 'percent', value, minSpend, validUntil } as const;
      let totals = { issued: 0, held: 0 };
      for await (totals of issueCoupons(await connect(), terms, phone)) {
        if (all) out.error(`${counted(totals.issued + totals.held, 'member')} so far`);
      }
      out.log(`Issued to ${counted(totals.issued, 'member')}; ${totals.held} had it already.`);
    });
}
