// What the panels share: the API, sockets, templates and formatting.
import { io } from './socket.io.js';

const PLATFORM_KEY = document.querySelector('[name=platform-key]').content;

const POLL_INTERVAL_MS = 2000;

const sockets = new Map();

/** Carries `chat:open` and `clock:changed` between panels. */
export const panelEvents = new EventTarget();

/** `crypto.randomUUID` is missing when a phone opens this page over plain HTTP. */
export function createId() {
  return crypto.getRandomValues(new Uint32Array(4)).join('-');
}

/** Returns the response's JSON, or throws an Error with the API's message. */
export async function callApi(method, path, body) {
  const response = await fetch(path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      'Idempotency-Key': createId(),
      'X-API-Key': PLATFORM_KEY,
    },
    body: JSON.stringify(body),
  });
  const result = response.status === 204 ? null : await response.json();
  if (!response.ok) {
    throw new Error(result.message);
  }
  return result;
}

/** Returns the page's one socket for `namespace`. */
export function connectSocket(namespace) {
  if (!sockets.has(namespace)) {
    const auth = { apiKey: PLATFORM_KEY };
    sockets.set(namespace, io(namespace, { transports: ['websocket'], auth }));
  }
  return sockets.get(namespace);
}

/** Returns a listener that runs `action` and shows its returned text or its error in `root`. */
export function handleAction(root, action) {
  return async event => {
    event?.preventDefault?.();
    const result = root.querySelector(':scope > [data-result]');
    const button = event?.submitter ?? event?.target?.closest?.('button');
    button?.toggleAttribute('disabled', true);
    try {
      result.textContent = (await action(event)) ?? '';
      result.className = 'brand';
    } catch (error) {
      result.textContent = error.message;
      result.className = 'danger';
    } finally {
      button?.toggleAttribute('disabled', false);
    }
  };
}

/** Sets the text of the `[data-field]` descendant named by each key of `texts`. */
export function setFields(element, texts) {
  for (const [name, text] of Object.entries(texts)) {
    element.querySelector(`[data-field="${name}"]`).textContent = text;
  }
}

export function cloneTemplate(root, name, texts = {}) {
  const template = root.querySelector(`template[data-template="${name}"]`);
  const element = template.content.firstElementChild.cloneNode(true);
  setFields(element, texts);
  return element;
}

/**
 * Keeps the `.list` of `root` in step with the items at `path`, and returns a
 * function that refreshes it now. An item whose key is unchanged stays in place,
 * so that it keeps its focus and what was typed into it.
 */
export function pollList(root, { path, getKey, renderItem }) {
  const list = root.querySelector('.list');
  let elements = new Map();

  async function refreshList() {
    const { items } = await callApi('GET', path);
    elements = new Map(
      items.map(item => [
        getKey(item),
        elements.get(getKey(item)) ?? renderItem(item),
      ]),
    );
    const current = [...elements.values()];
    [...list.children]
      .filter(element => !current.includes(element))
      .forEach(element => element.remove());
    current.forEach((element, index) => {
      if (list.children[index] !== element) {
        list.insertBefore(element, list.children[index] ?? null);
      }
    });
  }

  refreshList();
  setInterval(refreshList, POLL_INTERVAL_MS);
  return refreshList;
}

export function readForm(form) {
  return Object.fromEntries(new FormData(form));
}

export function formatPence(pence) {
  return (pence / 100).toLocaleString('en-GB', {
    style: 'currency',
    currency: 'GBP',
  });
}

export function formatTime(instant) {
  return new Date(instant).toLocaleTimeString('en-GB', {
    timeZone: 'Europe/London',
    timeStyle: 'short',
  });
}
