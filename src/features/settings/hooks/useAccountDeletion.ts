import { useMutation, useQuery } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type { Reauthentication } from '@api/endpoints/auth';
import { deleteVendor, fetchDeletionCheck } from '@api/endpoints/vendor';
import type { DeletionCheck } from '@api/endpoints/vendor';
import { endSession } from '@api/session';
import { eraseVendorStores } from '@api/vendorStore';
import { showSuccessToast } from '@components/ui';
import { useVendor } from '@features/auth/hooks/useVendor';

export function useDeletionCheck(): UseQueryResult<DeletionCheck> {
  return useQuery({
    queryKey: ['deletionCheck'],
    queryFn: fetchDeletionCheck,
    staleTime: 0,
    gcTime: 0,
  });
}

/** Deletes the account, signs out, and erases what this phone stored for it. */
export function useDeleteAccount(): UseMutationResult<
  void,
  Error,
  Reauthentication
> {
  const { id: vendorId } = useVendor();

  return useMutation({
    mutationFn: deleteVendor,
    onSuccess: async () => {
      await endSession();
      eraseVendorStores(vendorId);
      showSuccessToast(
        'Your account is deleted',
        "You're welcome back any time.",
      );
    },
  });
}
