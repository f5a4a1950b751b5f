import { View } from 'react-native';
import type { Balance } from '@api/endpoints/statements';
import { useClock } from '@api/serverClock';
import { makeStyles, radii, useIsCompactLayout } from '@app/theme';
import {
  Banner,
  Divider,
  FoodArt,
  Gradient,
  Row,
  Skeleton,
  SkeletonGroup,
  Text,
} from '@components/ui';
import { HeadlineAmount } from '@features/sales/components/HeadlineAmount';
import { formatPence } from '@utils/money';
import { formatDate } from '@utils/time';
import { useBalance } from '../hooks/useStatements';
import { FailedPayoutCard } from './FailedPayoutCard';

function BalanceFact({ label, value }: { label: string; value: string }) {
  return (
    <Row accessible spaceBetween stackWhenCompact gap="xs">
      <Text tone="onBrand">{label}</Text>
      <Text tone="onBrand" weight="bold" tabular>
        {value}
      </Text>
    </Row>
  );
}

function BalanceCard({ balance }: { balance: Balance }) {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const { today } = useClock();
  const { nextStatementDate, upcomingPence, pendingPence } = balance;

  return (
    <Gradient name="header" style={styles.card}>
      <Row>
        <View style={styles.amount}>
          <HeadlineAmount
            label="Next payout so far"
            pence={upcomingPence}
            isOnBrand
          />
        </View>
        {!isCompact && <FoodArt name="banknotes" size={56} />}
      </Row>
      <Divider style={styles.divider} />
      <BalanceFact
        label="Next statement"
        value={
          nextStatementDate === today ? 'Today' : formatDate(nextStatementDate)
        }
      />
      {pendingPence > 0 && (
        <BalanceFact
          label="On its way to you"
          value={formatPence(pendingPence)}
        />
      )}
    </Gradient>
  );
}

export function BalanceSummary() {
  const { data: balance, isError, refetch } = useBalance();

  if (balance === undefined) {
    return isError ? (
      <Banner
        message="We couldn't load your balance."
        action={{ label: 'Try again', onPress: refetch }}
      />
    ) : (
      <SkeletonGroup>
        <Skeleton height={148} radius={radii.card} />
      </SkeletonGroup>
    );
  }
  return (
    <>
      <BalanceCard balance={balance} />
      {balance.failedPence > 0 && (
        <FailedPayoutCard
          title={`${formatPence(balance.failedPence)} didn't reach your bank`}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  card: { gap: spacing.md, padding: spacing.xl, borderRadius: radii.card },
  amount: { flex: 1 },
  divider: { backgroundColor: colors.onBrandOverlay },
}));
