import { useMutation } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';

import { setPassword } from '@api/endpoints/auth';
import type { AuthResponse } from '@api/endpoints/auth';
import { replaceToken } from '@api/session';
import type { Schemas } from '@api/types';

import { completeSignIn } from './useSignIn';
import { setCachedVendor } from './useVendor';

type PasswordMutation = UseMutationResult<
  AuthResponse,
  Error,
  Schemas['PasswordRequest']
>;

/** Sets the password with an email code, then signs in. */
export function useResetPassword(): PasswordMutation {
  return useMutation({ mutationFn: setPassword, onSuccess: completeSignIn });
}

/** Sets the signed-in vendor's password, and keeps this phone signed in. */
export function useChangePassword(): PasswordMutation {
  return useMutation({
    mutationFn: setPassword,
    onSuccess: async ({ token, vendor }) => {
      await replaceToken(token, vendor.id);
      setCachedVendor(vendor);
    },
  });
}
