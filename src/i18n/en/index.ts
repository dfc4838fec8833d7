import type { ko } from '../ko';
import type { Translation } from '../translation';
import { booking, bookingRefusals, home } from './booking';
import { calendar, general, generalRefusals, units } from './general';
import { legal } from './legal';
import { notice } from './notice';
import { payment, paymentRefusals } from './payment';
import { round } from './round';
import { settings } from './settings';
import { signIn, signInRefusals } from './signIn';
import { staff, staffRefusals } from './staff';
import { together, togetherRefusals } from './together';
import { venue } from './venue';
import { wallet, walletRefusals } from './wallet';

export const en: Translation<typeof ko> = {
  general,
  calendar,
  units,
  signIn,
  home,
  venue,
  booking,
  payment,
  wallet,
  together,
  notice,
  round,
  settings,
  legal,
  staff,
  refusals: {
    ...generalRefusals,
    ...signInRefusals,
    ...bookingRefusals,
    ...paymentRefusals,
    ...walletRefusals,
    ...togetherRefusals,
    ...staffRefusals,
  },
};
