import { callApi, handleAction, readForm, setFields } from '../simulator.js';

export default function initPanel(root) {
  async function renderVersion() {
    const { android } = await callApi('GET', '/version');
    setFields(root, { version: android.latestVersion });
  }

  function createVersionListener(getBody) {
    return handleAction(root, async () => {
      await callApi('POST', '/dev/version', getBody());
      await renderVersion();
      return 'Reopen the app to see the result.';
    });
  }

  const form = root.querySelector('form');
  form.onsubmit = createVersionListener(() => readForm(form));
  root.querySelector('[data-reset]').onclick = createVersionListener(() => ({
    latestVersion: null,
  }));
  renderVersion();
}
