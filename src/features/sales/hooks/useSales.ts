import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import {
  fetchDishSales,
  fetchPastWeeks,
  fetchSales,
} from '@api/endpoints/sales';
import type { DateRange } from '@api/endpoints/sales';
import { createPagedListOptions } from '@api/pagination';
import { restartQueries } from '@api/queryClient';

/** The prefix of every query that changes when an order becomes payable. */
export const SALES_QUERY_KEY = ['sales'];
export const DISH_SALES_QUERY_KEY = [...SALES_QUERY_KEY, 'dishes'];

const pastWeeksOptions = createPagedListOptions(
  [...SALES_QUERY_KEY, 'weeks'],
  fetchPastWeeks,
);

/** The day, its week and the 7 days ending on `date`, which defaults to today. */
export function useSales(date?: string) {
  return useQuery({
    queryKey: [...SALES_QUERY_KEY, 'summary', date ?? 'today'],
    queryFn: () => fetchSales(date),
  });
}

export function usePastWeeks() {
  return useInfiniteQuery(pastWeeksOptions);
}

export function useDishSales(range: DateRange) {
  return useQuery({
    queryKey: [...DISH_SALES_QUERY_KEY, range.startDate, range.endDate],
    queryFn: async () => (await fetchDishSales(range)).items,
  });
}

export function refreshSales(): Promise<void> {
  return restartQueries(SALES_QUERY_KEY);
}
