import {
  callApi,
  cloneTemplate,
  formatPence,
  handleAction,
  pollList,
} from '../simulator.js';

const BADGES = {
  paid: { label: 'Paid', tone: 'brand' },
  failed: { label: 'Failed', tone: 'danger' },
  pending: { label: 'Pending', tone: 'warning' },
};

export default async function initPanel(root) {
  function renderPayout(payout) {
    const badge = BADGES[payout.status];
    const item = cloneTemplate(root, 'payout', {
      amount: formatPence(payout.amountPence),
      reference: payout.reference,
      status: badge.label,
    });
    item.querySelector('.badge').classList.add(badge.tone);
    item.querySelector('[data-actions]').hidden = payout.status !== 'pending';
    for (const button of item.querySelectorAll('button')) {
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
