import { renderListingSummary } from '../listingSummary.js';
import {
  callApi,
  formatPence,
  formatTime,
  handleAction,
  readForm,
  setFields,
} from '../simulator.js';

const DELIVERY_FEE_PENCE = 300;

function placeOrder(listing, values, liveToken) {
  return callApi('POST', '/platform/orders', {
    ...values,
    listingId: listing.id,
    quantity: Number(values.quantity),
    expectedPricePence: listing.pricePence,
    deliveryFeePence: values.fulfilment === 'delivery' ? DELIVERY_FEE_PENCE : 0,
    liveToken,
  });
}

function describeOrder(order) {
  const total = formatPence(order.itemTotalPence + order.deliveryFeePence);
  const handover =
    order.fulfilment === 'delivery' ? 'Rider collects' : 'Collect';
  return `${order.quantity} × ${
    order.dishName
  }, ${total}. ${handover} by ${formatTime(order.collectBy)}.`;
}

/** Shows the order form for `listing` in the markup of panels/checkout.html. */
export function startCheckout(root, listing, liveToken = null) {
  const summary = root.querySelector('[data-summary]');
  const form = root.querySelector('[data-order-form]');
  const receipt = root.querySelector('[data-receipt]');

  renderListingSummary(summary, listing);
  form.reset();
  form.elements.quantity.max = listing.availableCount;
  for (const option of form.elements.fulfilment.options) {
    option.disabled = ![option.value, 'both'].includes(listing.fulfilment);
  }
  form.elements.fulfilment.value =
    listing.fulfilment === 'delivery' ? 'delivery' : 'collect';
  root.querySelector('[data-result]').textContent = '';
  summary.hidden = false;
  form.hidden = false;
  receipt.hidden = true;

  form.onsubmit = handleAction(root, async () => {
    const order = await placeOrder(listing, readForm(form), liveToken);
    setFields(receipt, {
      pickupCode: order.pickupCode,
      orderSummary: describeOrder(order),
    });
    form.hidden = true;
    receipt.hidden = false;
  });
}

export default function initPanel(root) {
  const parameters = new URLSearchParams(location.search);
  const loadListing = handleAction(root, async () => {
    const listingId = encodeURIComponent(parameters.get('listingId'));
    const listing = await callApi('GET', `/marketplace/listings/${listingId}`);
    if (listing.availableCount === 0) {
      throw new Error(`Sorry, ${listing.dish.name} has sold out.`);
    }
    startCheckout(root, listing, parameters.get('liveToken'));
  });
  loadListing();
}
