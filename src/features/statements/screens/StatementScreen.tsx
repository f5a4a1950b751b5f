import type { StatementLine } from '@api/endpoints/statements';
import { useClock } from '@api/serverClock';
import type { PrivateScreenProps } from '@app/navigation/routes';
import { OfflineBanner } from '@app/OfflineBanner';
import {
  AppBar,
  Card,
  CardList,
  listContentStyle,
  QueryBoundary,
  Screen,
  SkeletonList,
  Text,
} from '@components/ui';
import { formatWeek } from '@features/sales/salesText';
import { ShareButtons } from '../components/ShareButtons';
import { StatementLineRow } from '../components/StatementLineRow';
import { StatementSummary } from '../components/StatementSummary';
import { useStatement } from '../hooks/useStatements';

function renderLine(line: StatementLine) {
  return <StatementLineRow line={line} />;
}

export function StatementScreen({ route }: PrivateScreenProps<'Statement'>) {
  const { id, periodStart, periodEnd } = route.params;
  const { today } = useClock();
  const query = useStatement(id);

  return (
    <Screen
      header={<AppBar title={formatWeek(periodStart, periodEnd, today)} />}
      footer={query.data && <ShareButtons statement={query.data} />}
    >
      <QueryBoundary
        query={query}
        skeleton={<SkeletonList count={5} style={listContentStyle} />}
        errorTitle="We couldn't load this statement"
      >
        {statement => (
          <CardList
            items={statement.lines}
            keyExtractor={line => line.orderId}
            renderRow={renderLine}
            onRefresh={query.refetch}
            ListHeaderComponent={
              <>
                <OfflineBanner />
                <StatementSummary statement={statement} />
              </>
            }
            ListEmptyComponent={
              <Card>
                <Text tone="secondary">
                  No orders were collected this week, so there's nothing to pay
                  and no fee.
                </Text>
              </Card>
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
