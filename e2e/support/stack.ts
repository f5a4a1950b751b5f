import { execFile, spawn } from 'node:child_process';
import type { ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import {
  DATABASE_URL,
  REDIS_URL,
  SERVER_DIRECTORY,
  getServerProgramPath,
} from '../../dev/scripts/environment';
import { probePort, waitForUrl } from '../../dev/scripts/network';

export const HOST = '127.0.0.1';
const STARTUP_TIMEOUT_MS = 90_000;
const WORKER_COMMAND =
  'celery --quiet -A dev.worker worker --pool solo --without-gossip --without-heartbeat --without-mingle';

export type Environment = Record<string, string>;

/** Returns the origin of a free loopback port. */
export async function stopProcess(
  child: ChildProcess,
  signal: NodeJS.Signals,
): Promise<void> {
  // `kill` returns false for a process that has already exited.
  if (child.kill(signal)) {
    await once(child, 'exit');
  }
}

export async function findFreeUrl(): Promise<string> {
  return `http://${HOST}:${await probePort(HOST, 0)}`;
}

/** An API and a job worker with their own database, Redis keys and photos. */
export class Stack {
  apiUrl = '';
  readonly name = `nowtleft_e2e_${randomBytes(6).toString('hex')}`;
  protected readonly environment: Environment;
  private readonly photoDirectory = path.join(os.tmpdir(), this.name);
  private readonly processes: ChildProcess[] = [];
  private log = '';

  /** `environment` may give the `DATABASE_URL` and `REDIS_URL` of other servers. */
  constructor(apiWorkerCount: number, environment: Environment = {}) {
    const databaseUrl = new URL(environment.DATABASE_URL ?? DATABASE_URL);
    databaseUrl.pathname = `/${this.name}`;
    this.environment = {
      REDIS_URL,
      REDIS_NAMESPACE: this.name,
      PHOTO_STORAGE_URL: this.photoDirectory,
      WEB_CONCURRENCY: String(apiWorkerCount),
      ...environment,
      DATABASE_URL: databaseUrl.href,
    };
  }

  async start(): Promise<void> {
    this.apiUrl = await findFreeUrl();
    this.environment.PUBLIC_URL = this.apiUrl;
    await fs.mkdir(this.photoDirectory);
    await this.runModule('dev.prepare_database');
    await this.startServices();
  }

  async stop(): Promise<void> {
    await Promise.all(
      this.processes.map(child => stopProcess(child, 'SIGINT')),
    );
    await fs.rm(this.photoDirectory, { recursive: true, force: true });
    await this.runModule('dev.remove_test_stack', this.name);
  }

  /** Returns the processes' output since the previous call. */
  drainLog(): string {
    const { log } = this;
    this.log = '';
    return log;
  }

  /** Runs a Python module with the stack's settings and returns its output. */
  async runModule(...moduleArguments: string[]): Promise<string> {
    const { stdout } = await promisify(execFile)(
      getServerProgramPath('python'),
      ['-m', ...moduleArguments],
      { ...this.getProcessOptions(), maxBuffer: 64 * 1024 * 1024 },
    );
    return stdout;
  }

  /** Starts a program of the server's virtual environment, which `stop` ends. */
  startProcess(command: string, environment?: Environment): ChildProcess {
    const [program, ...programArguments] = command.split(' ');
    const child = spawn(
      getServerProgramPath(program),
      programArguments,
      this.getProcessOptions(environment),
    );
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', chunk => (this.log += chunk));
    }
    this.processes.push(child);
    return child;
  }

  /** Serves `moduleName:app` with gunicorn, and resolves once `/health` answers. */
  async startApi(
    moduleName: string,
    url: string,
    environment?: Environment,
  ): Promise<ChildProcess> {
    const { host } = new URL(url);
    const child = this.startProcess(
      `gunicorn -c python:nowtleft.gunicorn_config -b ${host} --graceful-timeout 1 ${moduleName}:app`,
      environment,
    );
    const startup = new AbortController();
    const timer = setTimeout(() => startup.abort(), STARTUP_TIMEOUT_MS);
    child.on('exit', () => startup.abort());
    try {
      await waitForUrl(`${url}/health`, startup.signal);
    } catch {
      throw new Error(`${moduleName} did not start at ${url}:\n${this.log}`);
    } finally {
      clearTimeout(timer);
    }
    return child;
  }

  protected async startServices(): Promise<void> {
    this.startProcess(WORKER_COMMAND);
    await this.startApi('dev.wsgi', this.apiUrl);
  }

  private getProcessOptions(environment?: Environment) {
    return {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, ...this.environment, ...environment },
    };
  }
}
