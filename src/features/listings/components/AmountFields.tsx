import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, FieldError, Row, Stepper, Text } from '@components/ui';
import {
  calculateDefaultPrice,
  calculatePriceBounds,
  formatPence,
} from '@utils/money';
import { useSheet } from '../hooks/useSheet';
import { findPriceError, MAX_QUANTITY } from '../listingDraft';
import type { DraftFieldsProps } from './draftFieldsProps';
import { PriceSheet } from './PriceSheet';
import { QuantitySheet } from './QuantitySheet';

const PRICE_STEP_PENCE = 10;

export function QuantityField({ draft, onChange }: DraftFieldsProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Row wrap spaceBetween>
        <Text variant="h4">Portions</Text>
        <Stepper
          label="portions"
          value={draft.quantity}
          min={1}
          max={MAX_QUANTITY}
          style={styles.stepper}
          onChange={quantity => onChange({ quantity })}
          onValuePress={() => setIsSheetVisible(true)}
        />
      </Row>
      <QuantitySheet
        isVisible={isSheetVisible}
        quantity={draft.quantity}
        onChange={quantity => onChange({ quantity })}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

export function PriceField({ draft, onChange }: DraftFieldsProps) {
  const sheet = useSheet<number>();
  const { pricePence, dish } = draft;
  const { menuPricePence, lastPricePence } = dish;
  const { minimumPence, maximumPence } = calculatePriceBounds(menuPricePence);
  const percentage = Math.round((pricePence / menuPricePence) * 100);
  const isLastPriceOffered =
    lastPricePence !== null &&
    lastPricePence !== calculateDefaultPrice(menuPricePence) &&
    !findPriceError(lastPricePence, menuPricePence);

  return (
    <>
      <Row wrap spaceBetween>
        <View>
          <Text variant="h4">Price each</Text>
          <Text tone="secondary" tabular>
            {`${percentage}% of ${formatPence(menuPricePence)}`}
          </Text>
        </View>
        <Stepper
          label="price"
          value={pricePence}
          min={minimumPence}
          max={maximumPence}
          step={PRICE_STEP_PENCE}
          formatValue={formatPence}
          style={styles.stepper}
          onChange={value => onChange({ pricePence: value })}
          onValuePress={() => sheet.open(pricePence)}
        />
      </Row>
      {isLastPriceOffered && (
        <Chip
          label={`Last time ${formatPence(lastPricePence)}`}
          icon={RotateCcwClock}
          selected={pricePence === lastPricePence}
          style={styles.chip}
          onPress={() =>
            onChange({
              pricePence:
                pricePence === lastPricePence
                  ? calculateDefaultPrice(menuPricePence)
                  : lastPricePence,
            })
          }
        />
      )}
      <FieldError message={findPriceError(pricePence, menuPricePence)} />
      {sheet.subject !== undefined && (
        <PriceSheet
          key={sheet.key}
          isVisible={sheet.isVisible}
          dishName={dish.name}
          menuPricePence={menuPricePence}
          initialPricePence={sheet.subject}
          onSave={value => onChange({ pricePence: value })}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { minWidth: 176 },
  chip: { alignSelf: 'flex-end' },
});
