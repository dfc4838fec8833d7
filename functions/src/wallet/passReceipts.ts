// The only writer of the counter's record of passes sold and refunded.
import { archiveEndsAt } from '@domain/money/payments';
import type { Pass, PassReceipt } from '@domain/records/wallet';
import type { Work } from '../store/Work';

/** A deleted member's receipt goes to the archive once it is settled. */
export function storeReceipt(work: Work, receipt: PassReceipt) {
  if (receipt.userId !== null || receipt.settledAt === null) {
    work.put('passReceipts', receipt);
    return;
  }
  work.remove('passReceipts', receipt.id);
  work.put('archivedPassReceipts', { ...receipt, deleteAt: archiveEndsAt(work.now) });
}

/** Covers the games that `pass` has left. Without a `staffId`, the money has yet to change hands. */
export async function issueReceipt(
  work: Work,
  pass: Pass,
  entry: Pick<PassReceipt, 'id' | 'kind' | 'amount' | 'staffId'>,
) {
  const { userId, venueId, venueName, code } = pass;
  const member = await work.find('users', userId);
  storeReceipt(work, {
    ...entry,
    passId: pass.id,
    code,
    venueId,
    venueName,
    userId,
    holder: member && { nickname: member.nickname, phoneLast4: member.phoneLast4 },
    games: pass.gamesLeft,
    at: work.now,
    settledAt: entry.staffId ? work.now : null,
  });
}
