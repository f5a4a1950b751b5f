import {
  callApi,
  cloneTemplate,
  formatPence,
  handleAction,
  pollList,
} from '../simulator.js';

const STATUSES = {
  pending: {
    label: 'Pending',
    tone: 'warning',
    nextStatuses: ['paid', 'failed'],
  },
  paid: { label: 'Paid', tone: 'brand', nextStatuses: ['returned'] },
  failed: { label: 'Failed', tone: 'danger', nextStatuses: [] },
  returned: { label: 'Returned', tone: 'danger', nextStatuses: [] },
};

export default async function initPanel(root) {
  function renderPayout(payout) {
    const { label, tone, nextStatuses } = STATUSES[payout.status];
    const item = cloneTemplate(root, 'payout', {
      amount: formatPence(payout.amountPence),
      reference: payout.reference,
      status: label,
    });
    item.querySelector('.badge').classList.add(tone);
    item.querySelector('[data-actions]').hidden = nextStatuses.length === 0;
    for (const button of item.querySelectorAll('button')) {
      button.hidden = !nextStatuses.includes(button.value);
      button.onclick = handleAction(root, async () => {
        const path = `/dev/payouts/${payout.id}/settle`;
        await callApi('POST', path, { status: button.value });
        await refreshList();
        return 'Webhook sent.';
      });
    }
    return item;
  }

  const refreshList = pollList(root, {
    path: '/dev/payouts',
    getKey: payout => payout.id + payout.status,
    renderItem: renderPayout,
  });

  const select = root.querySelector('select');
  select.value = (await callApi('GET', '/dev/payout-outcome')).outcome;
  select.onchange = handleAction(root, async () => {
    await callApi('POST', '/dev/payout-outcome', { outcome: select.value });
    return 'Saved.';
  });
}
