import Joi from 'joi';

import type { Reauthentication } from '@api/endpoints/auth';

export const CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const CODE_MESSAGE = 'Enter the six-digit code from the email.';

/** The reason for which a signed-out user requests an email code. */
export type CodePurpose = 'signUp' | 'signIn' | 'resetPassword';

export const codeSchema = Joi.string()
  .length(CODE_LENGTH)
  .required()
  .messages({ 'string.empty': CODE_MESSAGE, 'string.length': CODE_MESSAGE });

export const currentPasswordSchema = Joi.string()
  .required()
  .messages({ 'string.empty': 'Enter your password.' });

export const newPasswordSchema = Joi.string()
  .min(MIN_PASSWORD_LENGTH)
  .max(MAX_PASSWORD_LENGTH)
  .required()
  .messages({
    'string.empty': 'Choose a password.',
    'string.min': 'Use at least {#limit} characters.',
    'string.max': 'Use {#limit} characters or fewer.',
  });

/** Validates the value of a `ReauthenticationField`. */
export const proofSchema = Joi.object<Reauthentication>({
  currentPassword: currentPasswordSchema.optional(),
  code: codeSchema.optional(),
})
  .xor('currentPassword', 'code')
  .messages({ 'object.missing': 'Ask for a code first, then enter it here.' });

/** Shows the server's errors for either credential under the `proof` field. */
export const PROOF_FIELD_NAMES = {
  currentPassword: 'proof',
  code: 'proof',
} as const;

export function createInitialProof(hasPassword: boolean): Reauthentication {
  return hasPassword ? { currentPassword: '' } : {};
}
