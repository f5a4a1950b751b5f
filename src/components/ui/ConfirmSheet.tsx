import { Button } from './Button';
import { FieldError } from './FieldError';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  loading?: boolean;
  error?: string | null;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  isDestructive = false,
  loading,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            loading={loading}
            onPress={() => onConfirm()}
          />
          <Button
            label={cancelLabel}
            variant="outline"
            onPress={() => sheetProps.onClose()}
          />
        </>
      }
    >
      <Text variant="bodyLarge" tone="secondary">
        {message}
      </Text>
      {children}
      <FieldError message={error} />
    </Sheet>
  );
}
