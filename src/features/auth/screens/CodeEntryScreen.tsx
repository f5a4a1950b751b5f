import Joi from 'joi';
import { useEffect, useEffectEvent } from 'react';

import { hasErrorCode } from '@api/errors';
import type { PublicScreenProps } from '@app/navigation/routes';
import { useForm } from '@components/forms';
import { Button } from '@components/ui';

import { AuthFormScreen } from '../components/AuthFormScreen';
import { EmailCodeField } from '../components/EmailCodeField';
import { useSignIn } from '../hooks/useSignIn';
import { CODE_LENGTH, codeSchema } from '../validation';

const schema = Joi.object<{ code: string }>({ code: codeSchema });

/** Signs in with a code, or continues to sign-up when the address is new. */
export function CodeEntryScreen({
  navigation,
  route,
}: PublicScreenProps<'CodeEntry'>) {
  const { email } = route.params;
  const signIn = useSignIn();
  const form = useForm({
    initialValues: { code: '' },
    schema,
    onSubmit: async ({ code }) => {
      try {
        await signIn.mutateAsync({ email, code });
      } catch (error) {
        if (!hasErrorCode(error, 'signup_required')) {
          throw error;
        }
        navigation.navigate('CreateAccount', { email, code });
      }
    },
  });
  const submitCode = useEffectEvent(form.submit);

  // Formik validates the rendered values, so the change handler cannot submit.
  useEffect(() => {
    if (form.values.code.length === CODE_LENGTH) {
      submitCode();
    }
  }, [form.values.code]);

  return (
    <AuthFormScreen
      art="mailbox"
      title="Check your email"
      message={`We've sent a code to ${email}. It lasts 10 minutes.`}
      submitLabel="Continue"
      form={form}
    >
      <EmailCodeField
        email={email}
        value={form.values.code}
        hint="Can't see it? Have a look in your junk folder."
        error={form.getError('code')}
        // A reset hides the last attempt's error while the next code is typed.
        onChange={code => form.resetForm({ values: { code } })}
      />
      <Button
        label="Use a different email"
        variant="text"
        size="small"
        onPress={() => navigation.goBack()}
      />
    </AuthFormScreen>
  );
}
