import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';

import { TextField } from '@components/ui';
import type { TextFieldProps } from '@components/ui';

import { MIN_PASSWORD_LENGTH } from '../validation';

interface PasswordFieldProps extends TextFieldProps {
  /** Shows the length rule, and lets a password manager suggest a value. */
  isNew?: boolean;
}

export function PasswordField({ isNew = false, ...props }: PasswordFieldProps) {
  return (
    <TextField
      icon={LockKeyhole}
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
      secureTextEntry
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      {...props}
    />
  );
}
