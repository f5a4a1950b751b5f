import { fetchAllItems, watchOrders } from '../orders.js';
import {
  callApi,
  cloneTemplate,
  connectSocket,
  createId,
  formatTime,
  handleAction,
  panelEvents,
  readForm,
} from '../simulator.js';

const SENDER_LABELS = {
  vendor: 'Kitchen',
  customer: 'Customer',
  rider: 'Rider',
};

export default function initPanel(root) {
  const form = root.querySelector('form');
  const list = root.querySelector('.list');
  const { orderId, senderRole, body } = form.elements;
  let ordersById = new Map();
  let latestRequest;

  function getMessagesPath() {
    return `/platform/orders/${orderId.value}/messages`;
  }

  function renderMessage(message) {
    const item = cloneTemplate(root, 'message', {
      body: message.body,
      details: [
        SENDER_LABELS[message.senderRole],
        formatTime(message.sentAt),
        message.readAt ? 'Read' : 'Delivered',
      ].join(' · '),
    });
    item.classList.toggle('brand', message.senderRole !== 'vendor');
    return item;
  }

  const loadThread = handleAction(root, async () => {
    const order = ordersById.get(orderId.value);
    const isDelivery = order?.fulfilment === 'delivery';
    senderRole.querySelector('[value="rider"]').disabled = !isDelivery;
    senderRole.value = isDelivery ? senderRole.value : 'customer';
    const request = order ? fetchAllItems(getMessagesPath()) : [];
    latestRequest = request;
    const messages = await request;
    if (request !== latestRequest) {
      return;
    }
    messages.sort((first, second) => first.sequence - second.sequence);
    list.replaceChildren(...messages.map(renderMessage));
    list.scrollTop = list.scrollHeight;
    if (messages.some(item => item.senderRole === 'vendor' && !item.readAt)) {
      await callApi('POST', `${getMessagesPath()}/read`, {
        readerRole: senderRole.value,
        upToSequence: messages.at(-1).sequence,
      });
    }
  });

  watchOrders(orders => {
    const selectedId = orderId.value;
    ordersById = new Map(orders.map(order => [order.id, order]));
    const options = orders.map(
      order =>
        new Option(
          `${order.customerInitial} · ${order.dishName} · ${order.businessName}`,
          order.id,
        ),
    );
    orderId.replaceChildren(new Option('Choose an order', ''), ...options);
    orderId.value = selectedId;
  });

  for (const eventName of ['chat:message', 'chat:read']) {
    connectSocket('/platform').on(eventName, payload => {
      if (payload.orderId === orderId.value) {
        loadThread();
      }
    });
  }

  panelEvents.addEventListener('chat:open', ({ detail }) => {
    orderId.value = detail.orderId;
    senderRole.value = detail.senderRole;
    body.focus();
    loadThread();
  });

  orderId.onchange = loadThread;
  form.onsubmit = handleAction(root, async () => {
    const values = readForm(form);
    await callApi('POST', getMessagesPath(), {
      senderRole: values.senderRole,
      clientId: createId(),
      body: values.body,
    });
    body.value = '';
  });
}
