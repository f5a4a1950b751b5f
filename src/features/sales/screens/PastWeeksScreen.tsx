import { useClock } from '@api/serverClock';
import type { PrivateScreenProps } from '@app/navigation/routes';
import { OfflineBanner } from '@app/OfflineBanner';
import {
  AppBar,
  CardList,
  createPagingProps,
  EmptyState,
  listContentStyle,
  QueryBoundary,
  Screen,
  SkeletonList,
  Text,
} from '@components/ui';
import { formatCount } from '@utils/text';
import { EarningsRow } from '../components/EarningsRow';
import { usePastWeeks } from '../hooks/useSales';
import { formatKilograms, formatWeek } from '../salesText';

export function PastWeeksScreen({
  navigation,
}: PrivateScreenProps<'PastWeeks'>) {
  const { today } = useClock();
  const query = usePastWeeks();

  return (
    <Screen header={<AppBar title="Earlier weeks" />}>
      <QueryBoundary
        query={query}
        skeleton={<SkeletonList count={5} style={listContentStyle} />}
        errorTitle="We couldn't load your earlier weeks"
      >
        {weeks =>
          weeks.length === 0 ? (
            <EmptyState
              art="hourglass"
              title="No earlier weeks yet"
              message="After your first week of sales, each week shows here from Monday."
              action={{
                label: 'Back to this week',
                variant: 'secondary',
                onPress: () => navigation.goBack(),
              }}
            />
          ) : (
            <CardList
              {...createPagingProps(query)}
              items={weeks}
              keyExtractor={week => week.startDate}
              onRefresh={query.refetch}
              ListHeaderComponent={<OfflineBanner />}
              renderRow={({ startDate, endDate, ...week }) => (
                <EarningsRow
                  title={formatWeek(startDate, endDate, today)}
                  netPence={week.netPence}
                  onPress={() =>
                    navigation.navigate('PastWeek', { startDate, endDate })
                  }
                >
                  <Text tone="secondary">
                    {`${formatCount(
                      week.itemsSold,
                      'item',
                    )} · ${formatKilograms(week.co2SavedKg)} CO₂e`}
                  </Text>
                </EarningsRow>
              )}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
