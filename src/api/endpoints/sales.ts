import { callApi } from '../client';
import type { Schemas } from '../types';

export type Sales = Schemas['Sales'];
export type SalesTotals = Schemas['SalesTotals'];
export type DailyTotals = Schemas['DailyTotals'];
export type DishSales = Schemas['DishSales'];
export type DateRange = Pick<SalesTotals, 'startDate' | 'endDate'>;

/** The totals as of `date`, which defaults to today. */
export function fetchSales(date?: string): Promise<Sales> {
  return callApi('get', '/sales', { query: { date } });
}

export function fetchPastWeeks(cursor?: string): Promise<Schemas['WeekPage']> {
  return callApi('get', '/sales/weeks', { query: { cursor } });
}

export function fetchDishSales({
  startDate,
  endDate,
}: DateRange): Promise<Schemas['DishSalesPage']> {
  return callApi('get', '/sales/dishes', { query: { startDate, endDate } });
}
