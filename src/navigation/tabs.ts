import accountGroup from '@iconify-icons/mdi/account-group';
import home from '@iconify-icons/mdi/home';
import magnify from '@iconify-icons/mdi/magnify';
import wallet from '@iconify-icons/mdi/wallet';

export const TABS = [
  { name: 'Home', icon: home },
  { name: 'VenueSearch', icon: magnify },
  { name: 'JoinBoard', icon: accountGroup },
  { name: 'Wallet', icon: wallet },
] as const;

export type TabName = (typeof TABS)[number]['name'];
