import { useMutation } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';

import { logIn, signUp } from '@api/endpoints/auth';
import type { AuthResponse } from '@api/endpoints/auth';
import { hasErrorCode } from '@api/errors';
import type { Schemas } from '@api/types';

import { completeSignIn } from './useSignIn';

type SignupRequest = Schemas['SignupRequest'];

async function signUpOrLogIn(request: SignupRequest): Promise<AuthResponse> {
  try {
    return await signUp(request);
  } catch (error) {
    // Another phone registered the address first. The code is still valid.
    if (hasErrorCode(error, 'account_exists')) {
      return logIn({ email: request.email, code: request.code });
    }
    throw error;
  }
}

export function useSignUp(): UseMutationResult<
  AuthResponse,
  Error,
  SignupRequest
> {
  return useMutation({ mutationFn: signUpOrLogIn, onSuccess: completeSignIn });
}
