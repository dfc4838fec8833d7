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
import { routeGroups } from './routes';
import { ScreenPlacement } from './ScreenPlacement';

const FADE = { animation: 'timing', config: { duration: 120 } } as const;

const AppStack = createStackNavigator({
  screenOptions: {
    headerShown: false,
    animation: 'fade',
    transitionSpec: { open: FADE, close: FADE },
    cardStyle: { flex: 1 },
  },
  screenLayout: ({ route, children }) => <ScreenPlacement routeName={route.name}>{children}</ScreenPlacement>,
  groups: routeGroups,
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
  const { stage } = useSession();
  const canOpenNotices = stage === 'member' && ready;
  usePushMessages(canOpenNotices ? (notice) => navigator.dispatch(actionOpening(notice)) : null);
  return (
    <Navigation
      ref={navigator}
      onReady={() => setReady(true)}
      theme={theme}
      // Disabled while the user document loads, or the browser's URL would be replaced before its route exists.
      linking={{ enabled: stage !== 'opening', prefixes: [createURL('/')] }}
      documentTitle={{ formatter: () => t('general.appName') }}
    />
  );
}

export function AppNavigator() {
  usePushRegistration();
  // A link can only open a screen that exists, so it is read again when the session's stage changes.
  return <Screens key={useSession().stage} />;
}
