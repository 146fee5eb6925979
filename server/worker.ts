import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { ServerContext, WorkerTask } from './context';
import { GatewayError } from './gateways/gatewayError';

export interface Worker {
  /** Polls each task in its own loop, so that a slow task delays no other. */
  start(): void;
  /** Runs all tasks until none has work that is due. */
  runDueWork(): Promise<void>;
  /** Resolves when the batches in progress have finished. */
  stop(): Promise<void>;
}

export function createWorker(context: ServerContext, tasks: WorkerTask[]): Worker {
  const abortController = new AbortController();
  const { signal } = abortController;
  setMaxListeners(tasks.length, signal);
  const lastBatchByTask = new Map<WorkerTask, Promise<boolean>>();

  async function runBatch(task: WorkerTask): Promise<boolean> {
    try {
      return !signal.aborted && (await task.run(context));
    } catch (error) {
      const level = error instanceof GatewayError ? 'warn' : 'error';
      context.logger[level]({ err: error, task: task.name }, 'worker task failed');
      return false;
    }
  }

  /** Batches of one task run in series, so `runDueWork` also waits for rows already claimed. */
  function enqueueBatch(task: WorkerTask): Promise<boolean> {
    const previousBatch = lastBatchByTask.get(task) ?? Promise.resolve();
    const batch = previousBatch.then(() => runBatch(task));
    lastBatchByTask.set(task, batch);
    return batch;
  }

  async function pollTask(task: WorkerTask): Promise<void> {
    while (!signal.aborted) {
      const hasFoundWork = await enqueueBatch(task);
      // `sleep` rejects only when the signal aborts, which also ends the loop.
      if (!hasFoundWork) await sleep(task.intervalMs, undefined, { signal }).catch(() => {});
    }
  }

  return {
    start() {
      for (const task of tasks) void pollTask(task);
    },
    async runDueWork() {
      let hasFoundWork = true;
      while (hasFoundWork) {
        hasFoundWork = false;
        for (const task of tasks) {
          if (await enqueueBatch(task)) hasFoundWork = true;
        }
      }
    },
    async stop() {
      abortController.abort();
      await Promise.all(lastBatchByTask.values());
    },
  };
}
