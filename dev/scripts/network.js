const { once } = require('node:events');
const net = require('node:net');
const { setTimeout: sleep } = require('node:timers/promises');

const CONNECT_TIMEOUT_MS = 2000;
const POLL_INTERVAL_MS = 100;

/**
 * @param {string} host
 * @param {number} port
 */
async function isListening(host, port) {
  const socket = net.connect(port, host);
  const signal = AbortSignal.timeout(CONNECT_TIMEOUT_MS);
  try {
    await once(socket, 'connect', { signal });
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/**
 * Binds and releases a port, and rejects if it cannot be bound.
 * @param {string} host
 * @param {number} port Zero lets the system choose a free one.
 * @returns {Promise<number>} The port that was bound.
 */
async function probePort(host, port) {
  const server = net.createServer().listen(port, host);
  await once(server, 'listening');
  const address = /** @type {net.AddressInfo} */ (server.address());
  await once(server.close(), 'close');
  return address.port;
}

/**
 * Polls `url` until it answers with a 2xx status, or rejects when `signal` aborts.
 * @param {string} url
 * @param {AbortSignal} [signal]
 */
async function waitForUrl(url, signal) {
  while (!(await fetch(url, { signal }).catch(() => null))?.ok) {
    await sleep(POLL_INTERVAL_MS, undefined, { signal });
  }
}

module.exports = { isListening, probePort, waitForUrl };
