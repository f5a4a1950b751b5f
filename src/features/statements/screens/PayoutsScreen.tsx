import { useClock } from '@api/serverClock';
import type { PrivateScreenProps } from '@app/navigation/routes';
import { OfflineBanner } from '@app/OfflineBanner';
import {
  AppBar,
  Card,
  CardList,
  createPagingProps,
  listContentStyle,
  QueryBoundary,
  Screen,
  SectionHeader,
  SkeletonList,
  Text,
} from '@components/ui';
import { EarningsRow } from '@features/sales/components/EarningsRow';
import { formatWeek } from '@features/sales/salesText';
import { BalanceSummary } from '../components/BalanceSummary';
import { StatusBadge } from '../components/StatusBadge';
import { refreshStatements, useStatements } from '../hooks/useStatements';

export function PayoutsScreen({ navigation }: PrivateScreenProps<'Payouts'>) {
  const { today } = useClock();
  const query = useStatements();

  return (
    <Screen header={<AppBar title="Payouts & statements" />}>
      <QueryBoundary
        query={query}
        skeleton={<SkeletonList count={5} style={listContentStyle} />}
        errorTitle="We couldn't load your payouts"
      >
        {statements => (
          <CardList
            {...createPagingProps(query)}
            items={statements}
            keyExtractor={statement => statement.id}
            onRefresh={refreshStatements}
            ListHeaderComponent={
              <>
                <OfflineBanner />
                <BalanceSummary />
                <SectionHeader title="Statements" />
              </>
            }
            ListEmptyComponent={
              <Card>
                <Text variant="h4">No statements yet</Text>
                <Text tone="secondary">
                  Every Monday we add up the week before and send the money to
                  your bank. You keep 90% of each sale.
                </Text>
              </Card>
            }
            renderRow={statement => {
              const { id, periodStart, periodEnd } = statement;
              return (
                <EarningsRow
                  title={formatWeek(periodStart, periodEnd, today)}
                  netPence={statement.netPence}
                  onPress={() =>
                    navigation.navigate('Statement', {
                      id,
                      periodStart,
                      periodEnd,
                    })
                  }
                >
                  <StatusBadge statement={statement} />
                </EarningsRow>
              );
            }}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
