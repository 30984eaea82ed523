import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { CallProvider } from './src/context/CallContext';
import { DirectoryProvider } from './src/context/DirectoryContext';
import { FontLoader } from './src/context/FontLoader';
import { PersonalProvider } from './src/context/PersonalContext';
import { QueryProvider } from './src/context/QueryProvider';
import { ServicesContext } from './src/context/ServicesContext';
import { SettingsProvider } from './src/context/SettingsContext';
import { SyncProvider } from './src/context/SyncContext';
import { ToastProvider } from './src/context/ToastContext';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Services } from './src/platform/services';
import { FailureScreen } from './src/screens/start/FailureScreen';
import { OpeningScreen } from './src/screens/start/OpeningScreen';

type Props = { services: Services };

export function App({ services }: Props): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider preload={false}>
          <StatusBar style="dark" />
          <ServicesContext value={services}>
            <QueryProvider>
              <FontLoader>
                <ToastProvider>
                  <SettingsProvider>
                    <CallProvider>
                      <GuardedApp />
                    </CallProvider>
                  </SettingsProvider>
                </ToastProvider>
              </FontLoader>
            </QueryProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Everything that depends on the databases. When it fails, the providers above can still dial. */
function GuardedApp(): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={FailureScreen}>
      <DirectoryProvider fallback={<OpeningScreen />}>
        <SyncProvider>
          <PersonalProvider>
            <RootNavigator />
          </PersonalProvider>
        </SyncProvider>
      </DirectoryProvider>
    </ErrorBoundary>
  );
}
