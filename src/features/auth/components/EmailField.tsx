import Mail from 'lucide-react-native/icons/mail';

import { TextField } from '@components/ui';
import type { TextFieldProps } from '@components/ui';

export function EmailField(props: Omit<TextFieldProps, 'label'>) {
  return (
    <TextField
      label="Business email"
      icon={Mail}
      autoFocus
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
