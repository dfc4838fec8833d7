import type { Booking, BookingContact } from './booking';
import type { PhoneAccount, User } from './member';
import type { Notice } from './notice';
import type { OperatorCollections } from './operator';
import type { PaymentCollections } from './payment';
import type { RoundCollections } from './round';
import type { SignInCollections } from './signIn';
import type { TogetherCollections } from './together';
import type { Bay, Schedule, Venue } from './venue';
import type { WalletCollections } from './wallet';

/** Every Firestore collection and its record. A record's `id` is its document's id. */
export interface Collections
  extends
    SignInCollections,
    WalletCollections,
    PaymentCollections,
    TogetherCollections,
    RoundCollections,
    OperatorCollections {
  users: User;
  phoneAccounts: PhoneAccount;
  venues: Venue;
  bays: Bay;
  schedules: Schedule;
  bookings: Booking;
  bookingContacts: BookingContact;
  notices: Notice;
}

export type CollectionName = keyof Collections;
