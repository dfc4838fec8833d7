// What a phone would have received. The dev app polls for it.
import type { Notice } from '@domain/records/notice';
import type { Instant } from '@domain/time';

export type Delivery =
  { kind: 'sms'; phone: string; text: string } | { kind: 'push'; tokens: string[]; notice: Notice };

export interface DeliveryFeed {
  now: Instant;
  /** The `after` of the next poll. */
  count: number;
  deliveries: Delivery[];
}
