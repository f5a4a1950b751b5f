import { queryOptions } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { fetchVendor } from '@api/endpoints/vendor';
import type { Vendor } from '@api/endpoints/vendor';
import { queryClient } from '@api/queryClient';
import { getSession } from '@api/session';

export const vendorQueryOptions = queryOptions({
  queryKey: ['vendor'],
  queryFn: fetchVendor,
});

export const VendorContext = createContext<Vendor | null>(null);

/** Caches a vendor from a response or event, superseding a pending refetch. */
export function setCachedVendor(vendor: Vendor): void {
  if (vendor.id === getSession()?.vendorId) {
    queryClient.cancelQueries({
      queryKey: vendorQueryOptions.queryKey,
      exact: true,
    });
    queryClient.setQueryData(vendorQueryOptions.queryKey, vendor);
  }
}

/** The signed-in vendor. It is always defined on a private screen. */
export function useVendor(): Vendor {
  const vendor = useContext(VendorContext);
  if (!vendor) {
    throw new Error('useVendor was called outside SignedInProvider');
  }
  return vendor;
}

/** Resolves once the cached vendor is current, or the refetch has failed. */
export function refreshVendor(): Promise<void> {
  return queryClient.refetchQueries({
    queryKey: vendorQueryOptions.queryKey,
    exact: true,
  });
}
