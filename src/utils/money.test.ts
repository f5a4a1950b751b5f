import vectors from '../../test-vectors/money.json';
import {
  calculateDefaultPrice,
  calculatePlatformFee,
  calculatePriceBounds,
  calculateVendorNet,
  formatPence,
  parsePrice,
} from './money';

describe('shared vectors', () => {
  it.each(vectors.platformFee)(
    'splits a total of $itemTotalPence pence',
    ({ itemTotalPence, feePence, netPence }) => {
      expect(calculatePlatformFee(itemTotalPence)).toBe(feePence);
      expect(calculateVendorNet(itemTotalPence)).toBe(netPence);
    },
  );

  it.each(vectors.listingPrice)(
    'prices a dish of $menuPricePence pence',
    ({ menuPricePence, defaultPence, minimumPence, maximumPence }) => {
      expect(calculateDefaultPrice(menuPricePence)).toBe(defaultPence);
      expect(calculatePriceBounds(menuPricePence)).toEqual({
        minimumPence,
        maximumPence,
      });
    },
  );
});

describe('formatPence', () => {
  it.each([
    [0, '£0.00'],
    [5, '£0.05'],
    [450, '£4.50'],
    [123456, '£1,234.56'],
    [123456789, '£1,234,567.89'],
    [-60, '−£0.60'],
  ])('formats %i as %s', (pence, expected) => {
    expect(formatPence(pence)).toBe(expected);
  });
});

describe('parsePrice', () => {
  it.each([
    ['9', 900],
    ['9.5', 950],
    ['£9.50', 950],
    ['9,50', 950],
    [' £ 9.50\u00a0', 950],
    ['9.', 900],
    ['.5', 50],
    ['09.05', 905],
    ['19.99', 1999],
    ['9·50', 950],
    ['9.50£', 950],
    ['GBP 9.50', 950],
    ['9 pounds', 900],
    ['£9.50p', 950],
    ['50p', 50],
    ['£1,234.56', 123456],
    ['￡９．５０', 950],
  ])('parses %j as %i pence', (text, expected) => {
    expect(parsePrice(text)).toBe(expected);
  });

  it.each([
    '',
    '£',
    '.',
    'nine',
    '-9',
    '9.505',
    '1,234',
    '9 50',
    '9.5.0',
    '9.50p',
    '£50p',
    '$9',
    '€9,50',
    '1e3',
    '99999999999',
  ])('refuses %j', text => {
    expect(parsePrice(text)).toBeNull();
  });
});
