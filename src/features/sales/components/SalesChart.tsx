import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { DailyTotals, Sales } from '@api/endpoints/sales';
import { useClock } from '@api/serverClock';
import { ChartBar } from './ChartBar';
import type { ChartBarProps } from './ChartBar';
import { ChartRow } from './ChartRow';
import { NoSalesPrompt } from './NoSalesPrompt';

export interface SalesChartProps {
  sales: Sales;
  /** The displayed day, or null for the whole week. */
  selectedDate: string | null;
  onSelectDate: (date: string | null) => void;
}

/** Below this window width, a column would be narrower than a touch target. */
const MIN_WIDTH_FOR_COLUMNS = 360;

const TOOLTIP_ANCHORS: Record<number, ChartBarProps['tooltipAnchor']> = {
  0: 'start',
  6: 'end',
};

export function SalesChart({
  sales,
  selectedDate,
  onSelectDate,
}: SalesChartProps) {
  const { today } = useClock();
  const hasColumns = useWindowDimensions().width >= MIN_WIDTH_FOR_COLUMNS;
  const DayBar = hasColumns ? ChartBar : ChartRow;
  const days = sales.dailyTotals;
  const bestDay = days.reduce((best, day) =>
    day.netPence > best.netPence ? day : best,
  );
  const highlightedDate =
    selectedDate ?? (sales.today.date === today ? today : bestDay.date);

  function getEmphasis({ date }: DailyTotals): ChartBarProps['emphasis'] {
    if (date === highlightedDate) {
      return 'highlighted';
    }
    return selectedDate === null && date < sales.week.startDate
      ? 'outside'
      : 'normal';
  }

  if (bestDay.netPence === 0 && sales.today.date === today) {
    return <NoSalesPrompt />;
  }
  return (
    <View
      role="radiogroup"
      aria-label="Earnings by day"
      style={hasColumns && styles.columns}
    >
      {days.map((day, index) => (
        <DayBar
          key={day.date}
          day={day}
          ratio={day.netPence / Math.max(bestDay.netPence, 1)}
          emphasis={getEmphasis(day)}
          isSelected={day.date === selectedDate}
          tooltipAnchor={TOOLTIP_ANCHORS[index] ?? 'center'}
          onPress={() =>
            onSelectDate(day.date === selectedDate ? null : day.date)
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', marginHorizontal: -10 },
});
