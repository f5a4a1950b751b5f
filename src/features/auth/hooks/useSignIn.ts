import { useMutation } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';
import { logIn } from '@api/endpoints/auth';
import type { AuthResponse, Credentials } from '@api/endpoints/auth';
import { startSession } from '@api/session';
import { setCachedVendor } from './useVendor';

/** Switches the app to the private navigator. */
export async function completeSignIn({
  token,
  vendor,
}: AuthResponse): Promise<void> {
  await startSession(token, vendor.id);
  setCachedVendor(vendor);
}

export function useSignIn(): UseMutationResult<
  AuthResponse,
  Error,
  Credentials
> {
  return useMutation({ mutationFn: logIn, onSuccess: completeSignIn });
}
