import { createTemporaryDatabase } from '../../dev/database';
import { startBackend, type BackendOptions } from '../../dev/startBackend';
import { createApiClient, type ClientOptions } from './apiClient';
import { createDevConsoleClient } from './devConsoleClient';
import { signInRider } from './rider';

export type TestBackendOptions = Omit<BackendOptions, 'databaseUrl'>;

/** Starts the backend on a new database, which `close` drops. The worker does not poll. */
export async function startTestBackend(options: TestBackendOptions = {}) {
  const database = await createTemporaryDatabase();
  const backend = await startBackend({
    databaseUrl: database.url,
    poolSize: 4,
    isWorkerPolling: false,
    ...options,
    mapDependencies(dependencies) {
      dependencies.settings.trustedProxies = ['loopback'];
      return options.mapDependencies?.(dependencies) ?? dependencies;
    },
  }).catch(async (error) => {
    await database.drop();
    throw error;
  });
  const { apiUrl, consoleUrl, server } = backend;

  return {
    apiUrl,
    consoleUrl,
    databaseUrl: database.url,
    backend,
    context: server.context,
    db: server.context.db,
    devConsole: createDevConsoleClient(consoleUrl),
    guest: createApiClient(apiUrl),
    createClient: (clientOptions?: ClientOptions) => createApiClient(apiUrl, clientOptions),
    signIn: (email?: string, clientOptions?: ClientOptions) =>
      signInRider(backend, email, clientOptions),
    async close() {
      await backend.close();
      await database.drop();
    },
  };
}

export type TestBackend = Awaited<ReturnType<typeof startTestBackend>>;
