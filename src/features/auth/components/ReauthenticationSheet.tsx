import Joi from 'joi';

import type { Reauthentication } from '@api/endpoints/auth';
import { useForm } from '@components/forms';
import { Button, Sheet, Text } from '@components/ui';

import { useVendor } from '../hooks/useVendor';
import {
  createInitialProof,
  PROOF_FIELD_NAMES,
  proofSchema,
} from '../validation';
import { ReauthenticationField } from './ReauthenticationField';

const schema = Joi.object<{ proof: Reauthentication }>({ proof: proofSchema });

interface ReauthenticationSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** A rejection is shown in the sheet. */
  onConfirm(proof: Reauthentication): Promise<unknown>;
  onClose(): void;
  /** Called when the closing animation ends. */
  onHidden?(): void;
}

export function ReauthenticationSheet({
  message,
  confirmLabel,
  isDestructive = false,
  onConfirm,
  onHidden,
  ...sheetProps
}: ReauthenticationSheetProps) {
  const { hasPassword } = useVendor();
  const initialValues = { proof: createInitialProof(hasPassword) };
  const form = useForm({
    initialValues,
    schema,
    serverFieldNames: PROOF_FIELD_NAMES,
    onSubmit: ({ proof }) => onConfirm(proof),
  });

  function handleHidden(): void {
    // Staff share the phone, so a typed password must not outlive the sheet.
    form.resetForm({ values: initialValues });
    onHidden?.();
  }

  return (
    <Sheet
      {...sheetProps}
      onHidden={handleHidden}
      footer={
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          loading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <Text variant="bodyLarge" tone="secondary">
        {message}
      </Text>
      <ReauthenticationField
        value={form.values.proof}
        error={form.getError('proof')}
        onChange={proof => form.resetForm({ values: { proof } })}
        onSubmit={form.submit}
      />
    </Sheet>
  );
}
