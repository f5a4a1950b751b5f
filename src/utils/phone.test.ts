import { formatPhoneNumber } from './phone';

it.each([
  ['+441134960000', '0113 496 0000'],
  ['+441482496000', '01482 496000'],
  ['+447700900123', '07700 900123'],
  ['+442079460000', '020 7946 0000'],
  ['+443069990000', '0306 999 0000'],
  ['', ''],
])('formats "%s" as "%s"', (phoneNumber, expected) => {
  expect(formatPhoneNumber(phoneNumber)).toBe(expected);
});
