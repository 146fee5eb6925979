import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE system_state (
      is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
      operator_config jsonb,
      pass_products jsonb,
      event_cursor text,
      is_auto_charge_suspended boolean NOT NULL DEFAULT false
    );
    INSERT INTO system_state DEFAULT VALUES;

    CREATE TABLE cards (
      number text PRIMARY KEY,
      version bigint NOT NULL,
      facts json NOT NULL,
      synced_at timestamptz NOT NULL,
      announced_version bigint NOT NULL DEFAULT 0,
      next_sync_at timestamptz,
      last_auto_recharge_at timestamptz,
      former_holder_link_id uuid,
      lost_at timestamptz,
      lost_by_link_id uuid
    );
    CREATE INDEX cards_due ON cards (next_sync_at, number) WHERE next_sync_at IS NOT NULL;

    CREATE TABLE card_links (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      sequence bigint GENERATED ALWAYS AS IDENTITY,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      card_number text NOT NULL REFERENCES cards,
      alias text,
      link_method text NOT NULL,
      role text NOT NULL CHECK (role IN ('holder', 'approved', 'requested', 'linked')),
      is_nfc_verified boolean NOT NULL DEFAULT false,
      low_balance_alert_cents integer,
      is_low_balance_notified boolean NOT NULL DEFAULT false,
      last_top_up_cents integer,
      linked_at timestamptz NOT NULL,
      unlinked_at timestamptz,
      UNIQUE (user_id, card_number)
    );
    CREATE INDEX card_links_by_card ON card_links (card_number);
    CREATE UNIQUE INDEX card_links_one_holder ON card_links (card_number) WHERE role = 'holder';

    CREATE TABLE charge_rules (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      link_id uuid NOT NULL REFERENCES card_links ON DELETE CASCADE,
      user_id uuid NOT NULL,
      card_number text NOT NULL,
      kind text NOT NULL CHECK (kind IN ('wallet', 'pass')),
      is_enabled boolean NOT NULL,
      pause_reason text CHECK (pause_reason IS NULL OR NOT is_enabled),
      payment_method_id uuid REFERENCES payment_methods ON DELETE SET NULL,
      amount_cents integer NOT NULL,
      threshold_cents integer NOT NULL,
      monthly_limit_cents integer,
      limit_reached_until timestamptz,
      pass_product_id text,
      saved_at timestamptz NOT NULL,
      UNIQUE (link_id, kind)
    );
    CREATE INDEX charge_rules_by_card ON charge_rules (card_number);
    CREATE INDEX charge_rules_by_payment_method ON charge_rules (payment_method_id);
    CREATE UNIQUE INDEX charge_rules_one_enabled ON charge_rules (card_number, kind)
      WHERE is_enabled;
  `.execute(db);
}
