import Joi from 'joi';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Mail from 'lucide-react-native/icons/mail';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TextInput } from 'react-native';
import { spacing } from '@app/theme';
import { emailSchema, useForm } from '@components/forms';
import { AppBar, Button, ScrollScreen, Text, TextField } from '@components/ui';
import { useSignIn } from '../hooks/useSignIn';

const signInSchema = Joi.object<{ email: string; password: string }>({
  email: emailSchema,
  password: Joi.string()
    .required()
    .messages({ 'string.empty': 'Enter your password.' }),
});

export function SignInScreen() {
  const signIn = useSignIn();
  const passwordInputRef = useRef<TextInput>(null);
  const form = useForm({
    initialValues: { email: '', password: '' },
    schema: signInSchema,
    serverFieldNames: { invalid_credentials: 'password' },
    onSubmit: credentials => signIn.mutateAsync(credentials),
  });

  return (
    <ScrollScreen
      header={<AppBar />}
      footer={
        <Button
          label="Sign in"
          loading={form.isSubmitting}
          onPress={form.submit}
        />
      }
      contentStyle={styles.content}
    >
      <View style={styles.introduction}>
        <Text variant="h1">Welcome back</Text>
        <Text variant="bodyLarge" tone="secondary">
          Sign in with your kitchen's email to list meals and take orders.
        </Text>
      </View>
      <TextField
        {...form.getInputProps('email')}
        label="Business email"
        icon={Mail}
        autoFocus
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInputRef.current?.focus()}
      />
      <TextField
        {...form.getInputProps('password')}
        ref={passwordInputRef}
        label="Password"
        icon={LockKeyhole}
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
  introduction: { gap: spacing.sm },
});
