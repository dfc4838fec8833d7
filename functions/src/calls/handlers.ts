import type { CallName } from '@domain/calls';
import { accountHandlers } from '../accounts/handlers';
import { bookingHandlers } from '../bookings/handlers';
import { paymentHandlers } from '../payments/handlers';
import { signInHandlers } from '../sign-in/handlers';
import { staffHandlers } from '../staff/handlers';
import { togetherHandlers } from '../together/handlers';
import { walletHandlers } from '../wallet/handlers';
import type { Handler } from './handler';

export const handlers: { [Name in CallName]: Handler<Name> } = {
  ...signInHandlers,
  ...bookingHandlers,
  ...staffHandlers,
  ...paymentHandlers,
  ...walletHandlers,
  ...togetherHandlers,
  ...accountHandlers,
};
