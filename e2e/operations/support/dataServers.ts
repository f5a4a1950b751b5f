import { execFile, execFileSync, spawn } from 'node:child_process';
import type { ChildProcess } from 'node:child_process';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { test as base, expect } from '@playwright/test';

import { isListening, probePort } from '../../../dev/scripts/network';
import { HOST, stopProcess } from '../../support/stack';

export const runProgram = promisify(execFile);

function readOutput(program: string, ...programArguments: string[]): string {
  return execFileSync(program, programArguments, { encoding: 'utf8' }).trim();
}

export function getPostgresProgramPath(name: string): string {
  return path.join(readOutput('pg_config', '--bindir'), name);
}

/** PostgreSQL refuses to run as root. */
function getUnprivilegedUser() {
  return os.userInfo().uid === 0
    ? {
        uid: Number(readOutput('id', '-u', 'nobody')),
        gid: Number(readOutput('id', '-g', 'nobody')),
      }
    : { uid: os.userInfo().uid, gid: os.userInfo().gid };
}

/** A private PostgreSQL cluster and Redis server, which a test may stop and restart. */
export class DataServers {
  postgresProcess!: ChildProcess;
  redisProcess!: ChildProcess;
  directory = '';
  private postgresPort = 0;
  private redisPort = 0;

  get environment() {
    return {
      DATABASE_URL: `postgresql://postgres@${HOST}:${this.postgresPort}/postgres`,
      REDIS_URL: `redis://${HOST}:${this.redisPort}/0`,
    };
  }

  private get processOptions() {
    return { ...getUnprivilegedUser(), cwd: this.directory };
  }

  async start(): Promise<void> {
    this.directory = await fs.mkdtemp(path.join(os.tmpdir(), 'nowtleft-data-'));
    const { uid, gid } = this.processOptions;
    await fs.chown(this.directory, uid, gid);
    await runProgram(
      getPostgresProgramPath('initdb'),
      '-D cluster -U postgres -A trust -E UTF8 --no-locale --no-sync'.split(
        ' ',
      ),
      this.processOptions,
    );
    this.postgresPort = await probePort(HOST, 0);
    await this.startPostgres();
    this.redisPort = await probePort(HOST, 0);
    await this.startRedis();
  }

  async stop(): Promise<void> {
    await Promise.all([
      this.postgresProcess && stopProcess(this.postgresProcess, 'SIGQUIT'),
      this.redisProcess && stopProcess(this.redisProcess, 'SIGKILL'),
    ]);
    await fs.rm(this.directory, { recursive: true, force: true });
  }

  async startPostgres(): Promise<void> {
    const address = ['-h', HOST, '-p', String(this.postgresPort)];
    this.postgresProcess = spawn(
      getPostgresProgramPath('postgres'),
      ['-D', 'cluster', '-c', 'unix_socket_directories=', ...address],
      { ...this.processOptions, stdio: 'ignore' },
    );
    await expect(() =>
      runProgram(getPostgresProgramPath('pg_isready'), address),
    ).toPass({ intervals: [100], timeout: 60_000 });
  }

  /** It persists nothing, so a restart loses every queued task. */
  async startRedis(): Promise<void> {
    this.redisProcess = spawn(
      'redis-server',
      ['--bind', HOST, '--port', String(this.redisPort), '--save', ''],
      { cwd: this.directory, stdio: 'ignore' },
    );
    await expect.poll(() => isListening(HOST, this.redisPort)).toBe(true);
  }

  getDatabaseUrl(databaseName: string): string {
    return new URL(databaseName, this.environment.DATABASE_URL).href;
  }

  /** Returns the rows of a SELECT as objects. */
  async selectRows<Row>(databaseName: string, query: string): Promise<Row[]> {
    const { stdout } = await runProgram(getPostgresProgramPath('psql'), [
      '-XAtc',
      `SELECT coalesce(json_agg(result), '[]') FROM (${query}) result`,
      this.getDatabaseUrl(databaseName),
    ]);
    return JSON.parse(stdout);
  }
}

export const test = base.extend<{ dataServers: DataServers }>({
  dataServers: async ({}, use) => {
    const dataServers = new DataServers();
    try {
      await dataServers.start();
      await use(dataServers);
    } finally {
      await dataServers.stop();
    }
  },
});
