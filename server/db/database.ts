import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import type { Pool } from 'pg';
import type { AccountTables } from './tables/accounts';
import type { CardTables } from './tables/cards';
import type { NoticeTables } from './tables/notices';
import type { TopUpTables } from './tables/topUps';

export type Tables = AccountTables & CardTables & TopUpTables & NoticeTables;

/** The pool, or an open transaction. */
export type Database = Kysely<Tables>;

export function createDatabase(pool: Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
