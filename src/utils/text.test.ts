import { formatCount, getInitials } from './text';

it.each([[0, '0 dishes'], [1, '1 dish'], [2, '2 dishes']])('formats a count of %i as %s', (count, expected) => {
  expect(formatCount(count, 'dish', 'dishes')).toBe(expected);
});

it.each([['Kirkgate Kitchen Leeds', 'KK'], ['Dill & Bay', 'DB'], ['🍜 émile', 'É'], ['', '']])('abbreviates %j to %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
