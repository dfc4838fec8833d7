import type * as ko from '../ko/wallet';
import type { Translation } from '../translation';

export const wallet: Translation<typeof ko.wallet> = { title: 'Wallet' };

export const walletRefusals: Translation<typeof ko.walletRefusals> = {};
