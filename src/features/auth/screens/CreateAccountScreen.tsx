import Joi from 'joi';

import { ApiError } from '@api/errors';
import type { PublicScreenProps } from '@app/navigation/routes';
import { useForm } from '@components/forms';

import { AuthFormScreen } from '../components/AuthFormScreen';
import { PasswordField } from '../components/PasswordField';
import { useSignUp } from '../hooks/useSignUp';
import { newPasswordSchema } from '../validation';

const schema = Joi.object<{ password?: string }>({
  password: newPasswordSchema.empty('').optional(),
});

/** The last step of sign-up, for an address whose code has been accepted. */
export function CreateAccountScreen({
  navigation,
  route,
}: PublicScreenProps<'CreateAccount'>) {
  const { email, code } = route.params;
  const signUp = useSignUp();
  const form = useForm({
    initialValues: { password: '' },
    schema,
    onSubmit: async ({ password }) => {
      try {
        await signUp.mutateAsync({ email, code, password });
      } catch (error) {
        // The code expired on this screen. The previous one can send another.
        if (error instanceof ApiError && error.fields.code) {
          navigation.goBack();
        }
        throw error;
      }
    },
  });

  return (
    <AuthFormScreen
      art="celebration"
      title="Welcome to Nowtleft"
      message={`We'll create an account for ${email}. Add a password, or sign in with an emailed code each time.`}
      submitLabel={
        form.values.password === ''
          ? 'Create without a password'
          : 'Create my account'
      }
      form={form}
    >
      <PasswordField
        {...form.getInputProps('password')}
        label="Password (optional)"
        isNew
        onSubmitEditing={form.submit}
      />
    </AuthFormScreen>
  );
}
