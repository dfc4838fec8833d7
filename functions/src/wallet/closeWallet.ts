import { paymentsOf } from '@domain/queries/payments';
import { couponsOf, passesOf, passReceiptsOf, passUsesOf, pointEntriesOf } from '@domain/queries/wallet';
import { storePayment } from '../payments/storePayment';
import type { Server } from '../server';
import { eraseEach, reviseEach } from '../store/reviseEach';
import { transact } from '../store/transact';
import { storeReceipt } from './passReceipts';
import { setPointLots } from './pointLedger';
import { refundGames } from './refundGames';

/**
 * Refunds a leaving member's unused pass games, erases their wallet, and takes their name off the records of
 * money. Call it once `deletingSince` is set and their bookings are cancelled. Safe to run again.
 */
export async function closeWallet(server: Server, userId: string) {
  await reviseEach(server, passesOf(userId), async (work, pass) => {
    if (pass.gamesLeft > 0) await refundGames(work, pass);
    work.remove('passes', pass.id);
  });
  await reviseEach(server, passReceiptsOf(userId), (work, receipt) =>
    storeReceipt(work, { ...receipt, userId: null, holder: null }),
  );
  await reviseEach(server, paymentsOf(userId), (work, payment) =>
    storePayment(work, { ...payment, userId: null }),
  );
  await transact(server, async (work) => {
    if (await work.find('users', userId)) await setPointLots(work, userId, [], { reason: 'expire' });
  });
  await eraseEach(server, passUsesOf(userId));
  await eraseEach(server, couponsOf(userId));
  await eraseEach(server, pointEntriesOf(userId));
}
