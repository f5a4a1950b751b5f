import { StyleSheet } from 'react-native';
import { Button, Row, Sheet } from '@components/ui';

const QUICK_QUANTITIES = [1, 2, 3, 4, 5, 6, 8, 10, 12, 15, 20, 25, 30, 40, 50];

interface QuantitySheetProps {
  isVisible: boolean;
  quantity: number;
  onChange(quantity: number): void;
  onClose(): void;
}

/** Large buttons instead of a keyboard, so that it takes one thumb. */
export function QuantitySheet({
  isVisible,
  quantity,
  onChange,
  onClose,
}: QuantitySheetProps) {
  return (
    <Sheet isVisible={isVisible} title="How many portions?" onClose={onClose}>
      <Row wrap gap="sm">
        {QUICK_QUANTITIES.map(option => (
          <Button
            key={option}
            label={String(option)}
            variant={option === quantity ? 'ink' : 'outline'}
            size="small"
            style={styles.option}
            onPress={() => {
              onChange(option);
              onClose();
            }}
          />
        ))}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    flexBasis: '16%',
    minHeight: 56,
    paddingHorizontal: 0,
  },
});
