import type { ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';

import { ApiClient, DevApi } from './api';
import type { TestVendor } from './api';
import { HOST, Stack, findFreeUrl } from './stack';
import type { Environment } from './stack';

const API_WORKER_COUNT = 2;

function createSecret(): string {
  return randomBytes(32).toString('hex');
}

/**
 * The production entry points with production settings. They have no /dev routes, so a
 * development API on the same database creates vendors and serves the payout stand-in.
 */
export class ProductionStack extends Stack {
  apiProcess!: ChildProcess;
  workerProcess!: ChildProcess;
  /** An SMTP server that prints each message to its `stdout`. */
  smtpProcess!: ChildProcess;
  devApi!: DevApi;
  platformApi!: ApiClient;

  constructor(
    environment: Environment = {},
    private readonly apiModuleName = 'nowtleft.wsgi',
  ) {
    super(API_WORKER_COUNT, {
      SECRET_KEY: createSecret(),
      PAYOUT_PROVIDER_SECRET: createSecret(),
      CHECKOUT_URL: 'https://customer.nowtleft.example/checkout',
      IOS_STORE_URL: 'https://apps.apple.example/app/nowtleft',
      MAIL_SENDER: 'Nowtleft <hello@nowtleft.example>',
      SMTP_HOST: HOST,
      SMTP_USE_TLS: 'false',
      ...environment,
    });
  }

  /** Like `DevApi.createVendor`, with an `api` that calls the production API. */
  async createVendor(overrides: object = {}): Promise<TestVendor> {
    const vendor = await this.devApi.createVendor(overrides);
    const headers = { Authorization: `Bearer ${vendor.token}` };
    return { ...vendor, api: new ApiClient(this.apiUrl, headers) };
  }

  async startProductionApi(): Promise<void> {
    this.apiProcess = await this.startApi(this.apiModuleName, this.apiUrl);
  }

  startWorker(): void {
    this.workerProcess = this.startProcess(
      'celery --quiet -A nowtleft.worker worker --concurrency 2',
    );
  }

  startSmtpServer(): void {
    this.smtpProcess = this.startProcess(
      `python -u -m aiosmtpd --nosetuid --listen ${HOST}:${this.environment.SMTP_PORT}`,
    );
  }

  protected async startServices(): Promise<void> {
    this.devApi = new DevApi(await findFreeUrl());
    this.platformApi = new ApiClient(this.apiUrl, {
      'X-API-Key': 'dev-platform-key',
    });
    this.environment.SMTP_PORT ??= new URL(await findFreeUrl()).port;
    this.environment.PAYOUT_PROVIDER_URL ??= `${this.devApi.url}/dev/payout-provider`;

    this.startSmtpServer();
    this.startWorker();
    await Promise.all([
      this.startProductionApi(),
      this.startApi('dev.wsgi', this.devApi.url, {
        // With its own namespace, it spends no time on the production API's events.
        REDIS_NAMESPACE: `${this.name}:development`,
        WEB_CONCURRENCY: '1',
      }),
    ]);
  }
}
