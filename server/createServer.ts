import type { ServerContext, ServerDependencies } from './context';
import { createContext } from './createContext';
import { migrateDatabase } from './db/migrate';
import { ROUTE_GROUPS, WORKER_TASKS } from './features';
import type { Api } from './http/api';
import { createApi } from './http/createApi';
import { createWorker, type Worker } from './worker';

export interface Server {
  context: ServerContext;
  /** The entry point calls `api.listen` and `worker.start`. */
  api: Api;
  worker: Worker;
  /** Drains requests and background work. The entry point closes what it handed in. */
  close(): Promise<void>;
}

/** Migrates the database and builds the server from `dependencies`. */
export async function createServer(dependencies: ServerDependencies): Promise<Server> {
  const context = createContext(dependencies);
  await migrateDatabase(context.db);
  const api = await createApi(context);
  for (const registerRoutes of ROUTE_GROUPS) {
    // Each group is its own plugin scope, so its body parsers and hooks affect no other.
    await api.register(async (scope) => registerRoutes(scope, context));
  }
  const worker = createWorker(context, WORKER_TASKS);

  return {
    context,
    api,
    worker,
    async close() {
      await Promise.all([api.close(), worker.stop()]);
      await Promise.allSettled(context.runningAdvances.values());
    },
  };
}
