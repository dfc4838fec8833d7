import type { BookingReason } from './booking';
import type { PaymentReason } from './payments';
import type { SignInReason } from './signIn';
import type { StaffReason } from './staff';
import type { TogetherReason } from './together';
import type { WalletReason } from './wallet';

export type GeneralReason =
  | 'invalid-input'
  | 'signed-out'
  | 'not-found'
  | 'not-allowed'
  | 'rate-limited'
  | 'busy'
  | 'unreachable'
  | 'unexpected';

export type Reason =
  GeneralReason | SignInReason | BookingReason | StaffReason | PaymentReason | WalletReason | TogetherReason;
