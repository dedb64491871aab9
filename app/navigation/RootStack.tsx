import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import type { ComponentType, ReactElement } from 'react';

import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { TopBar } from '@/components/ui/TopBar';

import { stackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator();

// Without `flex`, a card in a browser grows with its content and the whole page scrolls, keypad and all.
const OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };

export function RootStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} options={{ animation: 'none' }} />
      <Stack.Group
        screenLayout={({ children }) => <ErrorBoundary header={<TopBar />}>{children}</ErrorBoundary>}
      >
        {Object.entries<{ component: unknown; title: string }>(stackRoutes).map(
          ([name, { component, title }]) => (
            // `Routes` has matched each component to its name, which `Object.entries` forgets.
            <Stack.Screen key={name} name={name} component={component as ComponentType} options={{ title }} />
          ),
        )}
      </Stack.Group>
    </Stack.Navigator>
  );
}
