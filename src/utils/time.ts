import { formatCount } from './text';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A Date, an ISO 8601 timestamp, or an ISO 8601 date such as "2027-01-04". */
type DateInput = Date | string;

// Dates are composed from single-field formatters: punctuation between fields
// differs by platform, and formatToParts is unreliable on iOS.
function createFormatter(
  options: Intl.DateTimeFormatOptions,
): (date: DateInput) => string {
  const formatter = new Intl.DateTimeFormat('en-GB', {
    timeZone: 'Europe/London',
    ...options,
  });
  return date => formatter.format(new Date(date));
}

const formatDay = createFormatter({ day: 'numeric' });
const formatMonthName = createFormatter({ month: 'short' });
const formatMonthNumber = createFormatter({ month: 'numeric' });
const formatYear = createFormatter({ year: 'numeric' });

/** "21:05" */
export const formatTime = createFormatter({
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
});

/** "Tue" */
export const formatShortWeekday = createFormatter({ weekday: 'short' });

/** "Tuesday" */
export const formatWeekday = createFormatter({ weekday: 'long' });

/** "20:30–21:30" */
export function formatTimeRange(start: DateInput, end: DateInput): string {
  return `${formatTime(start)}–${formatTime(end)}`;
}

/** The London calendar date: "2026-12-29". */
export function formatIsoDate(date: DateInput): string {
  const month = formatMonthNumber(date).padStart(2, '0');
  const day = formatDay(date).padStart(2, '0');
  return `${formatYear(date)}-${month}-${day}`;
}

/** "29 Dec" */
export function formatDayMonth(date: DateInput): string {
  return `${formatDay(date)} ${formatMonthName(date)}`;
}

/** "Tue 29 Dec" */
export function formatDate(date: DateInput): string {
  return `${formatShortWeekday(date)} ${formatDayMonth(date)}`;
}

/** "29 Dec 2026" */
export function formatDateWithYear(date: DateInput): string {
  return `${formatDayMonth(date)} ${formatYear(date)}`;
}

/** "Tue 29 Dec, 20:41" */
export function formatDateTime(date: DateInput): string {
  return `${formatDate(date)}, ${formatTime(date)}`;
}

/** "4–10 Jan" within one month, otherwise "28 Dec – 3 Jan". */
export function formatDateRange(start: DateInput, end: DateInput): string {
  return formatMonthName(start) === formatMonthName(end)
    ? `${formatDay(start)}–${formatDayMonth(end)}`
    : `${formatDayMonth(start)} – ${formatDayMonth(end)}`;
}

/** "Today", "Yesterday" or "Tue 29 Dec". */
export function formatRelativeDate(date: DateInput, now: Date): string {
  const dayCount =
    (Date.parse(formatIsoDate(now)) - Date.parse(formatIsoDate(date))) / DAY_MS;
  if (dayCount === 0) {
    return 'Today';
  }
  return dayCount === 1 ? 'Yesterday' : formatDate(date);
}

/** "45 min", "1 hr" or "1 hr 30 min", rounded down to whole minutes. */
export function formatDuration(durationMs: number): string {
  const hours = Math.floor(durationMs / HOUR_MS);
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} hr` : `${hours} hr ${minutes} min`;
}

/** "just now", "1 min ago", "2 hr ago" or "3 days ago". */
export function formatTimeAgo(date: DateInput, now: Date): string {
  const elapsedMs = now.getTime() - new Date(date).getTime();
  if (elapsedMs < MINUTE_MS) {
    return 'just now';
  }
  if (elapsedMs < HOUR_MS) {
    return `${formatDuration(elapsedMs)} ago`;
  }
  if (elapsedMs < DAY_MS) {
    return `${Math.floor(elapsedMs / HOUR_MS)} hr ago`;
  }
  return `${formatCount(Math.floor(elapsedMs / DAY_MS), 'day')} ago`;
}
