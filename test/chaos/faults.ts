import { setTimeout as sleep } from 'node:timers/promises';
import { createApiClient } from '../support/apiClient';
import { waitUntil } from '../support/waitUntil';
import type { Cluster } from './cluster';

const SERVICES = ['mail', 'payments', 'cardSystem'] as const;
const OUTAGE_MODES = ['down', 'drop_replies'] as const;
const PROBE_INTERVAL_MS = 100;
const RESUME_TIMEOUT_MS = 120_000;

/** Injects the faults, and records what each did. */
export async function createFaultInjector(cluster: Cluster, outageMs: number) {
  const { harness } = cluster;
  const record = {
    killCount: 0,
    droppedConnectionCount: 0,
    outageCount: 0,
    /** For each top-up that a process was advancing at a kill or a connection loss. */
    resumeDurationsMs: [] as Promise<number>[],
    balanceReads: [] as { status: number; durationMs: number }[],
  };
  const observer = await harness.signIn();
  await observer.linkNewCard();
  const observerClient = createApiClient(cluster.stableServer.apiUrl, observer);

  const selectLeases = () =>
    harness.db
      .selectFrom('topUps')
      .select(['id', 'leaseNumber'])
      .where('leaseExpiresAt', 'is not', null);

  async function measureResumeMs(lease: { id: string; leaseNumber: number }) {
    const startMs = Date.now();
    const query = selectLeases().where((expression) => expression.and(lease));
    while (Date.now() - startMs < RESUME_TIMEOUT_MS && (await query.executeTakeFirst())) {
      await sleep(5 * PROBE_INTERVAL_MS);
    }
    return Date.now() - startMs;
  }

  /** Waits until a top-up is in the middle of a step, so that the fault has one to interrupt. */
  async function interruptTopUps(injectFault: () => Promise<void>) {
    await waitUntil(() => selectLeases().executeTakeFirst());
    await injectFault();
    record.resumeDurationsMs.push(...(await selectLeases().execute()).map(measureResumeMs));
  }

  async function readBalancesDuringOutage() {
    const endMs = Date.now() + outageMs;
    while (Date.now() < endMs) {
      const startMs = Date.now();
      const { status } = await observerClient.get('/cards');
      record.balanceReads.push({ status, durationMs: Date.now() - startMs });
      await sleep(PROBE_INTERVAL_MS);
    }
  }

  return {
    record,
    async killAndRestartServer() {
      await interruptTopUps(async () => {
        await cluster.killServer();
        record.killCount += 1;
      });
      await cluster.restartServer();
      await sleep(outageMs);
    },
    async dropConnections() {
      await interruptTopUps(async () => {
        record.droppedConnectionCount += await cluster.dropConnections();
      });
    },
    async breakEachService() {
      for (const service of SERVICES) {
        for (const mode of OUTAGE_MODES) {
          await harness.devConsole.setFaults({ [service]: mode });
          await readBalancesDuringOutage();
          record.outageCount += 1;
          await harness.devConsole.setFaults({});
          await sleep(outageMs / 2);
        }
      }
    },
  };
}
