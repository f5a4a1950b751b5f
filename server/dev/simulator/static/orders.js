// The recent orders that the customer, rider and chat panels share, kept current by the socket.
import {
  callApi,
  cloneTemplate,
  connectSocket,
  formatTime,
  panelEvents,
} from './simulator.js';

const RECENT_DURATION_MS = 6 * 3_600_000;

const STATUS_BADGES = {
  placed: { label: 'Being prepared', tone: 'warning' },
  ready: { label: 'Ready', tone: 'brand' },
  collected: { label: 'Collected', tone: 'info' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
  no_show: { label: 'No-show', tone: 'danger' },
};

const ordersById = new Map();
const vendorRequestsById = new Map();
const listeners = [];

function getVendor(vendorId) {
  if (!vendorRequestsById.has(vendorId)) {
    vendorRequestsById.set(
      vendorId,
      callApi('GET', `/dev/vendors/${vendorId}`),
    );
  }
  return vendorRequestsById.get(vendorId);
}

function getSortedOrders() {
  return [...ordersById.values()].sort(
    (first, second) =>
      Boolean(first.endedAt) - Boolean(second.endedAt) ||
      Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}

async function storeOrders(orders) {
  for (const order of orders) {
    const { businessName } = await getVendor(order.vendorId);
    if (order.version > (ordersById.get(order.id)?.version ?? 0)) {
      ordersById.set(order.id, { ...order, businessName });
    }
  }
  for (const listener of listeners) {
    listener(getSortedOrders());
  }
}

/** Returns the items of every page of a list, in the order of the pages. */
export async function fetchAllItems(path, parameters = {}) {
  const query = new URLSearchParams({ ...parameters, limit: 100 });
  const items = [];
  let page;
  do {
    page = await callApi('GET', `${path}?${query}`);
    items.push(...page.items);
    query.set('cursor', page.nextCursor);
  } while (page.nextCursor);
  return items;
}

async function loadOrders() {
  const { now } = await callApi('GET', '/clock');
  const updatedSince = new Date(Date.parse(now) - RECENT_DURATION_MS).toJSON();
  await storeOrders(await fetchAllItems('/platform/orders', { updatedSince }));
}

/** Calls `listener` with the orders, open ones first, now and after each change. */
export function watchOrders(listener) {
  listeners.push(listener);
  listener(getSortedOrders());
}

/** Clones the panel's `order` template, which includes order_summary.html. */
export function createOrderItem(root, order, senderRole) {
  const badge = STATUS_BADGES[order.status];
  const item = cloneTemplate(root, 'order', {
    items: `${order.quantity} × ${order.dishName}`,
    details: `${order.businessName} · Customer ${
      order.customerInitial
    } · by ${formatTime(order.collectBy)}`,
    status: badge.label,
  });
  item.querySelector('[data-field="status"]').classList.add(badge.tone);
  item.querySelector('[data-chat]').onclick = () => {
    const detail = { orderId: order.id, senderRole };
    panelEvents.dispatchEvent(new CustomEvent('chat:open', { detail }));
  };
  return item;
}

const socket = connectSocket('/platform');
socket.on('connect', loadOrders);
socket.on('order:new', order => storeOrders([order]));
socket.on('order:update', order => storeOrders([order]));
panelEvents.addEventListener('clock:changed', loadOrders);
