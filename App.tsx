import { useState, type ReactElement } from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  type Metrics,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ToastProvider } from './src/components/Toast';
import { PlatformContext } from './src/hooks/usePlatform';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Platform } from './src/platform/types';
import { ErrorBoundary } from './src/screens/startup/ErrorBoundary';
import { StartupGate } from './src/screens/startup/StartupGate';
import { createAppStore } from './src/store/store';
import { AppearanceProvider } from './src/theme/AppearanceProvider';

interface AppProps {
  platform: Platform;
  /** The safe area for the first frame, before the system reports it. */
  initialMetrics?: Metrics | null;
}

export function App({
  platform,
  initialMetrics = initialWindowMetrics,
}: AppProps): ReactElement {
  const [store] = useState(() => createAppStore(platform));
  return (
    <PlatformContext value={platform}>
      <Provider store={store}>
        <SafeAreaProvider initialMetrics={initialMetrics}>
          <AppearanceProvider>
            <ErrorBoundary>
              <StartupGate>
                <ToastProvider>
                  <RootNavigator />
                </ToastProvider>
              </StartupGate>
            </ErrorBoundary>
          </AppearanceProvider>
        </SafeAreaProvider>
      </Provider>
    </PlatformContext>
  );
}
