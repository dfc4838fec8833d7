// Passes at the counter, for players with no card.
import { parseMobile } from '@domain/member/phone';
import { passesWithGamesOf } from '@domain/queries/wallet';
import { refuse } from '@domain/refusal';
import { HOUR } from '@domain/time';
import type { Callers, Handler } from '../calls/handler';
import type { Server } from '../server';
import { countAgainst } from '../store/rateLimit';
import { readRecords } from '../store/reads';
import { transact } from '../store/transact';
import type { Work } from '../store/Work';
import { grantPass, productOnSale, requireFreshPassId } from './grantPass';
import { issueReceipt, storeReceipt } from './passReceipts';
import { refundGames, requireRefundOf } from './refundGames';

const NUMBERS_AN_HOUR = 120;

const ofOwnVenue = <Record extends { venueId: string }>(record: Record, staff: Callers['staff']) =>
  record.venueId === staff.staffVenueId ? record : refuse('not-allowed');

// In a transaction of its own, so that numbers which find nobody count too.
const countNumberTried = (server: Server, staff: Callers['staff']) =>
  transact(server, (work) =>
    countAgainst(work, [{ key: `pass holders ${staff.id}`, most: NUMBERS_AN_HOUR, per: HOUR }]),
  );

async function memberWithNumber(work: Work, typed: string) {
  const account = await work.find('phoneAccounts', parseMobile(typed) ?? refuse('invalid-phone'));
  const member = account && (await work.find('users', account.userId));
  return member && !member.deletingSince ? member : refuse('no-member-with-number');
}

export const findPassHolder: Handler<'findPassHolder'> = async (server, { phone }, staff) => {
  await countNumberTried(server, staff);
  const { id, nickname } = await transact(server, (work) => memberWithNumber(work, phone));
  const passes = await readRecords(server, passesWithGamesOf(id));
  return { nickname, passes: passes.filter((pass) => pass.venueId === staff.staffVenueId) };
};

export const sellPassAtCounter: Handler<'sellPassAtCounter'> = async (server, input, staff) => {
  const { id, phone, productId, expectedPrice } = input;
  await countNumberTried(server, staff);
  return transact(server, async (work) => {
    const member = await memberWithNumber(work, phone);
    const earlier = await work.find('passReceipts', id);
    if (earlier?.kind === 'sale' && earlier.userId === member.id && earlier.amount === expectedPrice)
      return { pass: ofOwnVenue(await work.require('passes', id), staff) };
    await requireFreshPassId(work, id);
    const product = ofOwnVenue(
      productOnSale(await work.find('passProducts', productId), expectedPrice),
      staff,
    );
    const pass = grantPass(work, product, { id, userId: member.id, paymentId: null });
    await issueReceipt(work, pass, { id, kind: 'sale', amount: pass.price, staffId: staff.id });
    return { pass };
  });
};

export const refundPassAtCounter: Handler<'refundPassAtCounter'> = (server, input, staff) =>
  transact(server, async (work) => {
    const { id, passId, expectedAmount } = input;
    const pass = ofOwnVenue(await work.require('passes', passId), staff);
    const earlier = await work.find('passReceipts', id);
    if (earlier?.kind === 'refund' && earlier.passId === passId && earlier.staffId === staff.id)
      return { pass };
    await requireFreshPassId(work, id);
    requireRefundOf(pass, expectedAmount);
    return { pass: await refundGames(work, pass, { id, staffId: staff.id }) };
  });

export const settlePassRefund: Handler<'settlePassRefund'> = (server, { receiptId }, staff) =>
  transact(server, async (work) => {
    const receipt = ofOwnVenue(
      (await work.find('passReceipts', receiptId)) ?? (await work.require('archivedPassReceipts', receiptId)),
      staff,
    );
    if (receipt.settledAt === null)
      storeReceipt(work, { ...receipt, settledAt: work.now, staffId: staff.id });
    // A colleague must not hand the money over a second time.
    else if (receipt.staffId !== staff.id) refuse('refund-already-given');
    return {};
  });
