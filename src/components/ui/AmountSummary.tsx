import { StyleSheet, View } from 'react-native';

import { spacing } from '@app/theme';
import { formatPence } from '@utils/money';

import { AmountRow } from './AmountRow';
import { Divider } from './Divider';

interface AmountSummaryProps {
  amounts: { grossPence: number; feePence: number; netPence: number };
  grossLabel?: string;
  netLabel?: string;
}

export function AmountSummary({
  amounts: { grossPence, feePence, netPence },
  grossLabel = 'Gross sales',
  netLabel = 'Net',
}: AmountSummaryProps) {
  return (
    <View style={styles.summary}>
      <AmountRow label={grossLabel} amount={formatPence(grossPence)} />
      <AmountRow
        label="Nowtleft fee (10%)"
        amount={`${feePence ? '−' : ''}${formatPence(feePence)}`}
      />
      <Divider />
      <AmountRow label={netLabel} amount={formatPence(netPence)} isTotal />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 10, paddingVertical: spacing.xs },
});
