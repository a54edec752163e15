// The root component: providers around the navigator. It shows nothing, and so
// leaves the native splash screen up, until the stored data has loaded.

import { useEffect, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { OverlayProvider } from './context/OverlayContext';
import { ServicesProvider } from './context/ServicesContext';
import { ThemeProvider } from './context/ThemeContext';
import { ToastProvider } from './context/ToastContext';
import { TripDraftProvider } from './context/TripDraftContext';
import { RootNavigator } from './navigation/RootNavigator';
import type { PlatformViews } from './platform/views';
import { CrashScreen } from './screens/launch/CrashScreen';
import type { Services } from './services/createServices';

interface Props {
  services: Services;
  views: PlatformViews;
}

export function App({ services, views }: Props): ReactNode {
  const { device, launch, trip } = services;
  const isReady = useStore(launch.store, state => state.isReady);
  const tripState = useStore(trip.store, ({ status }) => status?.state);

  useEffect(() => void launch.loadApp(), [launch]);
  useEffect(() => {
    if (isReady) device.hideSplashScreen();
  }, [device, isReady]);
  // A trip can outlive Android's activity, and the next one opens on it.
  useEffect(() => () => trip.setMinimised(false), [trip]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesProvider services={services} views={views}>
          <ThemeProvider>
            {/* A change of trip state leads to another screen, which may work. */}
            <ErrorBoundary
              FallbackComponent={CrashScreen}
              resetKeys={[tripState]}
            >
              <ToastProvider>
                <TripDraftProvider>
                  <OverlayProvider>
                    <RootNavigator />
                  </OverlayProvider>
                </TripDraftProvider>
              </ToastProvider>
            </ErrorBoundary>
          </ThemeProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
