import Joi from 'joi';
import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { hasErrorCode } from '@api/errors';
import type { PublicScreenProps } from '@app/navigation/routes';
import { useForm } from '@components/forms';
import { showSuccessToast } from '@components/ui';

import { AuthFormScreen } from '../components/AuthFormScreen';
import { EmailCodeField } from '../components/EmailCodeField';
import { PasswordField } from '../components/PasswordField';
import { useResetPassword } from '../hooks/usePassword';
import { CODE_LENGTH, codeSchema, newPasswordSchema } from '../validation';

const schema = Joi.object<{ code: string; password: string }>({
  code: codeSchema,
  password: newPasswordSchema,
});

export function ResetPasswordScreen({
  navigation,
  route,
}: PublicScreenProps<'ResetPassword'>) {
  const { email } = route.params;
  const resetPassword = useResetPassword();
  const passwordInputRef = useRef<TextInput>(null);
  const form = useForm({
    initialValues: { code: '', password: '' },
    schema,
    onSubmit: async ({ code, password }) => {
      try {
        await resetPassword.mutateAsync({ email, code, password });
        showSuccessToast('Password changed');
      } catch (error) {
        if (!hasErrorCode(error, 'signup_required')) {
          throw error;
        }
        navigation.navigate('CreateAccount', { email, code });
      }
    },
  });

  function changeCode(code: string): void {
    form.setFieldValue('code', code);
    if (code.length === CODE_LENGTH) {
      passwordInputRef.current?.focus();
    }
  }

  return (
    <AuthFormScreen
      art="key"
      title="Choose a new password"
      message={`Enter the code we've sent to ${email}. Your other phones will be signed out.`}
      submitLabel="Save password"
      form={form}
    >
      <EmailCodeField
        email={email}
        value={form.values.code}
        error={form.getError('code')}
        onChange={changeCode}
      />
      <PasswordField
        {...form.getInputProps('password')}
        ref={passwordInputRef}
        label="New password"
        isNew
        onSubmitEditing={form.submit}
      />
    </AuthFormScreen>
  );
}
