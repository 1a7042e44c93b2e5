import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { useUnreadCount } from '@src/hooks/chat/useUnreadCount';
import { useSpaceId } from '@src/hooks/spaces/useSpaceId';
import { AlbumScreen } from '@src/screens/album/AlbumScreen';
import { ChatListScreen } from '@src/screens/chat/ChatListScreen';
import { LedgerScreen } from '@src/screens/ledger/LedgerScreen';
import { MemosScreen } from '@src/screens/memos/MemosScreen';
import { MoreScreen } from '@src/screens/settings/MoreScreen';
import { TreeScreen } from '@src/screens/tree/TreeScreen';
import { Icon, TabBar } from '@src/ui';

import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

type TabIconName = 'checkbox' | 'chatbubbles' | 'images' | 'git-network' | 'wallet' | 'grid';

function createTabOptions(label: string, icon: TabIconName): BottomTabNavigationOptions {
  return {
    tabBarLabel: label,
    tabBarIcon: ({ focused, size }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={size}
        tone={focused ? 'primary' : 'muted'}
      />
    ),
  };
}

/** The six tabs of the open space. */
export function HomeTabs() {
  const { t } = useTranslation('common');
  const unreadCount = useUnreadCount(useSpaceId());
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen
        name="Memos"
        getComponent={() => MemosScreen}
        options={createTabOptions(t('tabs.memos'), 'checkbox')}
      />
      <Tabs.Screen
        name="Chat"
        getComponent={() => ChatListScreen}
        options={{
          ...createTabOptions(t('tabs.chat'), 'chatbubbles'),
          tabBarBadge: unreadCount || undefined,
        }}
      />
      <Tabs.Screen
        name="Album"
        getComponent={() => AlbumScreen}
        options={createTabOptions(t('tabs.album'), 'images')}
      />
      <Tabs.Screen
        name="Tree"
        getComponent={() => TreeScreen}
        options={createTabOptions(t('tabs.tree'), 'git-network')}
      />
      <Tabs.Screen
        name="Ledger"
        getComponent={() => LedgerScreen}
        options={createTabOptions(t('tabs.ledger'), 'wallet')}
      />
      <Tabs.Screen
        name="More"
        getComponent={() => MoreScreen}
        options={createTabOptions(t('tabs.more'), 'grid')}
      />
    </Tabs.Navigator>
  );
}
