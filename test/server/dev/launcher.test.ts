import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { findFreePort } from '../../../dev/freePort';
import { createDatabaseIfMissing, createTemporaryDatabase } from '../../../dev/database';
import { cardFactsSchema } from '../../../domain/schemas/cards';
import { createApiClient, getSuccessBody } from '../../support/apiClient';
import { spawnProcess } from '../../support/childProcess';
import { signInRider } from '../../support/rider';

const DEV_SERVER_COMMAND = [
  process.execPath,
  '--import',
  'tsx',
  'dev/startDev.ts',
  '--server-only',
];
/** The first replies of a stock PostgreSQL: AuthenticationSASL and AuthenticationSASLContinue. */
const SASL_REPLIES = ['R\0\0\0\x17\0\0\0\x0aSCRAM-SHA-256\0\0', 'R\0\0\0\x08\0\0\0\x0b'];

test('the dev server starts with sample cards and a test login, and stops on Ctrl+C', async () => {
  const database = await createTemporaryDatabase();
  const [port, consolePort] = [await findFreePort(), await findFreePort()];
  const urls = {
    apiUrl: `http://localhost:${port}`,
    consoleUrl: `http://localhost:${consolePort}`,
  };
  const env = {
    DATABASE_URL: database.url,
    HOST: '127.0.0.1',
    PORT: `${port}`,
    DEV_PORT: `${consolePort}`,
  };
  const child = spawnProcess(DEV_SERVER_COMMAND, env);
  onTestFinished(() => child.stop().then(database.drop));
  await child.waitForOutput('ana@example.com');

  const cards: any[] = await getSuccessBody(createApiClient(urls.consoleUrl).get('/cards'));
  const rider = await signInRider(urls, 'ana@example.com');

  for (const field of ['model', 'profileCode', 'status'] as const) {
    const values = new Set(cards.map((card) => card[field]));
    expect(values).toEqual(new Set(cardFactsSchema.shape[field].options));
  }
  expect((await rider.get('/cards')).body).toHaveLength(3);
  expect(await child.stop('SIGINT')).toBe(0);
}, 120_000);

test('npm test names the address at which PostgreSQL does not answer', async () => {
  const address = `localhost:${await findFreePort()}/saldika_dev`;
  const child = spawnProcess(['npm', 'run', '--silent', 'pretest'], {
    DATABASE_URL: `postgres://ana:hunter2@${address}`,
  });

  expect(await child.exitCode).toBe(1);
  expect(child.getOutput()).toContain(`postgres://ana:***@${address} does not answer`);
  expect(child.getOutput()).toContain('set DATABASE_URL in the environment or in .env');
  expect(child.getOutput()).not.toMatch(/hunter2| {4}at /);
});

test('a PostgreSQL that wants a password is reported as such', async () => {
  const server = createServer((socket) => {
    const replies = [...SASL_REPLIES];
    socket.on('data', () => (replies.length > 0 ? socket.write(replies.shift()!) : socket.end()));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  const databaseUrl = `postgres://ana@127.0.0.1:${(server.address() as AddressInfo).port}/saldika_dev`;

  await expect(createDatabaseIfMissing(databaseUrl)).rejects.toThrow(
    `${databaseUrl} wants a password`,
  );
});
