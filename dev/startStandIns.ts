import type { Logger } from 'pino';
import { createPool } from '../server/db/pool';
import type { GatewaySettings } from '../server/gateways/createGateways';
import { SECOND_MS } from '../server/time';
import {
  startCardSystemStandIn,
  type CardSystemStandIn,
} from './card-system/startCardSystemStandIn';
import { createDevClock, type DevClock } from './clock';
import { startMailInbox, type MailInbox } from './mail/startMailInbox';
import { startPayments, type PaymentsStandIn } from './payments/startPayments';
import type { DeliverWebhook } from './payments/webhookSender';
import type { FaultSwitch } from './stand-in/faults';

const DEFAULT_TIMEOUT_MS = 3 * SECOND_MS;

export interface StandInOptions {
  databaseUrl: string;
  poolSize: number;
  logger: Logger;
  /** The interface of the checkout pages. The other stand-ins stay on loopback. */
  host?: string;
  clock?: DevClock;
  deliverWebhook?: DeliverWebhook;
}

export interface StandIns {
  clock: DevClock;
  faults: Record<'cardSystem' | 'payments' | 'mail', FaultSwitch>;
  cardSystem: CardSystemStandIn;
  payments: PaymentsStandIn;
  mail: MailInbox;
  close(): Promise<void>;
}

export async function startStandIns(options: StandInOptions): Promise<StandIns> {
  const { host, deliverWebhook } = options;
  // A pool of their own, as separate services have. Their commits need not wait for the disk.
  const databaseUrl = new URL(options.databaseUrl);
  databaseUrl.searchParams.set('options', '-c synchronous_commit=off');
  const pool = createPool(databaseUrl.href, options.poolSize, options.logger);

  const clock = options.clock ?? (await createDevClock(pool));
  const cardSystem = await startCardSystemStandIn({ pool, clock });
  const faults = { cardSystem: cardSystem.faults, payments: { mode: null }, mail: { mode: null } };
  const mail = await startMailInbox({ pool, clock, faults: faults.mail });
  const payments = await startPayments({
    pool,
    clock,
    faults: faults.payments,
    host,
    deliverWebhook,
  });

  return {
    clock,
    faults,
    cardSystem,
    payments,
    mail,
    async close() {
      await Promise.all([cardSystem.close(), payments.close(), mail.close()]);
      await pool.end();
    },
  };
}

/** Returns the settings that point the production clients at `standIns`. */
export function getGatewaySettings(
  standIns: StandIns,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): GatewaySettings {
  const { cardSystem, payments, mail } = standIns;
  const { apiKey, webhookSecret } = payments;
  return {
    cardSystem: { baseUrl: cardSystem.url, apiKey: cardSystem.apiKey, timeoutMs },
    hyperswitch: { baseUrl: payments.url, apiKey, webhookSecret, timeoutMs },
    smtp: { url: mail.url, from: 'Saldika <no-reply@example.com>', timeoutMs },
  };
}
