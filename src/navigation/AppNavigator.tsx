// The stack, and the link to each of its screens.
import { useSession } from '@/contexts/SessionContext';
import { usePushMessages, usePushRegistration } from '@/hooks/notice/usePush';
import { useWording } from '@/i18n/useWording';
import { actionOpening } from '@/screens/notice/actionOpening';
import { palette } from '@/theme/palette';
import {
  createStaticNavigation,
  DefaultTheme,
  useNavigationContainerRef,
  type ParamListBase,
  type StaticParamList,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { createURL } from 'expo-linking';
import { useState } from 'react';
import { bookingRoutes } from './routes/booking';
import { homeRoutes } from './routes/home';
import { roundRoutes } from './routes/round';
import { legalRoutes, settingsRoutes } from './routes/settings';
import { signInRoutes } from './routes/signIn';
import { staffRoutes } from './routes/staff';
import { togetherRoutes } from './routes/together';
import { venueRoutes } from './routes/venue';
import { counterPassRoutes, walletRoutes } from './routes/wallet';
import { ScreenPlacement } from './ScreenPlacement';

const useIsMember = () => useSession().stage === 'member';
const useIsStaff = () => Boolean(useSession().record.data?.staffVenueId);

const FADE = { animation: 'timing', config: { duration: 120 } } as const;

const AppStack = createStackNavigator({
  screenOptions: {
    headerShown: false,
    animation: 'fade',
    transitionSpec: { open: FADE, close: FADE },
    cardStyle: { flex: 1 },
  },
  screenLayout: ({ route, children }) => <ScreenPlacement routeName={route.name}>{children}</ScreenPlacement>,
  groups: {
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
  },
});

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation is told the routes
  namespace ReactNavigation {
    interface RootParamList extends StaticParamList<typeof AppStack> {}
  }
}

const Navigation = createStaticNavigation(AppStack);
const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page } };

function Screens() {
  const { t } = useWording();
  const navigator = useNavigationContainerRef<ParamListBase>();
  const [ready, setReady] = useState(false);
  const canOpenNotices = useIsMember() && ready;
  usePushMessages(canOpenNotices ? (notice) => navigator.dispatch(actionOpening(notice)) : null);
  return (
    <Navigation
      ref={navigator}
      onReady={() => setReady(true)}
      theme={theme}
      linking={{ enabled: true, prefixes: [createURL('/')] }}
      documentTitle={{ formatter: () => t('general.appName') }}
    />
  );
}

export function AppNavigator() {
  usePushRegistration();
  // A link can only open a screen that exists, so it is read again when the session's stage changes.
  return <Screens key={useSession().stage} />;
}
