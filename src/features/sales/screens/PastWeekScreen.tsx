import { useState } from 'react';
import { useClock } from '@api/serverClock';
import type { PrivateScreenProps } from '@app/navigation/routes';
import { OfflineBanner } from '@app/OfflineBanner';
import { AppBar, Button, QueryBoundary, ScrollScreen } from '@components/ui';
import { SalesReport, SalesReportSkeleton } from '../components/SalesReport';
import { refreshSales, useSales } from '../hooks/useSales';
import { formatWeek } from '../salesText';

export function PastWeekScreen({ route }: PrivateScreenProps<'PastWeek'>) {
  const { startDate, endDate } = route.params;
  const { today } = useClock();
  const query = useSales(endDate);
  const [selectedDate, setSelectedDate] = useState<string | null>(null);

  return (
    <ScrollScreen
      header={<AppBar title={formatWeek(startDate, endDate, today)} />}
      footer={
        selectedDate && (
          <Button
            label="Show the whole week"
            variant="secondary"
            onPress={() => setSelectedDate(null)}
          />
        )
      }
      onRefresh={refreshSales}
    >
      <OfflineBanner />
      <QueryBoundary
        query={query}
        skeleton={<SalesReportSkeleton />}
        errorTitle="We couldn't load that week"
      >
        {sales => (
          <SalesReport
            sales={sales}
            selectedDate={selectedDate}
            onSelectDate={setSelectedDate}
          />
        )}
      </QueryBoundary>
    </ScrollScreen>
  );
}
