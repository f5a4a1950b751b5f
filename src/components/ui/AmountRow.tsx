import { StyleSheet } from 'react-native';

import { Row } from './Row';
import { Text } from './Text';

interface AmountRowProps {
  label: string;
  /** Already formatted, such as "£4.50". */
  amount: string;
  isTotal?: boolean;
}

export function AmountRow({ label, amount, isTotal = false }: AmountRowProps) {
  const variant = isTotal ? 'h4' : 'body';

  return (
    <Row accessible spaceBetween stackWhenCompact gap="xs">
      <Text
        variant={variant}
        weight={isTotal ? 'bold' : 'regular'}
        tone={isTotal ? 'primary' : 'secondary'}
        style={styles.label}
      >
        {label}
      </Text>
      <Text variant={variant} weight="bold" tabular>
        {amount}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
});
