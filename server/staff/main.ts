import type { Pool } from 'pg';
import { createContext } from '../createContext';
import { createDatabase } from '../db/database';
import { createPool } from '../db/pool';
import { createLogger } from '../logger';
import {
  createProductionDependencies,
  type ProductionDependencies,
} from '../production/dependencies';
import { readDatabaseUrl, readSettings } from '../production/settings';
import { runStaffProgram } from './program';

const POOL_SIZE = 2;

async function runCommandLine(): Promise<void> {
  const logger = createLogger('warn', process.stderr);
  // Both are created on first use, so each command requires only the settings that it needs.
  let pool: Pool | undefined;
  let production: ProductionDependencies | undefined;

  process.exitCode = await runStaffProgram(
    {
      get db() {
        pool ??= createPool(readDatabaseUrl(process.env), POOL_SIZE, logger);
        return createDatabase(pool);
      },
      clock: { now: () => new Date() },
      getContext() {
        production ??= createProductionDependencies(readSettings(process.env), logger);
        return createContext(production.dependencies);
      },
      printOutput: console.log,
      printError: console.error,
    },
    process.argv.slice(2),
  );
  await Promise.all([pool?.end(), production?.close()]);
}

void runCommandLine();
