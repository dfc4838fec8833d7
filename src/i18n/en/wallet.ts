import type * as ko from '../ko/wallet';
import type { Translation } from '../translation';

export const wallet: Translation<typeof ko.wallet> = { title: 'Wallet' };

export const walletRefusals: Translation<typeof ko.walletRefusals> = {
  'product-unavailable': 'That pass is not on sale now.',
  'amount-changed': 'The amount has changed. Please check it and try again.',
  'no-games-left': 'That pass has already been refunded or used up.',
  'no-member-with-number': 'No member has this number. They need to join in the app first.',
  'refund-already-given': 'A colleague has already handed this back.',
};
