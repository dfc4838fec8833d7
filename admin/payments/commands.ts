import { refundOutstanding } from '@domain/money/payments';
import { everyCounterRefundDue, everyPassRefundDue } from '@domain/queries/operator';
import { paymentsNeedingAPerson } from '@domain/queries/payments';
import type { Payment } from '@domain/records/payment';
import { readRecords } from '@functions/store/reads';
import type { Command } from 'commander';
import { memberInWords } from '../memberInWords';
import { counted, inWon, koreanTimeOf, quoted, type Terminal } from '../terminal';

const troubleWith = (payment: Payment) =>
  refundOutstanding(payment) > 0
    ? `a refund of ${inWon(refundOutstanding(payment))} keeps failing`
    : `unknown whether ${inWon(payment.amount)} was charged`;

export function addPaymentCommands(program: Command, { out, connect }: Terminal) {
  program.commandsGroup('Money:');
  program
    .command('list-payments')
    .description('list online payments and refunds that need a person')
    .action(async () => {
      const server = await connect();
      const payments = await readRecords(server, paymentsNeedingAPerson());
      for (const payment of payments.sort((a, b) => a.createdAt - b.createdAt)) {
        out.log(`${payment.id}  ${koreanTimeOf(payment.createdAt)}  ${troubleWith(payment)}`);
        out.log(
          `  ${payment.provider} ${quoted(payment.providerRef)}, tried ${counted(payment.tries, 'time')}`,
        );
        out.log(`  ${await memberInWords(server, payment.userId)} at ${payment.venueName}`);
      }
      out.log(`${counted(payments.length, 'payment')} to look into.`);
    });
  program
    .command('list-counter-refunds')
    .description("list refunds that a venue's staff have yet to hand over")
    .action(async () => {
      const server = await connect();
      const bookings = await readRecords(server, everyCounterRefundDue());
      const receipts = await readRecords(server, everyPassRefundDue());
      const refunds = [
        ...bookings.flatMap(({ refund, ...booking }) =>
          refund ? { ...booking, of: 'booking', at: refund.at, amount: refund.counter } : [],
        ),
        ...receipts.map((receipt) => ({ ...receipt, of: 'pass' })),
      ].sort((a, b) => a.at - b.at);
      for (const { of, code, at, amount, venueName, userId } of refunds) {
        const member = await memberInWords(server, userId);
        out.log(`${koreanTimeOf(at)}  ${venueName} owes ${inWon(amount)} on ${of} ${code} to ${member}`);
      }
      out.log(`${counted(refunds.length, 'refund')} due at a counter.`);
    });
}
