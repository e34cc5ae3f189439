import {QueryClientProvider} from '@tanstack/react-query';
import {type ReactElement, useEffect, useState} from 'react';
import {ErrorBoundary, useErrorBoundary} from 'react-error-boundary';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import type {DeviceAdapters} from './adapters/deviceAdapters';
import {FailureScreen} from './components/FailureScreen';
import {StorageNotice} from './components/StorageNotice';
import {ToastProvider} from './components/Toast';
import {AdaptersContext, ServicesContext} from './hooks/useAppContext';
import {RootNavigator} from './navigation/RootNavigator';
import {type AppServices, createAppServices} from './services/appServices';
import {startBackgroundTasks} from './services/backgroundTasks';
import {colors} from './styles/theme';

interface AppProps {
  adapters: DeviceAdapters;
  /** The server's address, without a trailing slash. */
  apiBaseUrl: string;
}

/** Renders nothing until the store is open, so that no poster is drawn before settings are known. */
function AppContent({adapters, apiBaseUrl}: AppProps): ReactElement | null {
  const {showBoundary} = useErrorBoundary();
  const [services, setServices] = useState<AppServices | null>(null);

  useEffect(() => {
    createAppServices(adapters, apiBaseUrl).then(setServices, showBoundary);
  }, [adapters, apiBaseUrl, showBoundary]);

  useEffect(() => (services ? startBackgroundTasks(services) : undefined), [services]);

  if (!services) {
    return null;
  }
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        {/* This inner boundary keeps the store, and any unsaved change in it, across a reset. */}
        <ErrorBoundary FallbackComponent={FailureScreen}>
          <ToastProvider>
            <RootNavigator apiBaseUrl={apiBaseUrl} />
          </ToastProvider>
        </ErrorBoundary>
        <StorageNotice />
      </QueryClientProvider>
    </ServicesContext>
  );
}

export function App({adapters, apiBaseUrl}: AppProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AdaptersContext value={adapters}>
            <StatusBar barStyle="light-content" />
            <ErrorBoundary FallbackComponent={FailureScreen}>
              <AppContent adapters={adapters} apiBaseUrl={apiBaseUrl} />
            </ErrorBoundary>
          </AdaptersContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({root: {flex: 1, backgroundColor: colors.page}});
