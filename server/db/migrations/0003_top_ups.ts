import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE top_ups (
      id uuid PRIMARY KEY,
      sequence bigint GENERATED ALWAYS AS IDENTITY,
      user_id uuid REFERENCES users ON DELETE SET NULL,
      link_id uuid,
      card_number text NOT NULL,
      idempotency_key text NOT NULL,
      request_hash text NOT NULL,
      reference text NOT NULL,
      kind text NOT NULL CHECK (kind IN ('wallet', 'pass')),
      channel text NOT NULL CHECK (channel IN ('online', 'nfc', 'auto')),
      amount_cents integer NOT NULL CHECK (amount_cents >= 0),
      pass_product_id text,
      pass_name text,
      pass_start_date date,
      pass_end_date date,
      renewed_pass_expiry date,
      state text NOT NULL DEFAULT 'pending_payment' CHECK (
        state IN ('pending_payment', 'paid', 'pending_card', 'applied', 'failed', 'refunded')
      ),
      failure_reason text,
      review_reason text,
      payment_id text NOT NULL UNIQUE,
      payment_options jsonb,
      is_payment_created boolean NOT NULL DEFAULT false,
      checkout_url text,
      captured_cents integer NOT NULL DEFAULT 0,
      refund_attempt integer NOT NULL DEFAULT 0,
      receipt_number bigint,
      receipt_issuer jsonb,
      created_at timestamptz NOT NULL,
      paid_at timestamptz,
      ordered_at timestamptz,
      ready_at timestamptz,
      in_doubt_since timestamptz,
      cancel_requested_at timestamptz,
      applied_at timestamptz,
      failed_at timestamptz,
      refunded_at timestamptz,
      next_attempt_at timestamptz,
      lease_number integer NOT NULL DEFAULT 0,
      lease_expires_at timestamptz,
      is_recheck_requested boolean NOT NULL DEFAULT false,
      UNIQUE (user_id, idempotency_key),
      CHECK ((captured_cents > 0) = (receipt_number IS NOT NULL))
    );
    CREATE INDEX top_ups_by_user ON top_ups (user_id, sequence);
    CREATE INDEX top_ups_by_card ON top_ups (card_number, sequence);
    CREATE INDEX top_ups_by_reference ON top_ups (reference);
    CREATE UNIQUE INDEX top_ups_by_receipt_number ON top_ups (receipt_number)
      WHERE receipt_number IS NOT NULL;
    CREATE INDEX top_ups_open ON top_ups (card_number)
      WHERE state IN ('pending_payment', 'paid', 'pending_card');
    CREATE INDEX top_ups_unfinished ON top_ups (user_id) WHERE state IN ('pending_payment', 'paid');
    CREATE UNIQUE INDEX top_ups_one_open_automatic ON top_ups (card_number, kind)
      WHERE channel = 'auto' AND state IN ('pending_payment', 'paid', 'pending_card');
    CREATE INDEX top_ups_due ON top_ups (state, next_attempt_at, sequence)
      WHERE next_attempt_at IS NOT NULL;
    CREATE INDEX top_ups_captures ON top_ups (user_id, paid_at, sequence) WHERE paid_at IS NOT NULL;
    CREATE INDEX top_ups_refunds ON top_ups (user_id, refunded_at, sequence)
      WHERE refunded_at IS NOT NULL;
    CREATE INDEX top_ups_by_event_time ON top_ups USING brin (paid_at, applied_at, refunded_at);
    CREATE INDEX top_ups_in_review ON top_ups (sequence) WHERE review_reason IS NOT NULL;

    -- A row, not a sequence: a sequence leaves a gap when a transaction rolls back.
    CREATE TABLE receipt_counter (
      is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
      last_number bigint NOT NULL DEFAULT 0
    );
    INSERT INTO receipt_counter DEFAULT VALUES;

    CREATE TABLE nfc_sessions (
      id uuid PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      top_up_id uuid,
      verified_card_number text,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX nfc_sessions_by_user ON nfc_sessions (user_id);
    CREATE INDEX nfc_sessions_by_age ON nfc_sessions (created_at);

    CREATE TABLE staff_actions (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      staff_name text NOT NULL,
      action text NOT NULL,
      reason text NOT NULL,
      top_up_id uuid REFERENCES top_ups,
      card_number text,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX staff_actions_by_top_up ON staff_actions (top_up_id);
  `.execute(db);
}
