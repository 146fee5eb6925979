import { Kysely, PostgresDialect, sql, type Generated } from 'kysely';
import type { Pool } from 'pg';
import type { CalendarDate } from '../../domain/calendarDate';
import type { OperatorEvent } from '../../server/gateways/cardSystem';
import type { CardRecord, NfcSessionRecord, OrderRecord } from './records';
import type { Catalog } from './sampleCatalog';

interface Tables {
  'card_system.catalog': { id: 1; record: Catalog };
  'card_system.cards': {
    number: string;
    position: Generated<number>;
    /** The snapshot changes by itself once this day has passed. */
    valid_through: CalendarDate | null;
    record: CardRecord;
  };
  'card_system.orders': {
    id: string;
    card_number: string | null;
    loaded_at: string | null;
    record: OrderRecord;
  };
  /** Each load that a chip committed, whether or not the operator has learned of it. */
  'card_system.chip_loads': { card_number: string; reference: string; amount_cents: number };
  'card_system.nfc_sessions': { id: string; record: NfcSessionRecord };
  'card_system.events': { position: number; event: OperatorEvent };
}

/** The pool, or an open transaction. */
export type StandInDatabase = Kysely<Tables>;

const CREATE_SCHEMA = sql`
  CREATE SCHEMA IF NOT EXISTS card_system;
  CREATE TABLE IF NOT EXISTS card_system.catalog (id integer PRIMARY KEY, record json NOT NULL);
  CREATE TABLE IF NOT EXISTS card_system.cards (
    number text PRIMARY KEY,
    position integer GENERATED ALWAYS AS IDENTITY,
    valid_through date,
    record json NOT NULL
  ) WITH (toast_tuple_target = 8160);
  CREATE INDEX IF NOT EXISTS cards_valid_through ON card_system.cards (valid_through);
  CREATE TABLE IF NOT EXISTS card_system.orders (
    id uuid PRIMARY KEY,
    card_number text,
    loaded_at timestamptz,
    record json NOT NULL
  );
  CREATE TABLE IF NOT EXISTS card_system.chip_loads (
    card_number text NOT NULL,
    reference uuid NOT NULL,
    amount_cents integer NOT NULL
  );
  CREATE INDEX IF NOT EXISTS chip_loads_reference ON card_system.chip_loads (reference);
  CREATE TABLE IF NOT EXISTS card_system.nfc_sessions (id uuid PRIMARY KEY, record json NOT NULL);
  CREATE TABLE IF NOT EXISTS card_system.events (position integer PRIMARY KEY, event json NOT NULL);
  CREATE TABLE IF NOT EXISTS card_system.event_counter AS SELECT 0 AS last_position;
`;

export async function openDatabase(pool: Pool): Promise<StandInDatabase> {
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  await CREATE_SCHEMA.execute(db);
  return db;
}
