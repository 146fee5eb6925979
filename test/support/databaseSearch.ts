import { sql } from 'kysely';
import type { Database } from '../../server/db/database';

/** Names the tables of the server that have a row whose JSON form contains `text`. */
export async function findTablesContaining(db: Database, text: string): Promise<string[]> {
  const tables = await sql<{ name: string }>`
    SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' ORDER BY name
  `.execute(db);
  const matchingNames = [];
  for (const { name } of tables.rows) {
    const { rows } = await sql`
      SELECT 1 FROM ${sql.table(name)} AS entry WHERE strpos(to_json(entry)::text, ${text}) > 0
    `.execute(db);
    if (rows.length > 0) matchingNames.push(name);
  }
  return matchingNames;
}
