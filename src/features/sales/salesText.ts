import type { DailyTotals, SalesTotals } from '@api/endpoints/sales';
import { formatPence } from '@utils/money';
import {
  formatDate,
  formatDateRange,
  formatDayMonth,
  formatWeekday,
} from '@utils/time';

/** "0.2 kg" and "9.6 kg" below 10 kg, then "96 kg" and "1,250 kg". */
export function formatKilograms(kilograms: number): string {
  const scale = kilograms < 10 ? 10 : 1;
  const roundedKilograms = Math.round(kilograms * scale) / scale;
  return `${roundedKilograms.toLocaleString('en-GB')} kg`;
}

/** "4–10 Jan", with the year unless the week ends in the year of `today`. */
export function formatWeek(
  startDate: string,
  endDate: string,
  today: string,
): string {
  const year = endDate.slice(0, 4);
  const range = formatDateRange(startDate, endDate);
  return today.startsWith(year) ? range : `${range} ${year}`;
}

/** "Friday 8 Jan, £48.60". */
export function formatDayEarnings({ date, netPence }: DailyTotals): string {
  const amount = formatPence(netPence);
  return `${formatWeekday(date)} ${formatDayMonth(date)}, ${amount}`;
}

export function formatEarningsLabel(
  { startDate, endDate }: SalesTotals,
  today: string,
): string {
  if (startDate !== endDate) {
    return `You earned, ${formatWeek(startDate, endDate, today)}`;
  }
  return startDate === today
    ? 'You earned today'
    : `You earned, ${formatDate(startDate)}`;
}
