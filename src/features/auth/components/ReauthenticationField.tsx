import Mail from 'lucide-react-native/icons/mail';

import type { Reauthentication } from '@api/endpoints/auth';
import { getErrorMessage } from '@api/errors';
import { Button, Field, showErrorToast } from '@components/ui';

import { useCodeRequest } from '../hooks/useCodeRequest';
import { useVendor } from '../hooks/useVendor';
import { createInitialProof } from '../validation';
import { EmailCodeField } from './EmailCodeField';
import { PasswordField } from './PasswordField';

interface ReauthenticationFieldProps {
  /** The key that it holds selects the input. With no key, a code is offered. */
  value: Reauthentication;
  error?: string;
  onChange(proof: Reauthentication): void;
  onSubmit(): void;
}

/** Asks the signed-in vendor for the current password or an emailed code. */
export function ReauthenticationField({
  value,
  error,
  onChange,
  onSubmit,
}: ReauthenticationFieldProps) {
  const { email, hasPassword } = useVendor();
  const codeRequest = useCodeRequest();

  function sendCode(): void {
    codeRequest.mutate(email, {
      onSuccess: () => onChange({ code: '' }),
      onError: requestError => showErrorToast(getErrorMessage(requestError)),
    });
  }

  if (value.code !== undefined) {
    return (
      <>
        <EmailCodeField
          email={email}
          value={value.code}
          hint={`We've sent it to ${email}.`}
          error={error}
          onChange={code => onChange({ code })}
        />
        {hasPassword && (
          <Button
            label="Use my password instead"
            variant="text"
            size="small"
            onPress={() => onChange(createInitialProof(hasPassword))}
          />
        )}
      </>
    );
  }

  if (value.currentPassword === undefined) {
    return (
      <Field
        label="Confirm it's you"
        hint={`We'll send a six-digit code to ${email}.`}
        error={error}
      >
        <Button
          label="Email me a code"
          icon={Mail}
          variant="secondary"
          size="medium"
          loading={codeRequest.isPending}
          onPress={sendCode}
        />
      </Field>
    );
  }

  return (
    <>
      <PasswordField
        label="Current password"
        value={value.currentPassword}
        error={error}
        onChangeText={currentPassword => onChange({ currentPassword })}
        onSubmitEditing={onSubmit}
      />
      <Button
        label="Email me a code instead"
        variant="text"
        size="small"
        loading={codeRequest.isPending}
        onPress={sendCode}
      />
    </>
  );
}
