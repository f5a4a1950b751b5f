const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { PassThrough } = require('node:stream');
const { concurrently } = require('concurrently');

const testLogins = require('../test-logins.json');
const {
  DATABASE_URL,
  PROJECT_ROOT,
  REDIS_URL,
  SERVER_DIRECTORY,
  getServerProgramPath,
} = require('./environment');
const { waitForUrl } = require('./network');
const { checkPrerequisites } = require('./prerequisites');

const LOOPBACK = '127.0.0.1';
const API_PORT = 8000;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

const apiHost = process.env.API_HOST || 'localhost';
const isLoopbackOnly = ['localhost', LOOPBACK].includes(apiHost);
// The preview and simulators keep using loopback when a phone uses API_HOST.
const bindHost = isLoopbackOnly ? LOOPBACK : '0.0.0.0';
const apiUrl = `http://${apiHost}:${API_PORT}`;

const serverOptions = {
  cwd: SERVER_DIRECTORY,
  env: {
    WEB_CONCURRENCY: '1',
    ...process.env,
    DATABASE_URL,
    REDIS_URL,
    PUBLIC_URL: apiUrl,
  },
};

const commands = [
  {
    name: 'api',
    command: `.venv/bin/gunicorn -c python:nowtleft.gunicorn_config --logger-class gunicorn.glogging.Logger -b ${bindHost}:${API_PORT} --reload --graceful-timeout 1 dev.wsgi:app`,
    ...serverOptions,
  },
  {
    name: 'worker',
    command: '.venv/bin/celery --quiet -A dev.worker worker --pool threads',
    ...serverOptions,
  },
  {
    name: 'scheduler',
    command: '.venv/bin/celery --quiet -A dev.worker beat -s var/beat-schedule',
    ...serverOptions,
  },
  {
    name: 'metro',
    command: `react-native start --no-interactive --host ${bindHost} --port ${METRO_PORT}`,
  },
  {
    name: 'preview',
    // `react-native start` would answer / with its own page.
    command: `metro serve --host ${LOOPBACK} --port ${PREVIEW_PORT} --config dev/metro.config.js`,
  },
];

function prepareDatabase() {
  const { status } = spawnSync(
    getServerProgramPath('python'),
    ['-m', 'dev.prepare_database', '--seed'],
    { ...serverOptions, stdio: 'inherit' },
  );
  if (status !== 0) {
    throw new Error(
      'Preparing the database failed. README.md says how to set DATABASE_URL, and docs/development.md how to reset the database.',
    );
  }
}

/** Runs every command until one of them exits or the user presses Ctrl-C. */
async function runCommands() {
  const outputStream = new PassThrough();
  outputStream.pipe(process.stdout);
  process.once('SIGINT', () => {
    // Interrupted processes print tracebacks that are not errors.
    outputStream.unpipe().resume();
    console.log('\nStopping…');
  });
  const { result } = concurrently(commands, {
    cwd: PROJECT_ROOT,
    killOthersOn: ['failure', 'success'],
    killTimeout: 5000,
    outputStream,
    padPrefix: true,
    prefixColors: 'auto',
  });
  const exitCode = await result.then(
    () => 0,
    () => 1,
  );
  process.exit(exitCode);
}

async function printSummaryWhenReady() {
  const readinessUrls = [
    `http://${LOOPBACK}:${API_PORT}/health`,
    `http://${LOOPBACK}:${METRO_PORT}/status`,
    `http://${LOOPBACK}:${PREVIEW_PORT}/`,
  ];
  await Promise.all(readinessUrls.map(url => waitForUrl(url)));
  const loginLines = testLogins.map(
    ({ email, password, description }) =>
      `  ${email} / ${password}\n    ${description}`,
  );
  console.log(`
Nowtleft is running. Press Ctrl-C to stop.

  App preview  http://localhost:${PREVIEW_PORT}  (the first load compiles the app)
  Simulator    ${apiUrl}/dev
  API          ${apiUrl}
  Metro        http://${apiHost}:${METRO_PORT}

Test logins
${loginLines.join('\n')}
`);
}

async function startDevelopment() {
  await checkPrerequisites([
    { name: 'API', host: bindHost, port: API_PORT },
    { name: 'Metro', host: bindHost, port: METRO_PORT },
    { name: 'preview', host: LOOPBACK, port: PREVIEW_PORT },
    { name: 'API', host: apiHost, port: 0 },
  ]);
  fs.mkdirSync(path.join(SERVER_DIRECTORY, 'var'), { recursive: true });
  prepareDatabase();

  await Promise.all([runCommands(), printSummaryWhenReady()]);
}

startDevelopment().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
