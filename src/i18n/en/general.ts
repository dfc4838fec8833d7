import type * as ko from '../ko/general';
import type { Translation } from '../translation';

export const general: Translation<typeof ko.general> = {
  appName: 'Park Hanpan',
  back: 'Back',
  next: 'Next',
  close: 'Close',
  closeSheet: 'Close this panel',
  leaveAsIs: 'Leave it as it is',
  retry: 'Try again',
  showMore: 'Show more',
  loading: 'Loading',
  loadFailed: 'This did not load',
  offline: 'You are offline. Booking and payment return when you reconnect.',
  offlineTitle: 'This needs a connection',
  offlineDetail: 'It will appear once you are back online.',
  fewer: '{{label}}: fewer',
  more: '{{label}}: more',
  tabs: { Home: 'Home', VenueSearch: 'Find', JoinBoard: 'Join', Wallet: 'Wallet' },
};

export const calendar: Translation<typeof ko.calendar> = {
  weekdays: 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday',
  shortWeekdays: 'Sun Mon Tue Wed Thu Fri Sat',
  months: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec',
  date: '{{month}} {{date}}',
  dateAlone: '{{date}}',
  dateWithYear: '{{date}}, {{year}}',
  day: '{{weekday}}, {{date}}',
  today: 'Today',
  tomorrow: 'Tomorrow',
  am: 'AM',
  pm: 'PM',
  time: '{{digits}} {{half}}',
  range: '{{from}} – {{until}}',
  shortRange: '{{from}} – {{until}} {{half}}',
  seconds: '{{seconds}} s',
  minutesSeconds: '{{minutes}} min {{seconds}} s',
};

export const units: Translation<typeof ko.units> = {
  won: '₩{{amount}}',
  points: '{{amount}}\u00a0P',
  games: '{{count}} games',
  games_one: '1 game',
  people: '{{count}} people',
  people_one: '1 person',
  bay: 'Bay {{label}}',
  bayNumber: 'Bay {{label}}',
  grades: { standard: 'Standard', premium: 'Premium', room: 'Room', VIP: 'VIP' },
};

export const generalRefusals: Translation<typeof ko.generalRefusals> = {
  'invalid-input': 'Please check what you entered.',
  'signed-out': 'You have been signed out. Please sign in again.',
  'not-found': 'We could not find that.',
  'not-allowed': 'This account cannot see or change that.',
  'rate-limited': 'That was too many tries. Please try again later.',
  busy: 'Many people are using this right now. Please tap once more.',
  unreachable: 'We could not connect. Check your internet and tap again.',
  unexpected: 'Something went wrong. Please try again in a moment.',
};
