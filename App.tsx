import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useDeferredValue, useEffect, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DependencyContext } from './context/DependencyContext';
import { LaunchContext } from './context/LaunchContext';
import { PreferencesProvider } from './context/PreferencesContext';
import { QueryProvider } from './context/QueryProvider';
import { ThemeProvider } from './context/ThemeContext';
import { TranslationProvider } from './context/TranslationContext';
import { useAppFonts } from './hooks/useAppFonts';
import { useLaunch } from './hooks/useLaunch';
import { RootNavigator } from './navigation/RootNavigator';
import { FailureScreen } from './screens/FailureScreen';
import { ImportScreen } from './screens/ImportScreen';
import type { AppDependencies } from './services/dependencies';

void SplashScreen.preventAutoHideAsync();

function LaunchGate(): ReactNode {
  const launch = useLaunch();
  // A deferred render is interruptible, which lets the first queries advance during it.
  const isVisible = useDeferredValue(useAppFonts() && launch.status !== 'opening');
  useEffect(() => {
    if (isVisible) SplashScreen.hide();
  }, [isVisible]);

  if (!isVisible || launch.status === 'opening') return null;
  if (launch.status === 'importing') return <ImportScreen importedCount={launch.importedCount} />;
  if (launch.status === 'failed') return <FailureScreen kind={launch.failure} onRetry={launch.retry} />;
  return (
    <LaunchContext value={launch.result}>
      <QueryProvider>
        <PreferencesProvider>
          <RootNavigator />
        </PreferencesProvider>
      </QueryProvider>
    </LaunchContext>
  );
}

export function App({ dependencies }: { dependencies: AppDependencies }): ReactNode {
  return (
    <DependencyContext value={dependencies}>
      <TranslationProvider>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider>
            <StatusBar style="light" />
            {/* Recovery launches again, which resumes a running exam. */}
            <ErrorBoundary
              onError={SplashScreen.hide}
              fallbackRender={({ resetErrorBoundary }) => (
                <FailureScreen kind="render" onRetry={resetErrorBoundary} />
              )}
            >
              <LaunchGate />
            </ErrorBoundary>
          </ThemeProvider>
        </SafeAreaProvider>
      </TranslationProvider>
    </DependencyContext>
  );
}
