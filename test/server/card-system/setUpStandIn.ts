import { pino } from 'pino';
import { afterAll, beforeAll } from 'vitest';
import { startCardSystemStandIn } from '../../../dev/card-system/startCardSystemStandIn';
import { createTemporaryDatabase } from '../../../dev/database';
import { createPool } from '../../../server/db/pool';
import { createCardSystemClient } from '../../../server/gateways/cardSystemClient';
import { createManualClock } from '../../support/manualClock';

async function startStandIn() {
  const database = await createTemporaryDatabase();
  const pool = createPool(database.url, 4, pino({ enabled: false }));
  const clock = createManualClock('2030-03-01T09:00:00Z');
  const standIn = await startCardSystemStandIn({ pool, clock });
  const cardSystem = createCardSystemClient({ baseUrl: standIn.url, apiKey: standIn.apiKey });
  return {
    ...standIn,
    baseUrl: standIn.url,
    pool,
    clock,
    cardSystem,
    async close() {
      await cardSystem.close();
      await standIn.close();
      await pool.end();
      await database.drop();
    },
  };
}

/** The stand-in and the real client, without the server. The fields are set in `beforeAll`. */
export function setUpStandIn() {
  const standIn = {} as Awaited<ReturnType<typeof startStandIn>>;
  beforeAll(async () => {
    Object.assign(standIn, await startStandIn());
  });
  afterAll(() => standIn.close());
  return standIn;
}
