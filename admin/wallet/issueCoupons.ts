import { everyMember } from '@domain/queries/operator';
import type { Coupon } from '@domain/records/wallet';
import { dayOf } from '@domain/time';
import type { Server } from '@functions/server';
import { readPages, readRecord } from '@functions/store/reads';
import { transact } from '@functions/store/transact';
import type { RecordKey } from '@functions/store/Work';
import { complain } from '../Complaint';
import { stableId } from '../stableId';

type CouponTerms = Pick<Coupon, 'title' | 'kind' | 'value' | 'minSpend' | 'validUntil'>;

const couponIdOf = ({ title, kind, value, minSpend, validUntil }: CouponTerms, userId: string) =>
  stableId('coupon', userId, title, kind, value, minSpend, validUntil);

const issueTo = (server: Server, userIds: string[], terms: CouponTerms) =>
  transact(server, async (work) => {
    await work.preload(
      userIds.flatMap((userId): RecordKey[] => [
        ['users', userId],
        ['coupons', couponIdOf(terms, userId)],
      ]),
    );
    const tally = { issued: 0, held: 0 };
    for (const userId of userIds) {
      const member = await work.find('users', userId);
      if (!member || member.deletingSince) continue;
      const id = couponIdOf(terms, userId);
      const held = await work.find('coupons', id);
      if (!held) work.put('coupons', { ...terms, id, userId, usedBookingId: null });
      tally[held ? 'held' : 'issued'] += 1;
    }
    return tally;
  });

async function memberOfPhone(server: Server, phone: string) {
  const account = await readRecord(server, 'phoneAccounts', phone);
  return (
    (account && (await readRecord(server, 'users', account.userId))) ?? complain('No member has that number.')
  );
}

/**
 * Gives the coupon to one number's member, or to all, and yields the totals as they grow.
 * A member gets the same terms once, whether or not they have spent the coupon.
 */
export async function* issueCoupons(server: Server, terms: CouponTerms, phone: string | undefined) {
  if (terms.validUntil < dayOf(server.clock.now())) complain(`${terms.validUntil} has already passed.`);
  const pages = phone ? [[await memberOfPhone(server, phone)]] : readPages(server, everyMember());
  let totals = { issued: 0, held: 0 };
  for await (const members of pages) {
    const { issued, held } = await issueTo(
      server,
      members.map(({ id }) => id),
      terms,
    );
    totals = { issued: totals.issued + issued, held: totals.held + held };
    yield totals;
  }
}
