import type { Logger } from 'pino';
import type { ServerDependencies } from '../context';
import { createPool } from '../db/pool';
import { createGateways } from '../gateways/createGateways';
import type { ProductionSettings } from './settings';

export interface ProductionDependencies {
  dependencies: ServerDependencies;
  close(): Promise<void>;
}

/** Hands in no push sender, so notices travel by inbox and e-mail. */
export function createProductionDependencies(
  settings: ProductionSettings,
  logger: Logger,
): ProductionDependencies {
  const pool = createPool(settings.databaseUrl, settings.databasePoolSize, logger);
  const gateways = createGateways(settings.gateways);
  const clock = { now: () => new Date() };
  return {
    dependencies: { pool, clock, logger, settings: settings.server, ...gateways.clients },
    async close() {
      await Promise.all([gateways.close(), pool.end()]);
    },
  };
}
