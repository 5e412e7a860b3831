import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './src/components/ErrorBoundary';
import { DialogHost } from './src/components/overlays/DialogHost';
import { ToastHost } from './src/components/overlays/ToastHost';
import { ThemeProvider } from './src/components/ThemeProvider';
import { useAppLifecycle } from './src/hooks/useAppLifecycle';
import { ServicesContext } from './src/hooks/useServices';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Services } from './src/services/services';
import { FONT_ASSETS } from './src/theme/fontAssets';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = areFontsLoaded || fontError !== null;

  useAppLifecycle(services);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <SafeAreaProvider>
          <ServicesContext value={services}>
            <QueryClientProvider client={services.queryClient}>
              <ThemeProvider>
                <ErrorBoundary crashReporter={services.crashReporter}>
                  <RootNavigator />
                  <DialogHost />
                  <ToastHost />
                </ErrorBoundary>
              </ThemeProvider>
            </QueryClientProvider>
          </ServicesContext>
        </SafeAreaProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
