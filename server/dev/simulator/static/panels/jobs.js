import { callApi, handleAction, panelEvents } from '../simulator.js';

export default function initPanel(root) {
  root.querySelector('button').onclick = handleAction(root, async () => {
    await callApi('POST', '/dev/jobs/run');
    panelEvents.dispatchEvent(new Event('jobs:finished'));
    return 'Every job has run.';
  });
}
