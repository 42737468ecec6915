import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary, ToastHost } from './src/components';
import { AccountProvider, ServicesContext } from './src/context';
import RootNavigator from './src/navigation/RootNavigator';
import { colors, fontAssets } from './src/theme';

SplashScreen.preventAutoHideAsync();

/** `services` is `{backend, createLiveMedia, VideoView, VideoStill, WebView, consumeImageFile}`. */
export default function App({ services }) {
  // After a font error, the app continues with the system font.
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Feather.font });

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="dark" />
        <ErrorBoundary onError={SplashScreen.hide}>
          <ServicesContext value={services}>
            <AccountProvider>
              {(areFontsLoaded || fontError) && <RootNavigator onReady={SplashScreen.hide} />}
            </AccountProvider>
          </ServicesContext>
        </ErrorBoundary>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
