import type { bookingCalls } from '@domain/calls/booking';
import { PROVIDERS } from '@domain/records/payment';
import type { HandlersOf } from '../calls/handler';
import { cancelBooking } from './cancelBooking';
import { createBooking } from './createBooking';

export const bookingHandlers: HandlersOf<typeof bookingCalls> = {
  describeService: async ({ gateways }) => ({
    providers: PROVIDERS.filter((provider) => gateways[provider]),
  }),
  createBooking,
  cancelBooking,
};
