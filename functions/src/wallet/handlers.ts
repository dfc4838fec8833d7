import type { walletCalls } from '@domain/calls/wallet';
import { refuse } from '@domain/refusal';
import type { HandlersOf } from '../calls/handler';
import { transact } from '../store/transact';
import { findPassHolder, refundPassAtCounter, sellPassAtCounter, settlePassRefund } from './counterPasses';
import { refundGames, requireRefundOf } from './refundGames';
import { restorePasses } from './restorePasses';

export const walletHandlers: HandlersOf<typeof walletCalls> = {
  restorePasses,
  refundPass: (server, { passId, expectedAmount }, member) =>
    transact(server, async (work) => {
      const pass = await work.require('passes', passId);
      if (pass.userId !== member.id) refuse('not-allowed');
      requireRefundOf(pass, expectedAmount);
      await refundGames(work, pass);
      return {};
    }),
  findPassHolder,
  sellPassAtCounter,
  refundPassAtCounter,
  settlePassRefund,
};
