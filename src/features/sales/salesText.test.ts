import { formatKilograms, formatWeek } from './salesText';

it.each([
  [0, '0 kg'],
  [0.2, '0.2 kg'],
  [9.96, '10 kg'],
  [96.4, '96 kg'],
  [1250.5, '1,251 kg'],
])('formats %d kilograms as %s', (kilograms, expected) => {
  expect(formatKilograms(kilograms)).toBe(expected);
});

it.each([
  ['2026-12-28', '2027-01-03', '28 Dec – 3 Jan'],
  ['2026-12-21', '2026-12-27', '21–27 Dec 2026'],
])('formats the week from %s to %s as %s', (startDate, endDate, expected) => {
  expect(formatWeek(startDate, endDate, '2027-01-10')).toBe(expected);
});
