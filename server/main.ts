import { destination } from 'pino';
import { createServer } from './createServer';
import { createLogger } from './logger';
import { createProductionDependencies } from './production/dependencies';
import { createMetricsServer } from './production/metrics';
import { readSettings, SettingsError } from './production/settings';
import { drainOnSignal } from './production/shutdown';

/** One write for about 20 request lines. pino flushes the rest when the process exits. */
const LOG_BUFFERING = { sync: false, minLength: 4096, periodicFlush: 200 };

async function startServer(): Promise<void> {
  const settings = readSettings(process.env);
  const logger = createLogger(settings.logLevel, destination(LOG_BUFFERING));
  // Node's own handler would print every property of the error, row values included.
  process.on('uncaughtException', (error) => {
    logger.fatal({ err: error }, 'server failed');
    process.exit(1);
  });

  const production = createProductionDependencies(settings, logger);
  const server = await createServer(production.dependencies);
  const metricsServer = createMetricsServer(server.context, server.api.server);
  drainOnSignal(logger, server.api.server, async () => {
    await Promise.all([server.close(), metricsServer.close()]);
    await production.close();
  });
  await metricsServer.listen(settings.metricsAddress);
  await server.api.listen(settings.apiAddress);
  server.worker.start();
}

startServer().catch((error: unknown) => {
  if (!(error instanceof SettingsError)) throw error;
  console.error(`The server cannot start. See docs/deployment.md.\n${error.message}`);
  process.exitCode = 1;
});
