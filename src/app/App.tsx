import { useEffect } from 'react';
import { startApi } from '@api/lifecycle';
import type { Services } from '@services/types';
import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './ErrorBoundary';
import { RootNavigator } from './navigation/RootNavigator';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps) {
  useEffect(() => {
    startApi(services);
  }, [services]);

  return (
    <AppProviders services={services}>
      <ErrorBoundary>
        <RootNavigator />
      </ErrorBoundary>
    </AppProviders>
  );
}
