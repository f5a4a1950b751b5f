import {
  createEndedOrder,
  createOrder,
  createReadyOrder,
} from '@testing/orderFactories';
import { applyPendingActions } from './pendingOrders';

const occurredAt = '2027-01-10T20:05:00Z';
const READY = { type: 'ready', orderId: 'order-1', occurredAt };
const COLLECTED = { type: 'collected', orderId: 'order-1', occurredAt };
const NO_SHOW = createEndedOrder({
  status: 'no_show',
  readyAt: null,
  payableAt: null,
});

it('applies ready and collected in sequence', () => {
  const order = applyPendingActions(createOrder(), [READY, COLLECTED]);

  expect(order).toMatchObject({
    status: 'collected',
    payableAt: occurredAt,
    allowedActions: [],
    timeline: [{ type: 'placed' }, { type: 'ready' }, { type: 'collected' }],
  });
});

it.each([
  ['another order', createOrder({ id: 'order-2' }), READY],
  ['a message', createOrder(), { ...READY, type: 'chat' }],
  ['an order that is already ready', createReadyOrder(), READY],
  ['an order that is already collected', createEndedOrder(), COLLECTED],
  ['a cancelled order', createEndedOrder({ status: 'cancelled' }), COLLECTED],
])('returns the same reference for %s', (_, order, action) => {
  expect(applyPendingActions(order, [action])).toBe(order);
});

it('shows a no-show as collected while its late replay is pending', () => {
  expect(applyPendingActions(NO_SHOW, [COLLECTED]).status).toBe('collected');
});

it('shows a no-show as paid, and not reopened, while ready is pending', () => {
  expect(applyPendingActions(NO_SHOW, [READY])).toMatchObject({
    status: 'no_show',
    payableAt: '2027-01-10T21:30:00Z',
  });
});

it.each([
  ['2027-01-10T20:04:00Z', false],
  ['2027-01-10T20:06:00Z', true],
])('gives an arrival at %s isArrivalUnseen=%s', (arrivedAt, expected) => {
  const order = createOrder({ arrivedAt, isArrivalUnseen: true });

  expect(applyPendingActions(order, [READY]).isArrivalUnseen).toBe(expected);
});

it("keeps its result's reference when another order's action is queued", () => {
  const order = createOrder();
  const firstResult = applyPendingActions(order, [READY]);

  const secondResult = applyPendingActions(order, [
    READY,
    { ...READY, orderId: 'order-2' },
  ]);

  expect(secondResult).toBe(firstResult);
});
