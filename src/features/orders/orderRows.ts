import type { Order } from '@api/endpoints/orders';
import { formatIsoDate, formatRelativeDate } from '@utils/time';
import type { LocalOrder } from './pendingOrders';

interface GroupHeader {
  id: string;
  title: string;
  count?: number;
}

export type OrderRow = GroupHeader | LocalOrder;

export function isGroupHeader(row: OrderRow): row is GroupHeader {
  return 'title' in row;
}

function compareTimes(first: string | null, second: string | null): number {
  if (first === null || second === null) {
    return Number(first === null) - Number(second === null);
  }
  return Date.parse(first) - Date.parse(second);
}

/** Whoever has waited longest at the counter, then by collection time. */
function compareOpenOrders(first: Order, second: Order): number {
  return (
    compareTimes(first.arrivedAt, second.arrivedAt) ||
    compareTimes(first.collectBy, second.collectBy) ||
    compareTimes(first.createdAt, second.createdAt) ||
    first.id.localeCompare(second.id)
  );
}

function compareEndedOrders(first: Order, second: Order): number {
  return (
    compareTimes(second.endedAt, first.endedAt) ||
    first.id.localeCompare(second.id)
  );
}

/** An order from yesterday stays while it has something unread or unsent. */
function isInDoneGroup(order: LocalOrder, dayStart: string): boolean {
  return (
    order.endedAt !== null &&
    (compareTimes(order.endedAt, dayStart) >= 0 ||
      order.unreadMessageCount > 0 ||
      order.hasPendingAction === true)
  );
}

function createGroup(title: string, orders: LocalOrder[]): OrderRow[] {
  return orders.length === 0
    ? []
    : [{ id: title, title, count: orders.length }, ...orders];
}

/** The New, Ready and Done groups as one list. Empty groups are omitted. */
export function createCurrentRows(
  orders: LocalOrder[],
  dayStart: string,
): OrderRow[] {
  const sortOpenOrders = (status: Order['status']): LocalOrder[] =>
    orders.filter(order => order.status === status).sort(compareOpenOrders);
  const doneOrders = orders
    .filter(order => isInDoneGroup(order, dayStart))
    .sort(compareEndedOrders);

  return [
    ...createGroup('New', sortOpenOrders('placed')),
    ...createGroup('Ready', sortOpenOrders('ready')),
    ...createGroup('Done', doneOrders),
  ];
}

/** Puts a header before each London day of `orders`, which are sorted by `endedAt`. */
export function createHistoryRows(
  orders: LocalOrder[],
  today: string,
): OrderRow[] {
  const rows: OrderRow[] = [];
  let previousDate: string | undefined;
  for (const order of orders) {
    const date = formatIsoDate(order.endedAt ?? order.createdAt);
    if (date !== previousDate) {
      rows.push({ id: date, title: formatRelativeDate(date, new Date(today)) });
      previousDate = date;
    }
    rows.push(order);
  }
  return rows;
}
