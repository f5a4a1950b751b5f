import Joi from 'joi';
import { useRef } from 'react';
import type { TextInput } from 'react-native';

import type { Reauthentication } from '@api/endpoints/auth';
import { DiscardChangesSheet, useForm, useLeaveGuard } from '@components/forms';
import { showSuccessToast } from '@components/ui';
import { AuthFormScreen } from '@features/auth/components/AuthFormScreen';
import { PasswordField } from '@features/auth/components/PasswordField';
import { ReauthenticationField } from '@features/auth/components/ReauthenticationField';
import { useChangePassword } from '@features/auth/hooks/usePassword';
import { useVendor } from '@features/auth/hooks/useVendor';
import {
  createInitialProof,
  newPasswordSchema,
  PROOF_FIELD_NAMES,
  proofSchema,
} from '@features/auth/validation';

const schema = Joi.object<{ proof: Reauthentication; password: string }>({
  proof: proofSchema,
  password: newPasswordSchema,
});

export function ChangePasswordScreen() {
  const { hasPassword } = useVendor();
  const changePassword = useChangePassword();
  const passwordInputRef = useRef<TextInput>(null);
  const form = useForm({
    initialValues: { proof: createInitialProof(hasPassword), password: '' },
    schema,
    serverFieldNames: PROOF_FIELD_NAMES,
    onSubmit: async ({ proof, password }) => {
      await changePassword.mutateAsync({ ...proof, password });
      showSuccessToast('Password saved');
      guard.closeScreen();
    },
  });
  const guard = useLeaveGuard(form.values.password !== '');

  return (
    <AuthFormScreen
      art="key"
      title={hasPassword ? 'Change your password' : 'Add a password'}
      message="This phone stays signed in. Any others will need to sign in again."
      submitLabel="Save password"
      form={form}
    >
      <ReauthenticationField
        value={form.values.proof}
        error={form.getError('proof')}
        onChange={proof =>
          form.resetForm({ values: { ...form.values, proof } })
        }
        onSubmit={() => passwordInputRef.current?.focus()}
      />
      <PasswordField
        {...form.getInputProps('password')}
        ref={passwordInputRef}
        label="New password"
        isNew
        onSubmitEditing={form.submit}
      />
      <DiscardChangesSheet guard={guard} />
    </AuthFormScreen>
  );
}
