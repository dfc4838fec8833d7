import { awaitsAnswer } from '@domain/money/payments';
import { pendingPaymentsOf } from '@domain/queries/payments';
import { passesWithGamesOf } from '@domain/queries/wallet';
import type { Handler } from '../calls/handler';
import { recordStanding } from '../payments/recordStanding';
import { readRecords } from '../store/reads';

export const restorePasses: Handler<'restorePasses'> = async (server, _input, member) => {
  const pending = await readRecords(server, pendingPaymentsOf(member.id));
  await Promise.all(
    pending.filter(awaitsAnswer).map(async (payment) => {
      const standing = await server.gateways[payment.provider]?.lookUp(payment.providerRef);
      if (standing && standing.state !== 'unknown') await recordStanding(server, payment, standing);
    }),
  );
  return { passes: await readRecords(server, passesWithGamesOf(member.id)) };
};
