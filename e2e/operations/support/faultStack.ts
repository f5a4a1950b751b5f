import type { ChildProcess } from 'node:child_process';
import fs from 'node:fs/promises';
import path from 'node:path';
import readline from 'node:readline';

import { expect } from '@playwright/test';

import { ApiClient } from '../../support/api';
import type { TestVendor } from '../../support/api';
import { ProductionStack } from '../../support/productionStack';
import { stopProcess } from '../../support/stack';
import { test as base, runProgram } from './dataServers';
import type { DataServers } from './dataServers';
import { FaultProxy } from './faultProxy';

const QUEUE_NAMES = ['jobs', 'mail', 'payouts'];
const DAY_MS = 86_400_000;

export const PLATFORM_HEADERS = { 'X-API-Key': 'dev-platform-key' };

export interface LogEntry {
  time: string;
  message: string;
  requestId: string | null;
  task?: string;
  status?: number;
}

export async function listChildProcessIds(
  parent: ChildProcess,
): Promise<number[]> {
  const { stdout } = await runProgram('pgrep', ['-P', String(parent.pid)]);
  return stdout.trim().split('\n').map(Number);
}

/** The documented deployment, with a proxy on each side of it. */
export class FaultStack extends ProductionStack {
  readonly apiProxy = new FaultProxy();
  readonly smtpProxy = new FaultProxy();
  readonly payoutProxy = new FaultProxy();
  /** The output of the production API, workers and scheduler. */
  readonly logLines: string[] = [];
  private readonly proxies = [this.apiProxy, this.smtpProxy, this.payoutProxy];
  private workerProcesses: ChildProcess[] = [];
  private receivedMail = '';

  constructor(readonly dataServers: DataServers) {
    super({
      ...dataServers.environment,
      AUTH_RATE_LIMIT_PER_IP: '1000 per minute',
    });
  }

  get logEntries(): LogEntry[] {
    return this.logLines.map(line => JSON.parse(line));
  }

  async start(): Promise<void> {
    await Promise.all(this.proxies.map(proxy => proxy.start()));
    await super.start();
    this.apiProxy.targetPort = Number(new URL(this.apiUrl).port);
    this.smtpProxy.targetPort = Number(this.environment.SMTP_PORT);
    this.payoutProxy.targetPort = Number(new URL(this.devApi.url).port);
    this.smtpProcess.stdout!.on('data', chunk => (this.receivedMail += chunk));
    const schedulePath = path.join(this.dataServers.directory, 'schedule');
    this.startCelery(`beat -s ${schedulePath}`);
    await expect
      .poll(() => this.logEntries.map(entry => entry.message))
      .toContain('task finished');
  }

  async stop(): Promise<void> {
    this.proxies.forEach(proxy => proxy.stop());
    await super.stop();
  }

  async startProductionApi(): Promise<void> {
    await super.startProductionApi();
    this.captureLog(this.apiProcess);
  }

  startWorker(): void {
    this.workerProcesses = QUEUE_NAMES.map(name =>
      this.startCelery(`worker -Q ${name} -n ${name}@%h --concurrency 2`),
    );
  }

  async killWorkers(): Promise<void> {
    for (const worker of this.workerProcesses) {
      const childIds = await listChildProcessIds(worker);
      childIds.forEach(childId => process.kill(childId, 'SIGKILL'));
      await stopProcess(worker, 'SIGKILL');
    }
  }

  /** Queues a periodic job now, instead of waiting for the scheduler. */
  async queueJob(taskName: string): Promise<void> {
    await this.runModule('celery', '-A', 'nowtleft.worker', 'call', taskName);
  }

  /**
   * Moves only the development API to midday, `dayOffset` days from now. Production keeps the real
   * clock, by which tomorrow's listing is orderable at any hour of today.
   */
  async setArrangementDay(dayOffset: number): Promise<void> {
    const date = new Date(Date.now() + dayOffset * DAY_MS).toISOString();
    await this.devApi.setClock(`${date.slice(0, 10)}T12:00:00Z`);
  }

  /** Creates a vendor whose `api` calls the development API. */
  createArrangementVendor(): Promise<TestVendor> {
    return this.devApi.createVendor({ password: undefined });
  }

  createArrangementPlatformApi(): ApiClient {
    return new ApiClient(this.devApi.url, PLATFORM_HEADERS);
  }

  countEmails(recipient: string): number {
    return this.receivedMail.split(`To: ${recipient}`).length - 1;
  }

  selectRows<Row>(query: string): Promise<Row[]> {
    return this.dataServers.selectRows(this.name, query);
  }

  private startCelery(command: string): ChildProcess {
    const child = this.startProcess(
      `celery --quiet -A nowtleft.worker ${command}`,
      {
        SMTP_PORT: String(this.smtpProxy.port),
        PAYOUT_PROVIDER_URL: `${this.payoutProxy.url}/dev/payout-provider`,
      },
    );
    this.captureLog(child);
    return child;
  }

  private captureLog(child: ChildProcess): void {
    readline
      .createInterface(child.stderr!)
      .on('line', line => this.logLines.push(line));
  }
}

export const test = base.extend<{ stack: FaultStack }>({
  stack: async ({ dataServers }, use, testInfo) => {
    const stack = new FaultStack(dataServers);
    try {
      await stack.start();
      await use(stack);
    } finally {
      await fs.writeFile(testInfo.outputPath('server.log'), stack.drainLog());
      await stack.stop();
    }
  },
});
