import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as SplashScreen from 'expo-splash-screen';
import { type ComponentType, type ReactNode, useMemo, useSyncExternalStore } from 'react';
import { Portal } from 'react-native-paper';

import { TabNavigator } from './TabNavigator';
import { FEATURES } from './features';
import { useSessionLifecycle } from './sessionLifecycle';

import { MessageHost } from '@/components/MessageHost';
import { ModalBackground } from '@/components/ModalBackground';
import { ChooseFamilyScreen } from '@/features/onboarding/ChooseFamilyScreen';
import { WelcomeScreen } from '@/features/onboarding/WelcomeScreen';
import { FirstSyncScreen } from '@/features/sync/FirstSyncScreen';
import { navigationRef } from '@/lib/navigation';
import type { Replica } from '@/lib/sync/Replica';
import { ReplicaContext } from '@/store/records';
import { findActiveReplica, useSession } from '@/store/session';
import { useTheme } from '@/theme';
import { createNavigationTheme } from '@/theme/libraryThemes';

// Each Feature types its screens' parameters, so the navigator itself can stay untyped.
const Stack = createNativeStackNavigator();
const EDITOR_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

void SplashScreen.preventAutoHideAsync();

function renderScreens(kind: 'screens' | 'editors' | 'accountScreens') {
  return FEATURES.flatMap((feature) => Object.entries(feature[kind] ?? {})).map(
    ([name, component]) => (
      <Stack.Screen
        key={name}
        name={name}
        component={component as ComponentType}
        options={kind === 'editors' ? EDITOR_OPTIONS : undefined}
      />
    ),
  );
}

function useHasRecords(replica: Replica | null): boolean {
  return useSyncExternalStore(
    replica?.store.subscribe ?? useSession.subscribe,
    () => replica?.store.getState().hasRecords ?? false,
  );
}

export function RootNavigator({ overlay }: { overlay?: ReactNode }) {
  useSessionLifecycle();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const isRestored = useSession((state) => state.isRestored);
  const isSignedIn = useSession(({ me }) => me !== null);
  const replica = useSession(findActiveReplica);
  const hasRecords = useHasRecords(replica);
  if (!isRestored) return null;

  // The key restarts navigation, so no screen outlives the user or family that it showed.
  return (
    <>
      <ReplicaContext key={`${isSignedIn}/${replica?.memberId}`} value={replica}>
        <NavigationContainer
          ref={navigationRef}
          theme={navigationTheme}
          documentTitle={{ enabled: false }}
          onReady={SplashScreen.hide}
        >
          <ModalBackground coveredBy="dialog">
            <Portal.Host>
              <ModalBackground coveredBy="sheet">
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                  {!isSignedIn && <Stack.Screen name="Welcome" component={WelcomeScreen} />}
                  {isSignedIn && !replica && (
                    <Stack.Screen name="Start" component={ChooseFamilyScreen} />
                  )}
                  {replica && !hasRecords && (
                    <Stack.Screen name="FirstSync" component={FirstSyncScreen} />
                  )}
                  {hasRecords && <Stack.Screen name="Tabs" component={TabNavigator} />}
                  {hasRecords && renderScreens('screens')}
                  {hasRecords && renderScreens('editors')}
                  {isSignedIn && renderScreens('accountScreens')}
                </Stack.Navigator>
              </ModalBackground>
              {hasRecords &&
                FEATURES.map(({ Overlay }, index) => Overlay && <Overlay key={index} />)}
              {overlay}
            </Portal.Host>
          </ModalBackground>
        </NavigationContainer>
      </ReplicaContext>
      <MessageHost />
    </>
  );
}
