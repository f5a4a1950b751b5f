import { createOrderItem, watchOrders } from '../orders.js';
import { callApi, handleAction, setFields } from '../simulator.js';

const RIDER_ID = 'simulator-rider';

const STEPS = {
  unassigned: { progress: 'No rider yet', nextStatuses: ['assigned'] },
  assigned: { progress: 'On the way', nextStatuses: ['arrived', 'unassigned'] },
  arrived: {
    progress: 'At the kitchen',
    nextStatuses: ['picked_up', 'unassigned'],
  },
  picked_up: { progress: 'Picked up', nextStatuses: [] },
};

export default function initPanel(root) {
  function renderOrder(order) {
    const { progress, nextStatuses } = STEPS[order.riderStatus];
    const item = createOrderItem(root, order, 'rider');
    setFields(item, { progress });
    for (const button of item.querySelectorAll('button[value]')) {
      button.hidden =
        order.status === 'cancelled' || !nextStatuses.includes(button.value);
      button.onclick = handleAction(root, async () => {
        await callApi('POST', `/platform/orders/${order.id}/rider`, {
          riderId: order.riderId ?? RIDER_ID,
          status: button.value,
        });
      });
    }
    return item;
  }

  watchOrders(orders => {
    const deliveries = orders.filter(order => order.fulfilment === 'delivery');
    root.querySelector('.list').replaceChildren(...deliveries.map(renderOrder));
  });
}
