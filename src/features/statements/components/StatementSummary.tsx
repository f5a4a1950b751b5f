import { StyleSheet } from 'react-native';
import type { StatementDetail } from '@api/endpoints/statements';
import { spacing } from '@app/theme';
import { AmountSummary, Card, SectionHeader, Text } from '@components/ui';
import { HeadlineAmount } from '@features/sales/components/HeadlineAmount';
import { getDisplayStatus, getLabelExplanations } from '../statementText';
import { FailedPayoutCard } from './FailedPayoutCard';
import { StatusBadge } from './StatusBadge';

export function StatementSummary({
  statement,
}: {
  statement: StatementDetail;
}) {
  const status = getDisplayStatus(statement);

  return (
    <>
      <Card style={styles.headline}>
        <HeadlineAmount
          label="Net for the week"
          pence={statement.netPence}
          align="center"
        />
        <StatusBadge statement={statement} />
        {(status === 'pending' || status === 'paid') && (
          <Text variant="caption" tone="secondary" align="center" selectable>
            Payment reference {statement.reference}
          </Text>
        )}
      </Card>
      {status === 'failed' && (
        <FailedPayoutCard
          title="This payout didn't reach your bank"
          reason={statement.failureReason}
        />
      )}
      <Card>
        <AmountSummary amounts={statement} />
      </Card>
      <SectionHeader title="Orders" count={statement.orderCount} />
      {getLabelExplanations(statement.lines).map(explanation => (
        <Text key={explanation} variant="caption" tone="secondary">
          {explanation}
        </Text>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  headline: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
  },
});
