import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from '@api/queryClient';
import { ToastHost } from '@components/ui';
import { AppearanceProvider } from '@features/settings/appearance';
import { ServicesContext } from '@services/ServicesContext';
import type { Services } from '@services/types';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps) {
  return (
    <ServicesContext.Provider value={services}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <AppearanceProvider>
              {children}
              <ToastHost />
            </AppearanceProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </QueryClientProvider>
    </ServicesContext.Provider>
  );
}
