import { useMutation } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';

import { updateVendor, withdrawPendingChange } from '@api/endpoints/vendor';
import type { Vendor, VendorUpdate } from '@api/endpoints/vendor';
import { setCachedVendor } from '@features/auth/hooks/useVendor';

// Mutations in one scope run in series, so the last response is the latest state.
const scope = { id: 'vendor' };

export function useUpdateVendor(): UseMutationResult<
  Vendor,
  Error,
  VendorUpdate
> {
  return useMutation({
    mutationFn: updateVendor,
    scope,
    onSuccess: setCachedVendor,
  });
}

export function useWithdrawChange(): UseMutationResult<Vendor, Error, void> {
  return useMutation({
    mutationFn: withdrawPendingChange,
    scope,
    onSuccess: setCachedVendor,
  });
}
