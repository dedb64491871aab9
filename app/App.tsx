import { SpaceMono_700Bold } from '@expo-google-fonts/space-mono/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { GuestDataOffer } from '@/components/account/GuestDataOffer';
import { SoundsSetting } from '@/components/account/SoundsSetting';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { ToastHost } from '@/components/ui/ToastHost';
import { colors, fonts } from '@/constants/theme';
import { optional } from '@/services/optional';

import { DeviceProvider } from './DeviceProvider';
import { documentTitle, linking } from './navigation/linking';
import { RootStack } from './navigation/RootStack';

optional(SplashScreen.preventAutoHideAsync());

const FONTS = { [fonts.score]: SpaceMono_700Bold, ...Ionicons.font };

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.action, background: colors.night, card: colors.night },
};

export function App(): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  if (!fontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView style={styles.root} onLayout={() => SplashScreen.hide()}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <ErrorBoundary>
          <DeviceProvider>
            <NavigationContainer theme={NAVIGATION_THEME} linking={linking} documentTitle={documentTitle}>
              <RootStack />
            </NavigationContainer>
            <GuestDataOffer />
            <SoundsSetting />
          </DeviceProvider>
        </ErrorBoundary>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.night },
});
