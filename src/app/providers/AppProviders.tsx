import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { Suspense, useState, type PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ServicesContext, type AppServices } from '#shared/services';
import { PreferencesProvider } from './PreferencesProvider';

function createQueryClient(): QueryClient {
  // All data is local: it changes only through the app, and never waits for a network.
  return new QueryClient({
    defaultOptions: {
      queries: { staleTime: Infinity, gcTime: Infinity, retry: false, networkMode: 'always' },
      mutations: { gcTime: 0, networkMode: 'always' },
    },
  });
}

export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: AppServices }>): React.JSX.Element {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <Suspense>
              <PreferencesProvider>{children}</PreferencesProvider>
            </Suspense>
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
