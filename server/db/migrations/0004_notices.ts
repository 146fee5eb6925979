import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE service_notices (
      id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      operator_id text NOT NULL UNIQUE,
      title text NOT NULL,
      body text NOT NULL,
      created_at timestamptz NOT NULL,
      fan_out_cursor uuid DEFAULT '00000000-0000-0000-0000-000000000000'
    );
    CREATE INDEX service_notices_due ON service_notices (id) WHERE fan_out_cursor IS NOT NULL;

    CREATE TABLE notices (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      sequence bigint GENERATED ALWAYS AS IDENTITY,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      event_key text,
      content jsonb NOT NULL,
      link_id uuid,
      top_up_id uuid,
      service_notice_id integer REFERENCES service_notices,
      is_read boolean NOT NULL DEFAULT false,
      created_at timestamptz NOT NULL,
      next_delivery_at timestamptz,
      next_push_at timestamptz
    );
    CREATE UNIQUE INDEX notices_one_per_event ON notices (user_id, event_key)
      WHERE event_key IS NOT NULL;
    CREATE INDEX notices_by_user ON notices (user_id, sequence);
    CREATE INDEX notices_unread ON notices (user_id, sequence) WHERE NOT is_read;

    -- Four queues, so that the backlog of a service notice delays no personal notice.
    CREATE INDEX notices_personal_mail_due ON notices (next_delivery_at)
      WHERE next_delivery_at IS NOT NULL AND service_notice_id IS NULL;
    CREATE INDEX notices_personal_push_due ON notices (next_push_at)
      WHERE next_push_at IS NOT NULL AND service_notice_id IS NULL;
    CREATE INDEX notices_broadcast_mail_due ON notices (next_delivery_at)
      WHERE next_delivery_at IS NOT NULL AND service_notice_id IS NOT NULL;
    CREATE INDEX notices_broadcast_push_due ON notices (next_push_at)
      WHERE next_push_at IS NOT NULL AND service_notice_id IS NOT NULL;
  `.execute(db);
}
