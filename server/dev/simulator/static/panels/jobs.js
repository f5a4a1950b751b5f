import { callApi, handleAction } from '../simulator.js';

export default function initPanel(root) {
  root.querySelector('button').onclick = handleAction(root, async () => {
    await callApi('POST', '/dev/jobs/run');
    return 'Every job has run.';
  });
}
