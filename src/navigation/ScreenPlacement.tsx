// Gives a tab its bar, and any other screen its way back.
import { CrashGuard } from '@/components/layout/CrashGuard';
import { PlacementContext } from '@/components/layout/Frame';
import { CommonActions, useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { TabBar } from './TabBar';
import { TABS } from './tabs';

const FIRST_SCREENS = ['SignIn', 'Opening', 'Nickname'];

export function ScreenPlacement({
  routeName,
  children,
}: PropsWithChildren<{ routeName: string }>): ReactElement {
  const navigation = useNavigation();
  const tab = TABS.find(({ name }) => name === routeName);

  // Home stays beneath the other tabs, so that Android's Back leads there before it leaves the app.
  const showOverFirst = (name?: string) =>
    navigation.dispatch((state) => {
      const [first = 'Home'] = state.routeNames;
      const routes = [
        state.routes.find((route) => route.name === first) ?? { name: first },
        ...(name && name !== first ? [{ name }] : []),
      ];
      return CommonActions.reset({ index: routes.length - 1, routes: routes as { name: string }[] });
    });
  // A screen opened by a link has nothing behind it.
  const goBack = () => (navigation.canGoBack() ? navigation.goBack() : showOverFirst());

  return (
    <PlacementContext
      value={{ aboveTabBar: !!tab, onBack: tab || FIRST_SCREENS.includes(routeName) ? undefined : goBack }}
    >
      <CrashGuard>{children}</CrashGuard>
      {tab && <TabBar current={tab.name} onSelect={(name) => name !== tab.name && showOverFirst(name)} />}
    </PlacementContext>
  );
}
