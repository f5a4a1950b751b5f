import {
  createEndedOrder,
  createOrder,
  createReadyOrder,
} from '@testing/orderFactories';
import { createCurrentRows, createHistoryRows } from './orderRows';

const DAY_START = '2027-01-10T00:00:00Z';

function getLabels(rows) {
  return rows.map(row => row.title ?? row.id);
}

it('groups orders as New, Ready and Done', () => {
  const orders = [
    createEndedOrder({ id: 'collected' }),
    createReadyOrder({ id: 'ready' }),
    createOrder({ id: 'placed' }),
  ];

  expect(getLabels(createCurrentRows(orders, DAY_START))).toEqual([
    'New',
    'placed',
    'Ready',
    'ready',
    'Done',
    'collected',
  ]);
});

it('sorts arrivals first, then by collection time', () => {
  const orders = [
    createOrder({ id: 'due-later', collectBy: '2027-01-10T21:00:00Z' }),
    createOrder({ id: 'due-sooner', collectBy: '2027-01-10T20:30:00Z' }),
    createOrder({ id: 'arrived-second', arrivedAt: '2027-01-10T19:59:00Z' }),
    createOrder({ id: 'arrived-first', arrivedAt: '2027-01-10T19:55:00Z' }),
  ];

  expect(getLabels(createCurrentRows(orders, DAY_START))).toEqual([
    'New',
    'arrived-first',
    'arrived-second',
    'due-sooner',
    'due-later',
  ]);
});

it("keeps yesterday's order in Done only while it has unread messages", () => {
  const endedAt = '2027-01-09T22:00:00Z';
  const orders = [
    createEndedOrder({ id: 'read', endedAt }),
    createEndedOrder({ id: 'unread', endedAt, unreadMessageCount: 1 }),
    createEndedOrder({ id: 'today' }),
  ];

  expect(getLabels(createCurrentRows(orders, DAY_START))).toEqual([
    'Done',
    'today',
    'unread',
  ]);
});

it('groups history by London date', () => {
  const orders = [
    createEndedOrder({ id: 'evening', endedAt: '2027-06-07T19:00:00Z' }),
    createEndedOrder({ id: 'after-midnight', endedAt: '2027-06-06T23:10:00Z' }),
    createEndedOrder({
      id: 'before-midnight',
      endedAt: '2027-06-06T22:50:00Z',
    }),
  ];

  expect(getLabels(createHistoryRows(orders, '2027-06-08'))).toEqual([
    'Yesterday',
    'evening',
    'after-midnight',
    'Sun 6 Jun',
    'before-midnight',
  ]);
});
