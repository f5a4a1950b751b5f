const path = require('node:path');

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const SERVER_DIRECTORY = path.join(PROJECT_ROOT, 'server');

const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgresql://localhost/nowtleft_development';
const REDIS_URL = process.env.REDIS_URL ?? 'redis://localhost:6379/0';

/** @param {string} name A program in the server's virtual environment. */
function getServerProgramPath(name) {
  return path.join(SERVER_DIRECTORY, '.venv/bin', name);
}

module.exports = {
  DATABASE_URL,
  PROJECT_ROOT,
  REDIS_URL,
  SERVER_DIRECTORY,
  getServerProgramPath,
};
