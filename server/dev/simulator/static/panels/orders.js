import { createOrderItem, watchOrders } from '../orders.js';
import { callApi, formatTime, handleAction, setFields } from '../simulator.js';

function describeProgress(order) {
  if (order.isRefundDue) {
    return ['Refund due', order.cancelReason].filter(Boolean).join(' · ');
  }
  if (order.endedAt) {
    return `Ended at ${formatTime(order.endedAt)}`;
  }
  if (order.fulfilment === 'delivery') {
    return 'A rider will bring it';
  }
  const arrival =
    order.customerArrivedAt && `arrived ${formatTime(order.customerArrivedAt)}`;
  return [`Code ${order.pickupCode}`, arrival].filter(Boolean).join(' · ');
}

export default function initPanel(root) {
  function renderOrder(order) {
    const item = createOrderItem(root, order, 'customer');
    setFields(item, { progress: describeProgress(order) });
    const button = item.querySelector('[data-arrive]');
    button.hidden = Boolean(
      order.fulfilment === 'delivery' ||
        order.endedAt ||
        order.customerArrivedAt,
    );
    button.onclick = handleAction(root, async () => {
      await callApi('POST', `/platform/orders/${order.id}/arrival`);
      return `${order.businessName} knows you're here.`;
    });
    return item;
  }

  watchOrders(orders =>
    root.querySelector('.list').replaceChildren(...orders.map(renderOrder)),
  );
}
