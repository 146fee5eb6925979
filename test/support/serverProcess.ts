import { findFreePort } from '../../dev/freePort';
import { getProductionEnv } from '../../dev/productionEnv';
import { spawnProcess } from './childProcess';
import type { TestBackend } from './testBackend';

/** What `npm run server` runs. Without npm in between, SIGKILL reaches the server itself. */
const SERVER_COMMAND = [process.execPath, '--import', 'tsx', 'server/main.ts'];

/** Starts the production server on the database and the stand-ins of `harness`. */
export async function startServerProcess(
  harness: TestBackend,
  env: Record<string, string> = {},
  command = SERVER_COMMAND,
) {
  const port = await findFreePort();
  const metricsPort = await findFreePort();
  const apiUrl = `http://127.0.0.1:${port}`;
  const child = spawnProcess(command, {
    ...getProductionEnv(harness.backend, harness.databaseUrl),
    PUBLIC_URL: apiUrl,
    PORT: String(port),
    METRICS_PORT: String(metricsPort),
    DATABASE_POOL_SIZE: '5',
    // A busy test machine must not count as overload.
    MAX_EVENT_LOOP_DELAY_MS: '0',
    ...env,
  });
  await child.waitForOutput(`listening at ${apiUrl}`);
  return { ...child, apiUrl, metricsUrl: `http://127.0.0.1:${metricsPort}/metrics` };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
