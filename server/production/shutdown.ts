import type { Server as HttpServer } from 'node:http';
import type { Logger } from 'pino';
import { SECOND_MS } from '../time';

/** Below the 30 seconds after which Kubernetes sends SIGKILL. */
const DRAIN_TIMEOUT_MS = 25 * SECOND_MS;
const IDLE_SWEEP_INTERVAL_MS = 100;

/** On SIGTERM or SIGINT, awaits `drain` and exits. A repeated signal does not interrupt it. */
export function drainOnSignal(
  logger: Logger,
  httpServer: HttpServer,
  drain: () => Promise<void>,
): void {
  let isDraining = false;

  async function shutDown(signal: NodeJS.Signals): Promise<void> {
    if (isDraining) return;
    isDraining = true;
    logger.info({ signal }, 'draining');
    setTimeout(() => {
      logger.error({ timeoutMs: DRAIN_TIMEOUT_MS }, 'drain timed out');
      process.exit(1);
    }, DRAIN_TIMEOUT_MS);
    // Node closes only the connections that are idle when `close` is called. One that finishes its
    // request later would hold the process for the whole keep-alive time-out.
    setInterval(() => httpServer.closeIdleConnections(), IDLE_SWEEP_INTERVAL_MS);
    await drain();
    logger.info('stopped');
    process.exit(0);
  }

  process.on('SIGTERM', shutDown).on('SIGINT', shutDown);
}
