import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE notices (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      sequence bigint GENERATED ALWAYS AS IDENTITY,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      event_key text,
      content jsonb NOT NULL,
      link_id uuid,
      top_up_id uuid,
      is_read boolean NOT NULL DEFAULT false,
      created_at timestamptz NOT NULL,
      next_delivery_at timestamptz,
      UNIQUE (user_id, event_key)
    );
    CREATE INDEX notices_by_user ON notices (user_id, sequence);
  `.execute(db);
}
