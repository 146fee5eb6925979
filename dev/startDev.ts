import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import getPort from 'get-port';
import createPrettyStream from 'pino-pretty';
import { groupCardDigits } from '../domain/cardNumber';
import { createLogger } from '../server/logger';
import { createDatabaseIfMissing, getDevDatabaseUrl } from './database';
import { loadEnvFile } from './envFile';
import { getProductionEnv } from './productionEnv';
import { TEST_LOGINS, UNLINKED_CARD } from './samples/sampleData';
import { seedSampleData } from './samples/seedSampleData';
import { exitWithError, SetupError } from './setupError';
import { getPublicHostname, LOOPBACK_HOST } from './stand-in/httpServer';
import { startBackend, type Backend } from './startBackend';
import { startExpo } from './startExpo';

function readPort(name: string, defaultPort: number): number {
  const port = Number(process.env[name] || defaultPort);
  if (Number.isInteger(port) && port >= 0 && port <= 65_535) return port;
  throw new SetupError(`${name} must be a port number, not "${process.env[name]}".`);
}

function explainListenError(error: NodeJS.ErrnoException): never {
  if (error.syscall !== 'listen' && error.syscall !== 'getaddrinfo') throw error;
  throw new SetupError(
    `The dev server cannot start: ${error.message}.\n` +
      'Set PORT (the API), DEV_PORT (the dev console) or HOST in the environment or in .env.',
  );
}

/** `npm run staff:dev` reads this file, as the stand-ins get new ports and keys on each start. */
async function writeStaffEnvFile(backend: Backend, databaseUrl: string): Promise<void> {
  const entries = Object.entries(getProductionEnv(backend, databaseUrl));
  const content = entries.map(([name, value]) => `${name}="${value}"\n`).join('');
  await mkdir('.cache', { recursive: true });
  await writeFile('.cache/staff.env', content, { mode: 0o600 });
}

function printSummary(backend: Backend, appUrl: string | null): void {
  const logins = TEST_LOGINS.map(({ email, summary }) => `  ${email.padEnd(21)}${summary}`);
  console.log(`
Saldika is running. Press Ctrl+C to stop it.
  App                  ${appUrl ?? 'not started'}
  Dev console          ${backend.consoleUrl}
  API                  ${backend.apiUrl}

Test logins. Sign-in codes arrive in the inbox of the dev console.
${logins.join('\n')}

A card to link: ${groupCardDigits(UNLINKED_CARD.number)}. The dev console has more.
`);
}

async function runDevEnvironment(): Promise<void> {
  const { values } = parseArgs({ options: { 'server-only': { type: 'boolean' } } });
  const hasApp = !values['server-only'];
  loadEnvFile();
  const host = process.env.HOST || LOOPBACK_HOST;
  const preferredAppPort = readPort('APP_PORT', 8081);
  const appPort = hasApp ? await getPort({ port: preferredAppPort }) : preferredAppPort;
  const appAuthority = `${getPublicHostname(host)}:${appPort}`;
  const databaseUrl = getDevDatabaseUrl();

  await createDatabaseIfMissing(databaseUrl);
  const backend = await startBackend({
    databaseUrl,
    host,
    port: readPort('PORT', 3000),
    consolePort: readPort('DEV_PORT', 3001),
    appUrls: [`http://localhost:${appPort}/`, `http://${appAuthority}/`, `exp://${appAuthority}/`],
    logger: createLogger('warn', createPrettyStream({ ignore: 'pid,hostname' })),
    seedData: seedSampleData,
  }).catch(explainListenError);
  await writeStaffEnvFile(backend, databaseUrl);
  printSummary(backend, hasApp ? `http://${appAuthority}` : null);

  const stopSignal = new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve).on('SIGHUP', resolve);
  });
  if (hasApp) {
    const expo = startExpo(backend, host, appPort);
    process.on('exit', () => expo.kill());
    await Promise.race([stopSignal, once(expo, 'exit')]);
    process.exitCode = expo.exitCode ?? 0;
  } else {
    await stopSignal;
  }
  await backend.close();
}

runDevEnvironment().then(() => process.exit(), exitWithError);
