import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';

import { fetchVerificationPhotos } from '@api/endpoints/verification';
import type { VerificationPhoto } from '@api/endpoints/verification';

/** The photos of the submission made at `submittedAt`; none when that is null. */
export function useSubmittedPhotos(
  submittedAt: string | null,
): UseQueryResult<VerificationPhoto[]> {
  return useQuery({
    queryKey: ['verificationPhotos', submittedAt],
    queryFn: fetchVerificationPhotos,
    enabled: submittedAt !== null,
    initialData: submittedAt === null ? [] : undefined,
    // The links are signed and expire after an hour.
    staleTime: 0,
    gcTime: 0,
  });
}
