import { getInitials } from './Avatar';

it.each([
  ['Kirkgate Kitchen Leeds', 'KK'],
  ['salt & pepper', 'SP'],
  [' 🍕 Émile', 'É'],
  ['', ''],
])('abbreviates %j to %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
