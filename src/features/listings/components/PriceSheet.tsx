import Joi from 'joi';
import { priceSchema, useForm } from '@components/forms';
import { Button, ChipGroup, Sheet, Text, TextField } from '@components/ui';
import { formatPence, formatPriceInput, parsePrice } from '@utils/money';
import { findPriceError, formatPriceRange } from '../listingDraft';
import { EarningsText, formatEarningsEach } from './EarningsText';

const QUICK_PERCENTAGES = [30, 40, 50, 60];

interface PriceSheetProps {
  isVisible: boolean;
  dishName: string;
  menuPricePence: number;
  initialPricePence: number;
  /** A rejection is displayed, and the sheet stays open. */
  onSave(pricePence: number): unknown;
  onClose(): void;
}

/** Each of `QUICK_PERCENTAGES` to the nearest 10 pence, without duplicates. */
function calculateQuickPrices(menuPricePence: number): number[] {
  const prices = QUICK_PERCENTAGES.map(
    percentage => Math.round((menuPricePence * percentage) / 1000) * 10,
  );
  return [...new Set(prices)];
}

export function PriceSheet({
  isVisible,
  dishName,
  menuPricePence,
  initialPricePence,
  onSave,
  onClose,
}: PriceSheetProps) {
  const form = useForm({
    initialValues: { pricePence: formatPriceInput(initialPricePence) },
    schema: Joi.object<{ pricePence: number }>({
      pricePence: priceSchema.custom((pence: number, helpers) => {
        const message = findPriceError(pence, menuPricePence);
        return message ? helpers.message({ custom: message }) : pence;
      }),
    }),
    onSubmit: async ({ pricePence }) => {
      await onSave(pricePence);
      onClose();
    },
  });
  const typedPence = parsePrice(form.values.pricePence);
  const isValid =
    typedPence !== null && !findPriceError(typedPence, menuPricePence);

  return (
    <Sheet
      isVisible={isVisible}
      title="Set the price"
      subtitle={`${formatPence(menuPricePence)} on the menu · ${dishName}`}
      footer={
        <Button
          label="Save price"
          loading={form.isSubmitting}
          onPress={form.submit}
        />
      }
      onClose={onClose}
    >
      <TextField
        label="Price"
        prefix="£"
        hint={`Anything from ${formatPriceRange(menuPricePence)}`}
        inputMode="decimal"
        returnKeyType="done"
        selectTextOnFocus
        onSubmitEditing={form.submit}
        {...form.getInputProps('pricePence')}
      />
      <ChipGroup
        label="Quick prices"
        isLabelHidden
        isStretched
        options={calculateQuickPrices(menuPricePence).map(value => ({
          value,
          label: formatPence(value),
        }))}
        value={typedPence}
        onChange={pence =>
          form.setFieldValue('pricePence', formatPriceInput(pence))
        }
      />
      {isValid ? (
        <EarningsText amount={formatEarningsEach(typedPence)} />
      ) : (
        <Text tone="secondary">You keep 90% of each sale.</Text>
      )}
    </Sheet>
  );
}
