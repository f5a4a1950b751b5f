import {
  callApi,
  formatTime,
  handleAction,
  panelEvents,
  readForm,
  setFields,
} from '../simulator.js';

export default async function initPanel(root) {
  let offsetMs = 0;

  function getNow() {
    return new Date(Date.now() + offsetMs);
  }

  function renderClock() {
    const date = getNow().toLocaleDateString('en-GB', {
      timeZone: 'Europe/London',
      dateStyle: 'full',
    });
    setFields(root, { time: formatTime(getNow()), date: `${date}, London` });
  }

  function storeClock({ now }) {
    offsetMs = Date.parse(now) - Date.now();
    renderClock();
  }

  function createClockListener(getTarget) {
    return handleAction(root, async () => {
      storeClock(await callApi('POST', '/dev/clock', { now: getTarget() }));
      panelEvents.dispatchEvent(new Event('clock:changed'));
    });
  }

  storeClock(await callApi('GET', '/clock'));
  setInterval(renderClock, 1000);

  const form = root.querySelector('form');
  form.onsubmit = createClockListener(() => `${readForm(form).now}Z`);
  root.querySelector('[data-reset]').onclick = createClockListener(() => null);
  for (const button of root.querySelectorAll('[data-minutes]')) {
    button.onclick = createClockListener(
      () => new Date(getNow().getTime() + button.dataset.minutes * 60_000),
    );
  }
}
