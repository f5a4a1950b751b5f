import { StyleSheet, View } from 'react-native';

import { spacing } from '@app/theme';
import { formatPence } from '@utils/money';

import { AmountRow } from './AmountRow';
import { Divider } from './Divider';

interface AmountSummaryProps {
  gross: string;
  /** Formatted without a sign; the row adds the minus unless it is zero. */
  fee: string;
  net: string;
  grossLabel?: string;
  netLabel?: string;
}

export function AmountSummary({
  gross,
  fee,
  net,
  grossLabel = 'Gross sales',
  netLabel = 'Net',
}: AmountSummaryProps) {
  return (
    <View style={styles.summary}>
      <AmountRow label={grossLabel} amount={gross} />
      <AmountRow
        label="Nowtleft fee (10%)"
        amount={fee === formatPence(0) ? fee : `−${fee}`}
      />
      <Divider />
      <AmountRow label={netLabel} amount={net} isTotal />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 10, paddingVertical: spacing.xs },
});
