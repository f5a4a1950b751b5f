import { callApi } from '../client';
import type { RequestBody, Schemas } from '../types';

export type Order = Schemas['Order'];
export type CancelRequest = Schemas['CancelRequest'];

type OrderPage = Schemas['OrderPage'];

/** Orders that are open, ended today or have unread messages. */
export function fetchCurrentOrders(cursor?: string): Promise<OrderPage> {
  return callApi('get', '/orders', { query: { cursor }, isConditional: true });
}

/** Orders that ended before today, latest first. */
export function fetchOrderHistory(cursor?: string): Promise<OrderPage> {
  return callApi('get', '/orders/history', { query: { cursor } });
}

export function fetchOrder(orderId: string): Promise<Order> {
  return callApi('get', '/orders/{order_id}', { path: { order_id: orderId } });
}

export function postOrderReady(
  orderId: string,
  body: RequestBody<'post', '/orders/{order_id}/ready'>,
): Promise<Order> {
  return callApi('post', '/orders/{order_id}/ready', {
    path: { order_id: orderId },
    body,
  });
}

export function postOrderCollected(
  orderId: string,
  body: RequestBody<'post', '/orders/{order_id}/collected'>,
): Promise<Order> {
  return callApi('post', '/orders/{order_id}/collected', {
    path: { order_id: orderId },
    body,
  });
}

export function cancelOrder(
  orderId: string,
  body: CancelRequest,
): Promise<Order> {
  return callApi('post', '/orders/{order_id}/cancel', {
    path: { order_id: orderId },
    body,
  });
}

/** Takes at most 100 `items`. */
export function postOrdersSeen(items: Schemas['SeenOrder'][]): Promise<void> {
  return callApi('post', '/orders/seen', { body: { items } });
}
