import type { ServerContext, ServerDependencies } from './context';
import { createDatabase } from './db/database';
import { createOperatorCatalog } from './operator/catalog';

export function createContext(dependencies: ServerDependencies): ServerContext {
  const db = createDatabase(dependencies.pool);
  const catalog = createOperatorCatalog(db, dependencies.cardSystem, dependencies.clock);
  return { ...dependencies, db, catalog, runningAdvances: new Map() };
}
