import type * as ko from '../ko/venue';
import type { Translation } from '../translation';

export const venue: Translation<typeof ko.venue> = {
  searchTitle: 'Find a venue',
  nearby: 'Nearby venues',
  none: 'No venues yet',
  priceFrom: 'from {{price}}',
  call: 'Call',
  book: 'Book',
  baysNow: 'Bays now',
  prices: 'Price per game',
  states: { free: 'Free', inUse: 'In use', booked: 'Booked', closed: 'Closed' },
  closureReasons: { repair: 'Repair', cleaning: 'Cleaning', event: 'Event', other: 'Other reason' },
  next: {
    free: 'Next at {{time}}',
    inUse: 'Until {{time}}',
    booked: 'From {{time}}',
    closed: 'Until {{time}}',
    nothing: 'No more bookings',
  },
};
