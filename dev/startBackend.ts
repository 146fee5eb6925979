import type { ServerDependencies } from '../server/context';
import { createServer, type Server } from '../server/createServer';
import { createPool } from '../server/db/pool';
import { createGateways } from '../server/gateways/createGateways';
import { createLogger } from '../server/logger';
import type { ServerSettings } from '../server/serverSettings';
import { createConsole } from './console/createConsole';
import { createPhones } from './console/phones';
import { findFreePort } from './freePort';
import { getPublicHostname, LOOPBACK_HOST, startListening } from './stand-in/httpServer';
import {
  getGatewaySettings,
  startStandIns,
  type StandInOptions,
  type StandIns,
} from './startStandIns';

const DEFAULT_POOL_SIZE = 8;

export interface BackendOptions extends Partial<StandInOptions> {
  databaseUrl: string;
  /** A free port if omitted. */
  port?: number;
  /** A free port if omitted. */
  consolePort?: number;
  /** Allowed beside `saldika://`. Each ends in a slash. */
  appUrls?: string[];
  gatewayTimeoutMs?: number;
  /** If false, background work runs only in `runDueWork`. */
  isWorkerPolling?: boolean;
  /** Returns what is handed to `createServer`, to wrap a gateway or change a setting. */
  mapDependencies?(dependencies: ServerDependencies): ServerDependencies;
  /** Runs before the API listens, so that no client sees half of the data. */
  seedData?(standIns: StandIns, server: Server): Promise<void>;
}

export interface Backend extends StandIns {
  apiUrl: string;
  consoleUrl: string;
  server: Server;
  /** Waits for webhooks in transit, and runs all background work that is due. */
  runDueWork(): Promise<void>;
}

export function createDevSettings(publicUrl: string, appUrls: string[] = []): ServerSettings {
  return {
    publicUrl,
    appUrls: ['saldika://', ...appUrls],
    secretKey: 'the-secret-key-of-the-development-server',
    trustedProxies: [],
    receiptIssuer: {
      name: 'Regional Transit',
      taxId: 'Q0000000J',
      address: 'Plaza de la Estación 1, 28000 Madrid',
      taxRateBasisPoints: 1000,
    },
    workerConcurrency: 8,
    maxEventLoopDelayMs: 0,
  };
}

/** Starts the stand-ins, the server with its real clients pointed at them, and the dev console. */
export async function startBackend(options: BackendOptions): Promise<Backend> {
  const {
    host = LOOPBACK_HOST,
    poolSize = DEFAULT_POOL_SIZE,
    logger = createLogger('error'),
    isWorkerPolling = true,
    mapDependencies = (dependencies) => dependencies,
  } = options;
  const standIns = await startStandIns({ ...options, poolSize, logger });
  const gateways = createGateways(getGatewaySettings(standIns, options.gatewayTimeoutMs));
  const phones = createPhones(standIns.cardSystem.controls);
  const pool = createPool(options.databaseUrl, poolSize, logger);
  const port = options.port || (await findFreePort(host));
  const settings = createDevSettings(`http://${getPublicHostname(host)}:${port}`, options.appUrls);
  const { clock, payments } = standIns;

  const server = await createServer(
    mapDependencies({ pool, clock, logger, settings, ...gateways.clients, pushSender: phones }),
  );
  await options.seedData?.(standIns, server);
  const apiUrl = await startListening(server.api, host, port);
  payments.webhooks.setTargetUrl(`${apiUrl}/payments/webhook`);
  if (isWorkerPolling) server.worker.start();

  async function runDueWork(): Promise<void> {
    await payments.webhooks.waitForDeliveries();
    await server.worker.runDueWork();
    await payments.webhooks.waitForDeliveries();
  }

  const devConsole = await createConsole({ ...standIns, server, phones, runDueWork });
  return {
    ...standIns,
    apiUrl,
    consoleUrl: await startListening(devConsole, host, options.consolePort),
    server,
    runDueWork,
    async close() {
      await devConsole.close();
      await server.close();
      await Promise.all([standIns.close(), gateways.close(), pool.end()]);
    },
  };
}
