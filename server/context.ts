import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Database } from './db/database';
import type { CardSystem } from './gateways/cardSystem';
import type { PaymentGateway } from './gateways/paymentGateway';
import type { MessageSender, PushSender } from './gateways/senders';
import type { OperatorCatalog } from './operator/catalog';
import type { ServerSettings } from './serverSettings';
import type { Clock } from './time';

/** What an entry point hands to `createServer`. */
export interface ServerDependencies {
  pool: Pool;
  clock: Clock;
  logger: Logger;
  settings: ServerSettings;
  cardSystem: CardSystem;
  paymentGateway: PaymentGateway;
  messageSender: MessageSender;
  pushSender?: PushSender;
}

/** The first argument of each server function. */
export interface ServerContext extends ServerDependencies {
  db: Database;
  catalog: OperatorCatalog;
  /** Top-ups that this process is advancing, by id. Parallel callers await the same run. */
  runningAdvances: Map<string, Promise<void>>;
}

/** Background work. Each process runs every task, so a task claims its rows before using them. */
export interface WorkerTask {
  name: string;
  intervalMs: number;
  /** Processes one bounded batch of due work, and resolves to whether it found any. */
  run(context: ServerContext): Promise<boolean>;
}
