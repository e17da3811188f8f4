import { type ReactElement, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@components/ErrorBoundary';
import { LoadStatusMessage } from '@components/LoadStatusMessage';
import { ThemeProvider } from '@components/ThemeProvider';
import { Screen, SheetProvider, SnackbarProvider } from '@components/ui';
import { AppStoreContext, useActions, useStoreState } from '@context/AppStoreContext';
import { DependenciesContext } from '@context/DependenciesContext';
import { useStartup } from '@hooks/useStartup';
import { RootNavigator } from '@navigation/RootNavigator';
import { AppLockGate } from '@screens/lock/AppLockGate';
import { SplashScreen } from '@screens/lock/SplashScreen';
import type { Dependencies } from '@services/Dependencies';
import { createAppStore } from '@store/createAppStore';

function AppContent(): ReactElement {
  const status = useStoreState((state) => state.loadStatus.core);
  const { loadCoreTables } = useActions();

  if (status === 'ready') {
    return <RootNavigator />;
  }
  if (status === 'loading') {
    return <SplashScreen />;
  }
  return (
    <Screen>
      <LoadStatusMessage status={status} onRetry={loadCoreTables} />
    </Screen>
  );
}

export function App({ dependencies }: { dependencies: Dependencies }): ReactElement {
  const [appStore] = useState(() => createAppStore(dependencies));
  useStartup(appStore);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DependenciesContext value={dependencies}>
          <AppStoreContext value={appStore}>
            <ThemeProvider>
              <ErrorBoundary>
                <AppLockGate>
                  <SnackbarProvider>
                    <SheetProvider>
                      <AppContent />
                    </SheetProvider>
                  </SnackbarProvider>
                </AppLockGate>
              </ErrorBoundary>
            </ThemeProvider>
          </AppStoreContext>
        </DependenciesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
