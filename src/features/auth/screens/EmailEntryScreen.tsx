import Joi from 'joi';

import type { PublicScreenProps } from '@app/navigation/routes';
import { emailSchema, useForm } from '@components/forms';
import type { PageIntroductionProps } from '@components/ui';

import { AuthFormScreen } from '../components/AuthFormScreen';
import { EmailField } from '../components/EmailField';
import { SignUpBenefits } from '../components/SignUpBenefits';
import { useCodeRequest } from '../hooks/useCodeRequest';
import type { CodePurpose } from '../validation';

const INTRODUCTIONS: Record<CodePurpose, PageIntroductionProps> = {
  signUp: {
    art: 'seedling',
    title: "Let's get you started",
    message: "We'll email you a six-digit code to check the address is yours.",
  },
  signIn: {
    art: 'mailbox',
    title: 'Sign in with a code',
    message: "No password needed. We'll email you a six-digit code.",
  },
  resetPassword: {
    art: 'key',
    title: 'Reset your password',
    message: "We'll email you a code, then you can choose a new password.",
  },
};

const schema = Joi.object<{ email: string }>({ email: emailSchema });

export function EmailEntryScreen({
  navigation,
  route,
}: PublicScreenProps<'EmailEntry'>) {
  const { purpose, email: initialEmail = '' } = route.params;
  const codeRequest = useCodeRequest();
  const form = useForm({
    initialValues: { email: initialEmail },
    schema,
    onSubmit: async ({ email }) => {
      await codeRequest.mutateAsync(email);
      navigation.navigate(
        purpose === 'resetPassword' ? 'ResetPassword' : 'CodeEntry',
        { email },
      );
    },
  });

  return (
    <AuthFormScreen
      {...INTRODUCTIONS[purpose]}
      submitLabel="Send my code"
      form={form}
    >
      <EmailField
        {...form.getInputProps('email')}
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
      {purpose === 'signUp' && <SignUpBenefits />}
    </AuthFormScreen>
  );
}
