import { Migrator, type Migration } from 'kysely';
import type { Database } from './database';
import * as accounts from './migrations/0001_accounts';
import * as cards from './migrations/0002_cards';
import * as topUps from './migrations/0003_top_ups';
import * as notices from './migrations/0004_notices';

/** A released migration is never edited: a schema change is a new entry. */
const MIGRATIONS: Record<string, Migration> = {
  '0001_accounts': accounts,
  '0002_cards': cards,
  '0003_top_ups': topUps,
  '0004_notices': notices,
};

/** Safe in parallel processes: the migrator runs in one transaction under an advisory lock. */
export async function migrateDatabase(db: Database): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
