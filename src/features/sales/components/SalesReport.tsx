import type { ReactNode } from 'react';
import { useClock } from '@api/serverClock';
import { radii } from '@app/theme';
import {
  AmountSummary,
  Card,
  Divider,
  Skeleton,
  SkeletonGroup,
} from '@components/ui';
import { formatEarningsLabel } from '../salesText';
import { DishSalesSection } from './DishSalesSection';
import { HeadlineAmount } from './HeadlineAmount';
import { ImpactTiles } from './ImpactTiles';
import { SalesChart } from './SalesChart';
import type { SalesChartProps } from './SalesChart';

interface SalesReportProps extends SalesChartProps {
  /** Rendered between the totals and the dishes. */
  children?: ReactNode;
}

export function SalesReport({
  sales,
  selectedDate,
  onSelectDate,
  children,
}: SalesReportProps) {
  const { today } = useClock();
  const selectedDay = sales.dailyTotals.find(day => day.date === selectedDate);
  const totals = selectedDay ?? sales.week;

  return (
    <>
      <Card>
        <HeadlineAmount
          label={formatEarningsLabel(totals, today)}
          pence={totals.netPence}
        />
        <SalesChart
          sales={sales}
          selectedDate={selectedDay?.date ?? null}
          onSelectDate={onSelectDate}
        />
        <Divider />
        <AmountSummary amounts={totals} />
      </Card>
      <ImpactTiles totals={totals} />
      {children}
      <DishSalesSection range={totals} />
    </>
  );
}

export function SalesReportSkeleton() {
  return (
    <SkeletonGroup>
      <Card>
        <Skeleton width="40%" />
        <Skeleton width="55%" height={40} radius={radii.small} />
        <Skeleton height={170} radius={radii.input} />
        <Skeleton />
        <Skeleton />
        <Skeleton height={20} />
      </Card>
      <Skeleton height={120} radius={radii.card} />
    </SkeletonGroup>
  );
}
