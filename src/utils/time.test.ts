import {
  formatDateRange,
  formatDateTime,
  formatDuration,
  formatIsoDate,
  formatRelativeDate,
  formatTime,
  formatTimeAgo,
  MINUTE_MS,
} from './time';

it.each([
  ['2027-01-10T21:05:00Z', '21:05'],
  ['2027-06-06T20:05:00Z', '21:05'],
  ['2027-06-06T23:10:00Z', '00:10'],
])('formats %s as London time %s', (timestamp, expected) => {
  expect(formatTime(timestamp)).toBe(expected);
});

it('uses the London date when the UTC date differs', () => {
  expect(formatIsoDate('2027-06-06T23:10:00Z')).toBe('2027-06-07');
});

it('formats a date with its weekday and time', () => {
  expect(formatDateTime('2026-12-29T20:41:00Z')).toBe('Tue 29 Dec, 20:41');
});

it.each([
  ['2027-01-04', '2027-01-10', '4–10 Jan'],
  ['2026-12-28', '2027-01-03', '28 Dec – 3 Jan'],
])('formats the range %s to %s', (start, end, expected) => {
  expect(formatDateRange(start, end)).toBe(expected);
});

it.each([
  ['2027-03-28T23:05:00Z', 'Today'],
  ['2027-03-28T00:05:00Z', 'Yesterday'],
  ['2027-03-27T23:55:00Z', 'Sat 27 Mar'],
])('labels %s as %s on the day after a clock change', (timestamp, expected) => {
  expect(formatRelativeDate(timestamp, new Date('2027-03-28T23:30:00Z'))).toBe(
    expected,
  );
});

it.each([
  [45, '45 min'],
  [60, '1 hr'],
  [90, '1 hr 30 min'],
])('formats %i minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes * MINUTE_MS)).toBe(expected);
});

it.each([
  ['2027-01-10T20:00:05Z', 'just now'],
  ['2027-01-10T19:59:01Z', 'just now'],
  ['2027-01-10T19:59:00Z', '1 min ago'],
  ['2027-01-10T17:30:00Z', '2 hr ago'],
  ['2027-01-09T19:00:00Z', '1 day ago'],
])('describes %s as %s', (timestamp, expected) => {
  expect(formatTimeAgo(timestamp, new Date('2027-01-10T20:00:00Z'))).toBe(
    expected,
  );
});
