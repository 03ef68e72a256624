import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { WriteErrorLayout } from './components/layout/WriteErrorLayout';
import { DependencyContext } from './context/DependencyContext';
import { LaunchContext } from './context/LaunchContext';
import { PreferencesProvider } from './context/PreferencesContext';
import { QueryProvider } from './context/QueryProvider';
import { ThemeProvider } from './context/ThemeContext';
import { useAppFonts } from './hooks/useAppFonts';
import { useLaunch } from './hooks/useLaunch';
import { i18n } from './i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { FailureScreen } from './screens/FailureScreen';
import { ImportScreen } from './screens/ImportScreen';
import type { AppDependencies } from './services/dependencies';

void SplashScreen.preventAutoHideAsync();

function LaunchGate(): ReactNode {
  const launch = useLaunch();
  const isVisible = useAppFonts() && launch.status !== 'opening';
  useEffect(() => {
    if (isVisible) SplashScreen.hide();
  }, [isVisible]);

  if (!isVisible) return null;
  if (launch.status === 'importing') return <ImportScreen importedCount={launch.importedCount} />;
  if (launch.status === 'failed') return <FailureScreen kind={launch.failure} onRetry={launch.retryLaunch} />;
  return (
    <LaunchContext value={launch.result}>
      <QueryProvider>
        <PreferencesProvider>
          <WriteErrorLayout>
            <RootNavigator />
          </WriteErrorLayout>
        </PreferencesProvider>
      </QueryProvider>
    </LaunchContext>
  );
}

export function App({ dependencies }: { dependencies: AppDependencies }): ReactNode {
  function handleRenderError(error: unknown): void {
    dependencies.logError(error);
    SplashScreen.hide();
  }

  return (
    <DependencyContext value={dependencies}>
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider>
            <StatusBar style="light" />
            {/* Recovery launches again, which resumes a running exam. */}
            <ErrorBoundary
              onError={handleRenderError}
              fallbackRender={({ resetErrorBoundary }) => (
                <FailureScreen kind="render" onRetry={resetErrorBoundary} />
              )}
            >
              <LaunchGate />
            </ErrorBoundary>
          </ThemeProvider>
        </SafeAreaProvider>
      </I18nextProvider>
    </DependencyContext>
  );
}
