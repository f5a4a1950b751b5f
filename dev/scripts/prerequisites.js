const { spawnSync } = require('node:child_process');

const {
  DATABASE_URL,
  REDIS_URL,
  getServerProgramPath,
} = require('./environment');
const { isListening, probePort } = require('./network');

function checkServerPackages() {
  const { status } = spawnSync(getServerProgramPath('python'), [
    '-c',
    'import celery, flask, gunicorn, psycopg',
  ]);
  return status === 0
    ? null
    : "The server's packages are missing. Run: poetry -C server install";
}

/** @param {{name: string, variable: string, url: string, defaultPort: number}} service */
async function checkService({ name, variable, url, defaultPort }) {
  if (!URL.canParse(url)) {
    return `${variable} is not a valid URL.`;
  }
  const { hostname, port } = new URL(url);
  const portNumber = Number(port) || defaultPort;
  // A URL without a host names a Unix socket, which its client reports on.
  return !hostname || (await isListening(hostname, portNumber))
    ? null
    : `${name} is not running at ${hostname}:${portNumber}. Start it, or set ${variable}.`;
}

/** @typedef {{name: string, host: string, port: number}} Listener */

/** @param {Listener} listener */
function checkPort({ name, host, port }) {
  return probePort(host, port).then(
    () => null,
    error =>
      error.code === 'EADDRINUSE'
        ? `Port ${port} (${name}) is taken. Stop the program that uses it.`
        : `${name} cannot listen on ${host}:${port} (${error.code}). API_HOST must be an address of this computer.`,
  );
}

/**
 * Throws an error that lists everything missing and every port that is taken.
 * @param {Listener[]} listeners
 */
async function checkPrerequisites(listeners = []) {
  const results = await Promise.all([
    checkServerPackages(),
    checkService({
      name: 'PostgreSQL',
      variable: 'DATABASE_URL',
      url: DATABASE_URL,
      defaultPort: 5432,
    }),
    checkService({
      name: 'Redis',
      variable: 'REDIS_URL',
      url: REDIS_URL,
      defaultPort: 6379,
    }),
    ...listeners.map(checkPort),
  ]);
  const problems = new Set(results.filter(Boolean));
  if (problems.size > 0) {
    throw new Error(
      [...problems, 'README.md lists what to set up first.'].join('\n'),
    );
  }
}

module.exports = { checkPrerequisites };
