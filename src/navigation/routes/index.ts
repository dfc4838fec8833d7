// Every route, grouped by the session state that can open it.
import { useSession } from '@/contexts/SessionContext';
import { bookingRoutes } from './booking';
import { homeRoutes } from './home';
import { roundRoutes } from './round';
import { legalRoutes, settingsRoutes } from './settings';
import { signInRoutes } from './signIn';
import { staffRoutes } from './staff';
import { togetherRoutes } from './together';
import { venueRoutes } from './venue';
import { counterPassRoutes, walletRoutes } from './wallet';

const useIsMember = () => useSession().stage === 'member';
const useIsStaff = () => Boolean(useSession().record.data?.staffVenueId);

export const routeGroups = {
  Member: {
    if: useIsMember,
    screens: {
      ...homeRoutes,
      ...venueRoutes,
      ...bookingRoutes,
      ...walletRoutes,
      ...togetherRoutes,
      ...roundRoutes,
      ...settingsRoutes,
    },
  },
  Staff: { if: useIsStaff, screens: { ...staffRoutes, ...counterPassRoutes } },
  Anyone: { screens: { ...signInRoutes, ...legalRoutes } },
};
