import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { Client, DatabaseError, escapeIdentifier } from 'pg';
import { loadEnvFile } from './envFile';
import { SetupError } from './setupError';

const MAINTENANCE_DATABASE = 'postgres';
const INVALID_CATALOG_NAME = '3D000';
const INSUFFICIENT_PRIVILEGE = '42501';
const DATABASE_URL_HINT =
  'To use another address, user or password, set DATABASE_URL in the environment or in .env:\n' +
  '  DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/saldika_dev';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

export function getDevDatabaseUrl(): string {
  loadEnvFile();
  const username = encodeURIComponent(userInfo().username);
  const url = process.env.DATABASE_URL || `postgres://${username}@localhost:5432/saldika_dev`;
  if (!/^postgres(ql)?:/.test(url) || !URL.canParse(url)) {
    throw new SetupError(`DATABASE_URL is not a postgres:// URL.\n${DATABASE_URL_HINT}`);
  }
  // pg falls back to $USER, which is empty in many containers.
  const parsedUrl = new URL(url);
  parsedUrl.username ||= process.env.PGUSER ?? username;
  return parsedUrl.href;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

function createConnectionError(databaseUrl: string, error: NodeJS.ErrnoException): SetupError {
  const url = new URL(databaseUrl);
  url.password &&= '***';
  url.search = '';
  let problem = `does not answer (${error.code ?? error.message}). Is it running?`;
  if (error instanceof DatabaseError) problem = `refused the connection: ${error.message}.`;
  if (/password/i.test(error.message)) problem = 'wants a password, or refused the one given.';
  return new SetupError(`PostgreSQL at ${url.href} ${problem}\n${DATABASE_URL_HINT}`);
}

async function openConnection(databaseUrl: string): Promise<Client> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return client;
  } catch (error) {
    await client.end();
    throw error;
  }
}

/** Runs `statement` in the maintenance database of the server that `databaseUrl` points to. */
async function runMaintenanceStatement(databaseUrl: string, statement: string): Promise<void> {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE);
  const client = await openConnection(maintenanceUrl).catch((error: Error) => {
    throw createConnectionError(databaseUrl, error);
  });
  try {
    await client.query(statement);
  } catch (error) {
    if (!(error instanceof DatabaseError) || error.code !== INSUFFICIENT_PRIVILEGE) throw error;
    throw new SetupError(
      `The PostgreSQL role "${client.user}" needs the CREATEDB privilege.\n${DATABASE_URL_HINT}`,
    );
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    const client = await openConnection(databaseUrl);
    await client.end();
  } catch (error) {
    const isMissing = error instanceof DatabaseError && error.code === INVALID_CATALOG_NAME;
    if (!isMissing) throw createConnectionError(databaseUrl, error as Error);
    const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await runMaintenanceStatement(databaseUrl, `CREATE DATABASE ${escapeIdentifier(name)}`);
  }
}

/** Creates an empty database on the server of the dev database. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const serverUrl = getDevDatabaseUrl();
  const name = `saldika_test_${randomBytes(6).toString('hex')}`;
  await runMaintenanceStatement(serverUrl, `CREATE DATABASE ${name}`);
  return {
    url: replaceDatabaseName(serverUrl, name),
    // FORCE fails for an ordinary role while autovacuum is connected, which a plain DROP ends.
    drop: () =>
      runMaintenanceStatement(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`).catch(() =>
        runMaintenanceStatement(serverUrl, `DROP DATABASE ${name}`),
      ),
  };
}
