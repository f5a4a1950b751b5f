import { formatCount } from './text';

it.each([
  [0, '0 dishes'],
  [1, '1 dish'],
  [2, '2 dishes'],
])('formats a count of %i as %s', (count, expected) => {
  expect(formatCount(count, 'dish', 'dishes')).toBe(expected);
});
