import { randomInt } from 'node:crypto';
import { sql } from 'kysely';
import { startServerProcess, type ServerProcess } from '../support/serverProcess';
import { startTestBackend } from '../support/testBackend';

const APPLICATION_NAME = 'saldika-chaos';

/**
 * Starts two production processes on one new database. The server inside the harness only creates
 * the riders: its worker is off, and it receives no load and no webhook.
 */
export async function startCluster() {
  const servers: ServerProcess[] = [];
  const pickApiUrl = () => servers[randomInt(servers.length)]!.apiUrl;
  const harness = await startTestBackend({
    deliverWebhook: (_webhook, send) => void send(`${pickApiUrl()}/payments/webhook`),
  });
  const startServer = () => startServerProcess(harness, { PGAPPNAME: APPLICATION_NAME });
  servers.push(...(await Promise.all([startServer(), startServer()])));

  return {
    harness,
    servers,
    /** Like a load balancer with no health check, it may pick a process that is dead. */
    pickApiUrl,
    /** The process that is never killed. */
    stableServer: servers[0]!,
    killServer: () => servers[1]!.stop('SIGKILL'),
    async restartServer() {
      servers[1] = await startServer();
    },
    /** Terminates the connections of the two processes, and returns their count. */
    async dropConnections() {
      const { rows } = await sql`
        SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND application_name = ${APPLICATION_NAME}
      `.execute(harness.db);
      return rows.length;
    },
    async close() {
      await Promise.all(servers.map((server) => server.stop()));
      await harness.close();
    },
  };
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>;
