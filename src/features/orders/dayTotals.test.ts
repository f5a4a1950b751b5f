import { createEndedOrder, createReadyOrder } from '@testing/orderFactories';
import { calculateDayTotals } from './dayTotals';

it.each([
  ['a collected order', createEndedOrder(), 810, 2],
  ['a paid no-show', createEndedOrder({ status: 'no_show' }), 810, 0],
  [
    'an unpaid no-show',
    createEndedOrder({ status: 'no_show', payableAt: null }),
    0,
    0,
  ],
  ['an open order', createReadyOrder(), 0, 0],
  [
    "yesterday's order",
    createEndedOrder({ payableAt: '2027-01-09T23:59:59Z' }),
    0,
    0,
  ],
])('totals %s', (_, order, netPence, mealCount) => {
  expect(calculateDayTotals([order], '2027-01-10T00:00:00Z')).toEqual({
    netPence,
    mealCount,
  });
});
