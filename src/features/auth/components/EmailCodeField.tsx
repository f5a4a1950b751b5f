import RotateCw from 'lucide-react-native/icons/rotate-cw';

import { getErrorMessage } from '@api/errors';
import {
  Button,
  CodeField,
  showErrorToast,
  showSuccessToast,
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
      <Button
        label={
          remainingSeconds > 0
            ? `Send a new code in ${remainingSeconds} s`
            : 'Send a new code'
        }
        icon={RotateCw}
        variant="text"
        size="small"
        disabled={remainingSeconds > 0}
        loading={codeRequest.isPending}
        onPress={resendCode}
      />
    </>
  );
}
