import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '@api/errors';
import { spacing } from '@app/theme';
import {
  Button,
  CodeField,
  showErrorToast,
  showSuccessToast,
  Text,
} from '@components/ui';

import { useCodeRequest } from '../hooks/useCodeRequest';
import { useCountdown } from '../hooks/useCountdown';
import { CODE_LENGTH } from '../validation';

const RESEND_DELAY_SECONDS = 30;

interface EmailCodeFieldProps {
  /** The address to which a code has just been sent. */
  email: string;
  value: string;
  hint?: string;
  error?: string;
  onChange(code: string): void;
}

/** The input for an emailed code, with a button that resends it after a delay. */
export function EmailCodeField({ email, ...fieldProps }: EmailCodeFieldProps) {
  const codeRequest = useCodeRequest();
  const { remainingSeconds, restart } = useCountdown(RESEND_DELAY_SECONDS);

  function resendCode(): void {
    codeRequest.mutate(email, {
      onSuccess: () => {
        restart();
        fieldProps.onChange('');
        showSuccessToast('New code sent', 'Use the one in the latest email.');
      },
      onError: error => showErrorToast(getErrorMessage(error)),
    });
  }

  return (
    <>
      <CodeField
        label="Six-digit code"
        length={CODE_LENGTH}
        autoFocus
        {...fieldProps}
      />
      {remainingSeconds > 0 ? (
        <Text tone="secondary" align="center" tabular style={styles.countdown}>
          {`Send a new code in ${remainingSeconds} s`}
        </Text>
      ) : (
        <Button
          label="Send a new code"
          icon={RotateCw}
          variant="text"
          size="small"
          loading={codeRequest.isPending}
          onPress={resendCode}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Matches the height of the button that replaces it.
  countdown: { paddingVertical: spacing.md },
});
