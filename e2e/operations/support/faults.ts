import { setTimeout as sleep } from 'node:timers/promises';

import { stopProcess } from '../../support/stack';
import { listChildProcessIds } from './faultStack';
import type { FaultStack } from './faultStack';

/** Longer than the delivery limit, so that only polling can meet it. */
const REDIS_OUTAGE_MS = 15_000;
const OUTAGE_MS = 5000;

export interface Fault {
  name: string;
  /** Resolves when the fault has ended. */
  inject(stack: FaultStack): Promise<void>;
  /** Whether the API cannot serve orders until then. */
  isApiUnreachable?: boolean;
}

export const FAULTS: Fault[] = [
  { name: 'None', inject: async () => {} },
  {
    name: 'Kill an API worker',
    async inject(stack) {
      const [workerId] = await listChildProcessIds(stack.apiProcess);
      process.kill(workerId, 'SIGKILL');
    },
  },
  {
    name: 'Kill the Celery workers',
    async inject(stack) {
      await stack.killWorkers();
      await sleep(OUTAGE_MS);
      stack.startWorker();
    },
  },
  {
    name: 'Stop Redis',
    async inject({ dataServers }) {
      await stopProcess(dataServers.redisProcess, 'SIGKILL');
      await sleep(REDIS_OUTAGE_MS);
      await dataServers.startRedis();
    },
  },
  {
    name: 'Freeze Redis',
    async inject({ dataServers }) {
      dataServers.redisProcess.kill('SIGSTOP');
      await sleep(REDIS_OUTAGE_MS);
      dataServers.redisProcess.kill('SIGCONT');
    },
  },
  {
    name: 'Crash PostgreSQL',
    isApiUnreachable: true,
    async inject({ dataServers }) {
      await stopProcess(dataServers.postgresProcess, 'SIGQUIT');
      await sleep(OUTAGE_MS);
      await dataServers.startPostgres();
    },
  },
  {
    name: 'Drop connections and responses',
    isApiUnreachable: true,
    async inject({ apiProxy }) {
      apiProxy.mode = 'dropResponses';
      apiProxy.dropConnections();
      await sleep(OUTAGE_MS);
      apiProxy.mode = 'forward';
    },
  },
  {
    name: 'Restart the API',
    isApiUnreachable: true,
    async inject(stack) {
      await stopProcess(stack.apiProcess, 'SIGTERM');
      await stack.startProductionApi();
    },
  },
];
