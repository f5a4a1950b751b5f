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

const HOST = '127.0.0.1';
const STARTUP_TIMEOUT_MS = 90_000;
const WORKER_COMMAND =
  'celery --quiet -A dev.worker worker --pool solo --without-gossip --without-heartbeat --without-mingle';

/** An API and a job worker with their own database, Redis keys and photos. */
export class Stack {
  apiUrl = '';
  private readonly name = `nowtleft_e2e_${randomBytes(6).toString('hex')}`;
  private readonly photoDirectory = path.join(os.tmpdir(), this.name);
  private readonly processes: ChildProcess[] = [];
  private log = '';

  constructor(private readonly apiWorkerCount: number) {}

  async start(): Promise<void> {
    const port = await probePort(HOST, 0);
    this.apiUrl = `http://${HOST}:${port}`;
    await fs.mkdir(this.photoDirectory);
    await this.runModule('dev.prepare_database');

    const startup = new AbortController();
    const timer = setTimeout(() => startup.abort(), STARTUP_TIMEOUT_MS);
    for (const command of [
      `gunicorn -c gunicorn.conf.py -b ${HOST}:${port} --no-control-socket --graceful-timeout 1 dev.wsgi:app`,
      WORKER_COMMAND,
    ]) {
      this.startProcess(command).on('exit', () => startup.abort());
    }
    try {
      await waitForUrl(`${this.apiUrl}/health`, startup.signal);
    } catch {
      throw new Error(
        `The stack at ${this.apiUrl} did not start:\n${this.log}`,
      );
    } finally {
      clearTimeout(timer);
    }
  }

  async stop(): Promise<void> {
    await Promise.all(
      // `kill` returns false for a process that has already exited.
      this.processes.map(child => child.kill('SIGINT') && once(child, 'exit')),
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

  private getProcessOptions() {
    const databaseUrl = new URL(DATABASE_URL);
    databaseUrl.pathname = `/${this.name}`;
    return {
      cwd: SERVER_DIRECTORY,
      env: {
        ...process.env,
        DATABASE_URL: databaseUrl.href,
        REDIS_URL,
        REDIS_NAMESPACE: this.name,
        PUBLIC_URL: this.apiUrl,
        PHOTO_STORAGE_URL: this.photoDirectory,
        WEB_CONCURRENCY: String(this.apiWorkerCount),
      },
    };
  }

  private async runModule(...moduleArguments: string[]): Promise<void> {
    await promisify(execFile)(
      getServerProgramPath('python'),
      ['-m', ...moduleArguments],
      this.getProcessOptions(),
    );
  }

  private startProcess(command: string): ChildProcess {
    const [program, ...programArguments] = command.split(' ');
    const child = spawn(
      getServerProgramPath(program),
      programArguments,
      this.getProcessOptions(),
    );
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', chunk => (this.log += chunk));
    }
    this.processes.push(child);
    return child;
  }
}
