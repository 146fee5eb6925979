import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE users (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      email text NOT NULL UNIQUE,
      language text NOT NULL,
      notify_auto_recharge boolean NOT NULL DEFAULT true,
      notify_service boolean NOT NULL DEFAULT true,
      push_token text,
      created_at timestamptz NOT NULL
    );

    CREATE TABLE payment_methods (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      gateway_method_id text NOT NULL,
      brand text NOT NULL,
      last4 text NOT NULL,
      expiry_month integer NOT NULL,
      expiry_year integer NOT NULL,
      is_default boolean NOT NULL,
      created_at timestamptz NOT NULL,
      UNIQUE (user_id, gateway_method_id)
    );
  `.execute(db);
}
