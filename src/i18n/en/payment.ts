import type * as ko from '../ko/payment';
import type { Translation } from '../translation';

export const payment: Translation<typeof ko.payment> = {
  title: 'How will you pay?',
  caption: 'Payment',
  onSite: 'Pay at venue',
  noCard: 'No card',
  dueAtVenue: 'To pay at the venue',
  confirm: 'Confirm',
  payAtVenue: 'Pay {{amount}} at the venue',
};

export const paymentRefusals: Translation<typeof ko.paymentRefusals> = {
  'payment-in-progress': 'We are still checking your last payment. Please wait a moment.',
  'provider-unavailable': 'The payment page did not open, and nothing was charged. Please try again.',
};
