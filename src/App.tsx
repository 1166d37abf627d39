import { type QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useLayoutEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/ui/ToastHost';
import { useDeviceEvents } from '@/hooks/useDeviceEvents';
import { useLanguage } from '@/hooks/useLanguage';
import { useStartup } from '@/hooks/useStartup';
import { i18n } from '@/locales/i18n';
import { AppNavigation } from '@/navigators/AppNavigation';
import { CrashScreen } from '@/screens/CrashScreen';
import { ServicesContext } from '@/services/ServicesContext';
import type { AppServices } from '@/services/types';
import { colors } from '@/theme';

interface AppProps {
  services: AppServices;
  queryClient: QueryClient;
}

export function App({ services, queryClient }: AppProps): ReactElement {
  const [restartCount, setRestartCount] = useState(0);
  const status = useStartup(services.catalogueFile, restartCount);
  const language = useLanguage();
  useDeviceEvents();
  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);

  const { Overlay } = services;
  const crashScreen = <CrashScreen onRestart={() => setRestartCount(restartCount + 1)} />;

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.canvas }}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <StatusBar style="light" />
            <ErrorBoundary key={restartCount} fallback={crashScreen}>
              {status === 'ready' && <AppNavigation startsAtHome={restartCount > 0} />}
              {status === 'failed' && crashScreen}
            </ErrorBoundary>
            <ToastHost />
            {status === 'ready' && Overlay && <Overlay />}
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
