import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { TAB_BAR_HEIGHT } from './layout';
import { TabBarItem } from './TabBarItem';

/** The bottom tab bar. It reads each route's `tabBarLabel`, `tabBarIcon` and `tabBarBadge`. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  return (
    <View className="border-t border-border bg-surface" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="flex-row px-1.5" style={{ minHeight: TAB_BAR_HEIGHT }}>
        {state.routes.map((route, index) => {
          const { tabBarLabel, title, tabBarIcon, tabBarBadge } =
            descriptors[route.key]?.options ?? {};
          const isSelected = index === state.index;

          function handlePress() {
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!isSelected && !event.defaultPrevented) {
              navigation.navigate(route.name, route.params);
            }
          }

          return (
            <TabBarItem
              key={route.key}
              label={typeof tabBarLabel === 'string' ? tabBarLabel : (title ?? route.name)}
              renderIcon={tabBarIcon}
              badge={tabBarBadge}
              isSelected={isSelected}
              onPress={handlePress}
            />
          );
        })}
      </View>
    </View>
  );
}
