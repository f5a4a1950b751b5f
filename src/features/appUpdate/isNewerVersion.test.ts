import { isNewerVersion } from './isNewerVersion';

it.each([
  ['1.10.0', '1.9.0', true],
  ['1.9.0', '1.10.0', false],
  ['2.0.0', '1.99.99', true],
  ['1.0.0', '1.0.0', false],
  ['1.0.1', '1.0', true],
  ['1.0', '1.0.0', false],
  ['1.0', '1.0.1', false],
  ['1.1.0', '1.0.0-beta.3', true],
  ['latest', '1.0.0', false],
])('isNewerVersion(%s, %s) is %s', (candidate, installed, expected) => {
  expect(isNewerVersion(candidate, installed)).toBe(expected);
});
