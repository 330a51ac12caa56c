import { type ComponentType, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { configureSession } from '@/lib/session';
import { CrashScreen } from '@/navigation/CrashScreen';
import { RootNavigator } from '@/navigation/RootNavigator';
import { FEATURES } from '@/navigation/features';
import { sessionListener } from '@/navigation/sessionLifecycle';
import { configureServices, type Services } from '@/platform/services';
import { useConnection } from '@/store/connection';
import { usePreferences } from '@/store/preferences';
import { ThemeProvider } from '@/theme/ThemeProvider';

/**
 * Wires the app to services and returns its root component. The wiring happens before any render,
 * because a background task runs without one. overlay is drawn above every screen.
 */
export function createApp(services: Services, overlay?: ReactNode): ComponentType {
  configureServices(services);
  configureSession(sessionListener);
  for (const feature of FEATURES) feature.configure?.();
  services.network.subscribe((isConnected) => useConnection.setState({ isConnected }));
  usePreferences.subscribe(({ appearance }, previous) => {
    if (appearance !== previous.appearance) services.setNativeAppearance(appearance);
  });

  return function App() {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider>
              <ErrorBoundary
                FallbackComponent={CrashScreen}
                onError={(error) => services.crashReporter.reportError(error)}
              >
                <RootNavigator overlay={overlay} />
              </ErrorBoundary>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
