import { settleAndAudit } from './audit';
import { startCluster, type Cluster } from './cluster';
import { createFaultInjector } from './faults';
import { runUnderLoad } from './load';

interface ChaosOptions {
  riderCount: number;
  roundCount: number;
  killsPerRound: number;
  outageMs: number;
}

async function runRounds(cluster: Cluster, options: ChaosOptions) {
  const injector = await createFaultInjector(cluster, options.outageMs);
  const crashLogs: string[] = [];
  const load = await runUnderLoad(cluster, options.riderCount, async () => {
    for (let round = 0; round < options.roundCount; round++) {
      for (let kill = 0; kill < options.killsPerRound; kill++) {
        await injector.dropConnections();
        await injector.killAndRestartServer();
      }
      await injector.breakEachService();
      const deadServers = cluster.servers.filter((server) => !server.isRunning());
      crashLogs.push(...deadServers.map((server) => server.getOutput().slice(-2000)));
    }
  });

  const { totals, violations } = await settleAndAudit(cluster, load.acknowledgedIds);
  const { balanceReads, resumeDurationsMs, ...faultCounts } = injector.record;
  const failedReadCount = balanceReads.filter((read) => read.status !== 200).length;
  if (failedReadCount > 0) violations.push(`${failedReadCount} balance reads failed in an outage`);
  if (load.replyCounts[500]) violations.push(`${load.replyCounts[500]} replies had status 500`);
  violations.push(...crashLogs.map((log) => `a process exited by itself:\n${log}`));

  return {
    topUpCount: load.acknowledgedIds.length,
    replyCounts: load.replyCounts,
    ...faultCounts,
    ...totals,
    balanceReadCount: balanceReads.length,
    slowestBalanceReadMs: Math.max(...balanceReads.map((read) => read.durationMs)),
    slowestResumeMs: Math.max(0, ...(await Promise.all(resumeDurationsMs))),
    violations,
  };
}

/** Puts two production processes under load and real faults, then audits the money. */
export async function runChaos(options: ChaosOptions) {
  const cluster = await startCluster();
  return runRounds(cluster, options).finally(() => cluster.close());
}
