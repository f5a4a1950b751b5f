import Joi from 'joi';
import Mail from 'lucide-react-native/icons/mail';
import { useRef } from 'react';
import type { TextInput } from 'react-native';

import type { PublicScreenProps } from '@app/navigation/routes';
import { emailSchema, useForm } from '@components/forms';
import { Button, Divider } from '@components/ui';

import { AuthFormScreen } from '../components/AuthFormScreen';
import { EmailField } from '../components/EmailField';
import { PasswordField } from '../components/PasswordField';
import { useSignIn } from '../hooks/useSignIn';
import { currentPasswordSchema } from '../validation';
import type { CodePurpose } from '../validation';

const signInSchema = Joi.object<{ email: string; password: string }>({
  email: emailSchema,
  password: currentPasswordSchema,
});

export function SignInScreen({ navigation }: PublicScreenProps<'SignIn'>) {
  const signIn = useSignIn();
  const passwordInputRef = useRef<TextInput>(null);
  const form = useForm({
    initialValues: { email: '', password: '' },
    schema: signInSchema,
    serverFieldNames: { invalid_credentials: 'password' },
    onSubmit: credentials => signIn.mutateAsync(credentials),
  });

  function openEmailEntry(purpose: CodePurpose): void {
    navigation.navigate('EmailEntry', { purpose, email: form.values.email });
  }

  return (
    <AuthFormScreen
      art="pan"
      title="Welcome back"
      message="Sign in with your kitchen's email to list meals and take orders."
      submitLabel="Sign in"
      form={form}
    >
      <EmailField
        {...form.getInputProps('email')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInputRef.current?.focus()}
      />
      <PasswordField
        {...form.getInputProps('password')}
        ref={passwordInputRef}
        label="Password"
        onSubmitEditing={form.submit}
      />
      <Button
        label="Forgotten your password?"
        variant="text"
        size="small"
        onPress={() => openEmailEntry('resetPassword')}
      />
      <Divider />
      <Button
        label="Email me a code instead"
        icon={Mail}
        variant="outline"
        size="medium"
        onPress={() => openEmailEntry('signIn')}
      />
    </AuthFormScreen>
  );
}
