import WifiOff from 'lucide-react-native/icons/wifi-off';
import Joi from 'joi';
import { useConnectionStatus } from '@api/connectionStatus';
import type { Order } from '@api/endpoints/orders';
import { useForm } from '@components/forms';
import {
  Banner,
  Button,
  Checkbox,
  ChipGroup,
  ListCard,
  Sheet,
  showSuccessToast,
  Text,
  TextField,
} from '@components/ui';
import { useCancelOrder } from '../hooks/useCancelOrder';
import { formatOrderLabel } from '../orderText';

const RAN_OUT = 'Ran out';
const OTHER_REASON = 'Something else';
const MAX_REASON_LENGTH = 200;

const REASON_OPTIONS = [
  RAN_OUT,
  'Food problem',
  'Closing early',
  'Customer asked',
  OTHER_REASON,
].map(reason => ({ value: reason, label: reason }));

interface CancelValues {
  reason: string;
  otherReason: string;
  shouldEndListing: boolean;
}

const INITIAL_VALUES: CancelValues = {
  reason: '',
  otherReason: '',
  shouldEndListing: true,
};

const cancelSchema = Joi.object<CancelValues>({
  reason: Joi.string().messages({ 'string.empty': 'Choose a reason.' }),
  otherReason: Joi.when('reason', {
    is: OTHER_REASON,
    then: Joi.string()
      .trim()
      .max(MAX_REASON_LENGTH)
      .messages({
        'string.empty': 'Say what happened.',
        'string.max': `Keep it to ${MAX_REASON_LENGTH} characters.`,
      }),
  }),
  shouldEndListing: Joi.boolean(),
});

interface CancelOrderSheetProps {
  order: Order;
  isVisible: boolean;
  onClose(): void;
}

export function CancelOrderSheet({
  order,
  isVisible,
  onClose,
}: CancelOrderSheetProps) {
  const cancellation = useCancelOrder(order.id);
  const isOffline = useConnectionStatus() === 'offline';
  const form = useForm({
    initialValues: INITIAL_VALUES,
    schema: cancelSchema,
    onSubmit: async ({ reason, otherReason, shouldEndListing }) => {
      const endListing = reason === RAN_OUT && shouldEndListing;
      await cancellation.mutateAsync({
        reason: reason === OTHER_REASON ? otherReason : reason,
        endListing,
      });
      onClose();
      showSuccessToast(
        'Order cancelled',
        endListing ? 'The listing has ended too.' : undefined,
      );
    },
  });

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title="Cancel this order?"
      subtitle={formatOrderLabel(order)}
      footer={
        <>
          <Button
            label="Cancel and refund"
            variant="danger"
            disabled={isOffline}
            loading={form.isSubmitting}
            onPress={form.submit}
          />
          <Button label="Keep order" variant="outline" onPress={onClose} />
        </>
      }
    >
      {isOffline ? (
        <Banner icon={WifiOff} message="Cancelling needs a connection." />
      ) : (
        <Text variant="bodyLarge" tone="secondary">
          The customer gets a refund. You can't undo this.
        </Text>
      )}
      <ChipGroup
        label="Reason"
        options={REASON_OPTIONS}
        value={form.values.reason}
        onChange={reason => form.setFieldValue('reason', reason)}
        error={form.getError('reason')}
      />
      {form.values.reason === RAN_OUT && (
        <ListCard tone="neutral">
          <Checkbox
            label="End the listing too"
            subtitle="Stops new orders. Others stay."
            checked={form.values.shouldEndListing}
            onChange={checked =>
              form.setFieldValue('shouldEndListing', checked)
            }
          />
        </ListCard>
      )}
      {form.values.reason === OTHER_REASON && (
        <TextField
          label="What happened?"
          characterLimit={MAX_REASON_LENGTH}
          returnKeyType="done"
          autoFocus
          {...form.getInputProps('otherReason')}
        />
      )}
    </Sheet>
  );
}
