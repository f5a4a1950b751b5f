import { spawn } from 'node:child_process';
import type { ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import {
  SERVER_DIRECTORY,
  getServerProgramPath,
} from '../../../dev/scripts/environment';
import { waitForUrl } from '../../../dev/scripts/network';
import { HOST, Stack, findFreeUrl, stopProcess } from '../../support/stack';
import type { Environment } from '../../support/stack';
import {
  test as base,
  getPostgresProgramPath,
  runProgram,
} from './dataServers';
import type { DataServers } from './dataServers';

const STARTUP_TIMEOUT_MS = 120_000;

/** The built wheel in a new virtual environment outside the checkout, with production settings. */
export class Installation {
  apiUrl = '';
  directory = '';
  wheelPath = '';
  receivedMail = '';
  settings: Environment = {};
  /** Serves the payout stand-in and SMTP. It shares no database with the installation. */
  private readonly providers: Stack;
  private readonly payoutProviderSecret = randomBytes(32).toString('hex');
  private processes: ChildProcess[] = [];

  constructor(private readonly dataServers: DataServers) {
    this.providers = new Stack(1, {
      ...dataServers.environment,
      PAYOUT_PROVIDER_SECRET: this.payoutProviderSecret,
    });
  }

  async install(): Promise<void> {
    this.directory = await fs.mkdtemp(
      path.join(os.tmpdir(), 'nowtleft-release-'),
    );
    const cwd = this.directory;
    const runPoetry = (...poetryArguments: string[]) =>
      runProgram('poetry', ['-C', SERVER_DIRECTORY, ...poetryArguments]);
    const installPackages = (...pipArguments: string[]) =>
      runProgram(
        'venv/bin/pip',
        ['install', '--quiet', '--no-compile', ...pipArguments],
        { cwd },
      );

    await runPoetry('build', '--format', 'wheel', '--output', cwd);
    this.wheelPath = path.join(cwd, (await fs.readdir(cwd))[0]);
    await runPoetry('export', '--output', path.join(cwd, 'requirements.txt'));
    await runProgram(getServerProgramPath('python'), ['-m', 'venv', 'venv'], {
      cwd,
    });
    await installPackages('--require-hashes', '-r', 'requirements.txt');
    await installPackages('--no-deps', this.wheelPath);
  }

  async configure(): Promise<void> {
    const smtpPort = new URL(await findFreeUrl()).port;
    await this.providers.start();
    this.providers
      .startProcess(
        `python -u -m aiosmtpd --nosetuid --listen ${HOST}:${smtpPort}`,
      )
      .stdout!.on('data', chunk => (this.receivedMail += chunk));
    this.apiUrl = await findFreeUrl();
    this.settings = {
      SECRET_KEY: randomBytes(32).toString('hex'),
      PUBLIC_URL: this.apiUrl,
      CHECKOUT_URL: 'https://customer.nowtleft.example/checkout',
      IOS_STORE_URL: 'https://apps.apple.example/app/nowtleft',
      REDIS_URL: this.dataServers.environment.REDIS_URL,
      MAIL_SENDER: 'Nowtleft <hello@nowtleft.example>',
      SMTP_HOST: HOST,
      SMTP_PORT: smtpPort,
      SMTP_USE_TLS: 'false',
      PAYOUT_PROVIDER_URL: `${this.providers.apiUrl}/dev/payout-provider`,
      PAYOUT_PROVIDER_SECRET: this.payoutProviderSecret,
    };
  }

  /** Creates an empty database and photo directory, and points the settings at them. */
  async useEmptyStorage(name: string): Promise<void> {
    const serverUrl = this.dataServers.environment.DATABASE_URL;
    await runProgram(getPostgresProgramPath('createdb'), [
      '--maintenance-db',
      serverUrl,
      name,
    ]);
    this.settings.DATABASE_URL = this.dataServers.getDatabaseUrl(name);
    this.settings.PHOTO_STORAGE_URL = path.join(
      this.directory,
      `${name}-photos`,
    );
    await fs.mkdir(this.settings.PHOTO_STORAGE_URL);
  }

  /** Runs a shell command that sees the installed programs and no variable but the settings. */
  async run(command: string): Promise<string> {
    const { stdout } = await runProgram(
      'sh',
      ['-ec', command],
      this.processOptions,
    );
    return stdout;
  }

  async start(): Promise<void> {
    this.processes = [
      `gunicorn -c python:nowtleft.gunicorn_config -b ${
        new URL(this.apiUrl).host
      } nowtleft.wsgi:app`,
      'celery --quiet -A nowtleft.worker worker --concurrency 1',
      'celery --quiet -A nowtleft.worker beat',
    ].map(command => {
      const [program, ...programArguments] = command.split(' ');
      return spawn(program, programArguments, {
        ...this.processOptions,
        stdio: 'ignore',
      });
    });
    await waitForUrl(
      `${this.apiUrl}/health`,
      AbortSignal.timeout(STARTUP_TIMEOUT_MS),
    );
  }

  async stop(): Promise<void> {
    await Promise.all(
      this.processes.map(child => stopProcess(child, 'SIGTERM')),
    );
  }

  async remove(): Promise<void> {
    await this.stop();
    await this.providers.stop();
    await fs.rm(this.directory, { recursive: true, force: true });
  }

  private get processOptions() {
    const directories = [
      path.join(this.directory, 'venv/bin'),
      getPostgresProgramPath(''),
      process.env.PATH,
    ];
    return {
      cwd: this.directory,
      env: { ...this.settings, PATH: directories.join(path.delimiter) },
    };
  }
}

export const test = base.extend<{ installation: Installation }>({
  installation: async ({ dataServers }, use) => {
    const installation = new Installation(dataServers);
    try {
      await Promise.all([installation.install(), installation.configure()]);
      await use(installation);
    } finally {
      await installation.remove();
    }
  },
});
