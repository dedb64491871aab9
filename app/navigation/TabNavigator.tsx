import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';

import { tabs } from './routes';
import { TabScene } from './TabScene';
import { TabStrip } from './TabStrip';

const Tabs = createBottomTabNavigator();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabStrip {...props} />}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      backBehavior="history"
      screenOptions={{ headerShown: false }}
    >
      {Object.entries(tabs).map(([name, { title, icon, activeIcon, component }]) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title,
            tabBarIcon: ({ focused, color }) => <Icon name={focused ? activeIcon : icon} color={color} />,
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}
