const { once } = require('node:events');
const net = require('node:net');

const { probePort } = require('./network');

const HOST = '127.0.0.1';

async function getProblems({ environment = {}, listeners = [] }) {
  jest.replaceProperty(process, 'env', { ...process.env, ...environment });
  jest.resetModules();
  const { checkPrerequisites } = require('./prerequisites');
  return checkPrerequisites(listeners).catch(error =>
    error.message.split('\n'),
  );
}

afterEach(() => jest.restoreAllMocks());

it('names a port that is taken', async () => {
  const server = net.createServer().listen(0, HOST);
  await once(server, 'listening');
  const { port } = server.address();

  const problems = await getProblems({
    listeners: [{ name: 'API', host: HOST, port }],
  }).finally(() => server.close());

  expect(problems).toContain(
    `Port ${port} (API) is taken. Stop the program that uses it.`,
  );
});

it.each([
  ['PostgreSQL', 'DATABASE_URL', 'postgresql'],
  ['Redis', 'REDIS_URL', 'redis'],
])('names %s when it is not running', async (name, variable, scheme) => {
  const address = `${HOST}:${await probePort(HOST, 0)}`;

  const problems = await getProblems({
    environment: { [variable]: `${scheme}://${address}` },
  });

  expect(problems).toContain(
    `${name} is not running at ${address}. Start it, or set ${variable}.`,
  );
});

it('points to the README after the problems', async () => {
  const problems = await getProblems({ environment: { REDIS_URL: 'redis' } });

  expect(problems.slice(-2)).toEqual([
    'REDIS_URL is not a valid URL.',
    'README.md lists what to set up first.',
  ]);
});
