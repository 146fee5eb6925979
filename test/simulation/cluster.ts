import assert from 'node:assert/strict';
import type { InjectOptions } from 'fastify';
import { pino } from 'pino';
import type { ServerDependencies } from '../../server/context';
import type { Server } from '../../server/createServer';
import { WORKER_TASKS } from '../../server/features';
import { createWorker } from '../../server/worker';
import type { AdmissionAudit } from './admissionAudit';
import type { Network } from './network';
import { startServerProcess, type ServerProcess } from './serverProcess';

/** Runs each task until it has no due work, as its own polling loop does in production. */
async function runWorkerTasks({ context }: Server) {
  for (const task of WORKER_TASKS) await createWorker(context, [task]).runDueWork();
}

/** Server processes on one database. Each runs one job at a time, and more start on demand. */
export function createCluster(
  dependencies: Omit<ServerDependencies, 'logger'>,
  network: Network,
  audit: AdmissionAudit,
) {
  const errorLines: string[] = [];
  const logger = pino({ level: 'error' }, { write: (line) => errorLines.push(line) });
  const allProcesses: ServerProcess[] = [];
  const idleProcesses: ServerProcess[] = [];

  async function addProcess() {
    const serverProcess = await startServerProcess({ ...dependencies, logger }, network, audit);
    allProcesses.push(serverProcess);
    return serverProcess;
  }

  async function runJob<Result>(job: (server: Server) => Promise<Result>) {
    const serverProcess = idleProcesses.pop() ?? (await addProcess());
    const result = await serverProcess.runJob(job);
    idleProcesses.push(serverProcess);
    assert(errorLines.length === 0, `the server logged an error: ${errorLines[0]}`);
    return result;
  }

  return {
    /** Resolves to null if the process crashed before it replied. */
    sendRequest: (request: InjectOptions) => runJob((server) => server.api.inject(request)),
    runWorker: () => runJob(runWorkerTasks),
    close: () => Promise.all(allProcesses.map((serverProcess) => serverProcess.close())),
  };
}
