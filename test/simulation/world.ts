import { pino } from 'pino';
import { createTemporaryDatabase } from '../../dev/database';
import { createDevSettings } from '../../dev/startBackend';
import { getGatewaySettings, startStandIns } from '../../dev/startStandIns';
import { createDatabase } from '../../server/db/database';
import { migrateDatabase } from '../../server/db/migrate';
import { createPool } from '../../server/db/pool';
import { createGateways } from '../../server/gateways/createGateways';
import { MINUTE_MS } from '../../server/time';
import { createManualClock } from '../support/manualClock';
import { createAdmissionAudit } from './admissionAudit';
import { createCluster } from './cluster';
import { createNetwork } from './network';
import { createRandom } from './random';
import type { Rider } from './rider';
import { createScheduler } from './scheduler';
import { createTrace } from './trace';

/** Long enough that a busy machine causes no timeout that the seed did not choose. */
const REAL_TIMEOUT_MS = MINUTE_MS;

export interface IssuedCard {
  number: string;
  /** The initial balance, plus kiosk loads, minus fares. */
  externalCents: number;
}

/** The stand-ins, the server cluster and the riders of one run, on a database of its own. */
export async function createWorld(seed: number, printLine?: (line: string) => void) {
  const random = createRandom(seed);
  const clock = createManualClock('2030-01-07T08:00:00Z');
  const scheduler = createScheduler();
  const trace = createTrace(clock, printLine);
  const network = createNetwork(random, scheduler, trace);

  const database = await createTemporaryDatabase();
  const databaseUrl = new URL(database.url);
  databaseUrl.searchParams.set('options', '-c synchronous_commit=off');
  const logger = pino({ enabled: false });
  const pool = createPool(databaseUrl.href, 2, logger);
  const db = createDatabase(pool);
  await migrateDatabase(db);

  const standIns = await startStandIns({
    databaseUrl: database.url,
    poolSize: 1,
    logger,
    clock,
    deliverWebhook: ({ body, headers }) =>
      network.sendWebhook(() =>
        cluster.sendRequest({ method: 'POST', url: '/payments/webhook', body, headers }),
      ),
  });
  const gateways = createGateways(getGatewaySettings(standIns, REAL_TIMEOUT_MS));
  const cardControls = standIns.cardSystem.controls;
  const paymentControls = standIns.payments.controls;
  const audit = createAdmissionAudit(db, cardControls.getConfig(), paymentControls);
  const dependencies = {
    ...gateways.clients,
    pool,
    clock,
    settings: { ...createDevSettings('http://localhost'), workerConcurrency: 1 },
    messageSender: { sendMessage: async () => 'sent' as const },
  };
  const cluster = createCluster(dependencies, network, audit);

  return {
    random,
    clock,
    scheduler,
    trace,
    network,
    cluster,
    db,
    audit,
    cardControls,
    paymentControls,
    riders: [] as Rider[],
    issuedCards: [] as IssuedCard[],
    /** The cards that riders still link and ride with. */
    cardsInUse: [] as IssuedCard[],
    /** The top-up that the server acknowledged for each idempotency key. */
    topUpIdsByKey: new Map<string, string>(),
    async close() {
      await cluster.close();
      await Promise.all([gateways.close(), standIns.close(), pool.end()]);
      await database.drop();
    },
  };
}

export type World = Awaited<ReturnType<typeof createWorld>>;
