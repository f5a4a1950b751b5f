import type { Clock } from '@api/endpoints/clock';
import {
  formatTime,
  formatTimeRange,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '@utils/time';

const MIN_DURATION_MS = 15 * MINUTE_MS;
const MAX_DURATION_MS = 4 * HOUR_MS;
/** The server starts a window later than the phone does, by the request's latency. */
const LATENCY_ALLOWANCE_MS = 10 * SECOND_MS;

export const END_OF_DAY_MESSAGE =
  "There's less than 15 minutes of today left. You can list again after midnight.";

/** What the vendor chose. Times are epoch milliseconds. */
export interface WindowChoice {
  /** Null, or a time that has passed, means now. */
  startMs: number | null;
  /** Null means `durationMs` after the start, or the latest end if sooner. */
  endMs: number | null;
  durationMs: number;
}

interface CollectionWindow {
  start: Date;
  end: Date;
  startsNow: boolean;
}

function floorToMinute(timeMs: number): number {
  return Math.floor(timeMs / MINUTE_MS) * MINUTE_MS;
}

function ceilToMinute(timeMs: number): number {
  return Math.ceil(timeMs / MINUTE_MS) * MINUTE_MS;
}

/** The length of a posted window, rounded up to whole minutes. */
export function calculateDuration(start: string, end: string): number {
  return ceilToMinute(Date.parse(end) - Date.parse(start));
}

export function isEndOfDay(now: Date, clock: Clock): boolean {
  return Date.parse(clock.latestWindowEnd) - now.getTime() < MIN_DURATION_MS;
}

export function hasMinutePassed(timeMs: number, now: Date): boolean {
  return timeMs < floorToMinute(now.getTime());
}

/** The instant today at which London's clocks show `timeOfDay`, such as "21:30". */
export function convertTimeOfDay(timeOfDay: string, clock: Clock): number {
  const [hours, minutes] = timeOfDay.split(':').map(Number);
  const timeMs =
    Date.parse(clock.dayStart) + hours * HOUR_MS + minutes * MINUTE_MS;
  // The alternatives apply after the clocks change. A skipped time moves forward.
  const candidates = [timeMs, timeMs - HOUR_MS, timeMs + HOUR_MS];
  return (
    candidates.find(
      candidate => formatTime(new Date(candidate)) === timeOfDay,
    ) ?? timeMs
  );
}

export function resolveWindow(
  choice: WindowChoice,
  now: Date,
  clock: Clock,
): CollectionWindow {
  const startMs = Math.max(choice.startMs ?? 0, now.getTime());
  const startsNow = startMs === now.getTime();
  const earliestEndMs = ceilToMinute(
    startMs + MIN_DURATION_MS + (startsNow ? LATENCY_ALLOWANCE_MS : 0),
  );
  const endMs =
    choice.endMs ??
    Math.min(
      Math.max(floorToMinute(startMs + choice.durationMs), earliestEndMs),
      Date.parse(clock.latestWindowEnd),
    );
  return { start: new Date(startMs), end: new Date(endMs), startsNow };
}

/** The same checks as the server's, for feedback before posting. */
export function findWindowError(
  { start, end }: CollectionWindow,
  clock: Clock,
): string | undefined {
  const durationMs = end.getTime() - start.getTime();
  if (durationMs <= 0) {
    return 'Collection must end after it starts, and by 23:58 today.';
  }
  if (end.getTime() > Date.parse(clock.latestWindowEnd)) {
    return 'Collection must end by 23:58 today.';
  }
  if (durationMs < MIN_DURATION_MS) {
    return 'Give customers at least 15 minutes to collect.';
  }
  if (durationMs > MAX_DURATION_MS) {
    return 'Collection can last 4 hours at most.';
  }
  return undefined;
}

/** "until 21:30" or "21:00–21:30". */
export function describeWindow(start: Date, end: Date, now: Date): string {
  return start > now ? formatTimeRange(start, end) : `until ${formatTime(end)}`;
}
