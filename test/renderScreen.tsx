import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DeviceProvider } from '@/app/DeviceProvider';
import { ToastHost } from '@/components/ui/ToastHost';

const Stack = createStackNavigator();

/**
 * Renders a component as the only screen of a guest's device. The store opens first, so begin with a
 * `findBy` query. To test a whole flow, render `App`.
 */
export function renderScreen(element: ReactElement) {
  return render(element, {
    wrapper: ({ children }) => (
      <SafeAreaProvider>
        <DeviceProvider>
          <NavigationContainer>
            <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
              <Stack.Screen name="Only">{() => children}</Stack.Screen>
            </Stack.Navigator>
          </NavigationContainer>
        </DeviceProvider>
        <ToastHost />
      </SafeAreaProvider>
    ),
  });
}
