import { paymentsOf } from '@domain/queries/payments';
import { couponsOf, passesOf, passReceiptsOf, passUsesOf, pointEntriesOf } from '@domain/queries/wallet';
import type { RecordQuery } from '@domain/query';
import type { CollectionName, Collections } from '@domain/records/collections';
import { storePayment } from '../payments/storePayment';
import type { Server } from '../server';
import { readPages } from '../store/reads';
import { transact } from '../store/transact';
import type { Work } from '../store/Work';
import { storeReceipt } from './passReceipts';
import { setPointLots } from './pointLedger';
import { refundGames } from './refundGames';

/**
 * Refunds a leaving member's unused pass games, erases their wallet, and takes their name off the records of
 * money. Call it once `deletingSince` is set and their bookings are cancelled. Safe to run again.
 */
export async function closeWallet(server: Server, userId: string) {
  async function changeEach<Name extends CollectionName>(
    wanted: RecordQuery<Name>,
    change: (work: Work, record: Collections[Name]) => unknown,
  ) {
    for await (const page of readPages(server, wanted)) {
      await transact(server, async (work) => {
        await work.preload(page.map(({ id }) => [wanted.collection, id]));
        for (const { id } of page) {
          const record = await work.find(wanted.collection, id);
          if (record) await change(work, record);
        }
      });
    }
  }
  async function erase<Name extends CollectionName>(wanted: RecordQuery<Name>) {
    for await (const page of readPages(server, wanted))
      await transact(server, async (work) => page.forEach(({ id }) => work.remove(wanted.collection, id)));
  }

  await changeEach(passesOf(userId), async (work, pass) => {
    if (pass.gamesLeft > 0) await refundGames(work, pass);
    work.remove('passes', pass.id);
  });
  await changeEach(passReceiptsOf(userId), (work, receipt) =>
    storeReceipt(work, { ...receipt, userId: null, holder: null }),
  );
  await changeEach(paymentsOf(userId), (work, payment) => storePayment(work, { ...payment, userId: null }));
  await transact(server, async (work) => {
    if (await work.find('users', userId)) await setPointLots(work, userId, [], { reason: 'expire' });
  });
  await Promise.all([erase(passUsesOf(userId)), erase(couponsOf(userId)), erase(pointEntriesOf(userId))]);
}
