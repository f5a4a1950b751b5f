import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useClock } from '@api/serverClock';
import { StatusBanners } from '@app/StatusBanners';
import {
  ListCard,
  ListRow,
  QueryBoundary,
  ScrollScreen,
  SegmentedControl,
  TabHeader,
} from '@components/ui';
import { SalesReport, SalesReportSkeleton } from '../components/SalesReport';
import { refreshSales, useSales } from '../hooks/useSales';

const PERIOD_OPTIONS = [
  { value: 'today', label: 'Today' },
  { value: 'week', label: 'This week' },
];

interface SalesScreenProps {
  /** A `ListRow`, shown above Earlier weeks. */
  payoutsRow?: ReactNode;
}

export function SalesScreen({ payoutsRow }: SalesScreenProps) {
  const navigation = useNavigation();
  const { today } = useClock();
  const query = useSales();
  // An option's value or an earlier date. "today" follows the date at midnight.
  const [period, setPeriod] = useState('week');

  function selectDate(date: string | null): void {
    setPeriod(date === today ? 'today' : date ?? 'week');
  }

  function getSelectedDate(): string | null {
    if (period === 'week') {
      return null;
    }
    return period === 'today' ? today : period;
  }

  return (
    <ScrollScreen
      header={
        <TabHeader
          title="Sales"
          trailing={
            <SegmentedControl
              label="Period"
              options={PERIOD_OPTIONS}
              value={period}
              onChange={setPeriod}
            />
          }
        />
      }
      onRefresh={refreshSales}
    >
      <StatusBanners />
      <QueryBoundary
        query={query}
        skeleton={<SalesReportSkeleton />}
        errorTitle="We couldn't load your sales"
      >
        {sales => (
          <SalesReport
            sales={sales}
            selectedDate={getSelectedDate()}
            onSelectDate={selectDate}
          >
            <ListCard>
              {payoutsRow}
              <ListRow
                title="Earlier weeks"
                icon={CalendarDays}
                onPress={() => navigation.navigate('PastWeeks')}
              />
            </ListCard>
          </SalesReport>
        )}
      </QueryBoundary>
    </ScrollScreen>
  );
}
