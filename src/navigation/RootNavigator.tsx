import {
  NavigationContainer,
  useNavigationContainerRef,
  StackActions,
  CommonActions,
  type Route,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ComponentType } from 'react';
import { useStore } from 'zustand';

import { navigationRequestStore } from '@src/store/navigationRequest';
import { useNavigationTheme } from '@src/theme';

import { HomeTabs } from './HomeTabs';
import type { ScreenDefinition } from './screenDefinition';
import { ALBUM_SCREENS } from './albumRoutes';
import { CHAT_SCREENS } from './chatRoutes';
import { LEDGER_SCREENS } from './ledgerRoutes';
import { MEMBER_SCREENS } from './memberRoutes';
import { MEMO_SCREENS } from './memoRoutes';
import { REMINDER_SCREENS } from './reminderRoutes';
import { SETTINGS_SCREENS } from './settingsRoutes';
import { SPACE_SCREENS } from './spaceRoutes';
import { TREE_SCREENS } from './treeRoutes';

const Stack = createNativeStackNavigator();

const SCREENS: Record<string, ScreenDefinition> = {
  Home: { getComponent: () => HomeTabs },
  ...ALBUM_SCREENS,
  ...CHAT_SCREENS,
  ...LEDGER_SCREENS,
  ...MEMBER_SCREENS,
  ...MEMO_SCREENS,
  ...REMINDER_SCREENS,
  ...SETTINGS_SCREENS,
  ...SPACE_SCREENS,
  ...TREE_SCREENS,
};

/** iOS cannot push onto a modal, and by default shows such a screen as an inset page sheet. */
function getDefaultPresentation(route: Route<string>, routes: readonly Route<string>[]) {
  const index = routes.findIndex(({ key }) => key === route.key);
  const isAboveModal = routes
    .slice(0, index)
    .some(({ name }) => SCREENS[name]?.options?.presentation);
  return isAboveModal ? 'fullScreenModal' : 'card';
}

interface Props {
  /** The open space. Give the navigator this as its `key`, so that a switch starts afresh. */
  spaceId: string | null;
}

/** The stack of a signed-in user. */
export function RootNavigator({ spaceId }: Props) {
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const request = useStore(navigationRequestStore, (state) => state.request);

  useEffect(() => {
    if (!isReady || !request || (request.spaceId !== null && request.spaceId !== spaceId)) return;
    navigationRequestStore.setState({ request: null });
    const { name, params } = request.destination;
    navigationRef.dispatch(
      name === 'Home' ? StackActions.popTo(name, params) : CommonActions.navigate(name, params),
    );
  }, [isReady, navigationRef, request, spaceId]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        initialRouteName={spaceId ? 'Home' : 'SpaceList'}
        screenOptions={({ navigation, route }) => ({
          headerShown: false,
          presentation: getDefaultPresentation(route, navigation.getState().routes),
        })}
      >
        {Object.entries(SCREENS)
          .filter(([, screen]) => spaceId !== null || screen.isAccountLevel)
          .map(([name, { getComponent, options }]) => (
            <Stack.Screen
              key={name}
              name={name}
              getComponent={getComponent as () => ComponentType}
              options={options}
            />
          ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
