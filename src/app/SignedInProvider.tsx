import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { getErrorMessage } from '@api/errors';
import { ClockContext, clockQueryOptions } from '@api/serverClock';
import { useSocketEvent } from '@api/socket';
import { Button, ErrorState, ScrollScreen } from '@components/ui';
import {
  setCachedVendor,
  VendorContext,
  vendorQueryOptions,
} from '@features/auth/hooks/useVendor';
import { signOut } from '@features/auth/signOut';
import { LoadingScreen } from './LoadingScreen';

interface SignedInProviderProps {
  children: ReactNode;
}

/** Renders `children` once the vendor and the server clock are cached. */
export function SignedInProvider({ children }: SignedInProviderProps) {
  const vendorQuery = useQuery(vendorQueryOptions);
  const clockQuery = useQuery(clockQueryOptions);
  useSocketEvent('vendor:update', setCachedVendor);

  if (vendorQuery.data && clockQuery.data) {
    return (
      <VendorContext.Provider value={vendorQuery.data}>
        <ClockContext.Provider value={clockQuery.data}>
          {children}
        </ClockContext.Provider>
      </VendorContext.Provider>
    );
  }

  const error = vendorQuery.error ?? clockQuery.error;
  if (!error) {
    return <LoadingScreen />;
  }
  return (
    <ScrollScreen>
      <ErrorState
        title="We couldn't open your kitchen"
        message={getErrorMessage(error)}
        onRetry={() => {
          vendorQuery.refetch();
          clockQuery.refetch();
        }}
      />
      <Button label="Sign out" variant="text" onPress={signOut} />
    </ScrollScreen>
  );
}
