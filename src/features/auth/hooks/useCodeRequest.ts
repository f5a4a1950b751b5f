import { useMutation } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';

import { requestCode } from '@api/endpoints/auth';

/** Emails a code to the given address, which voids the previous code. */
export function useCodeRequest(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: requestCode });
}
