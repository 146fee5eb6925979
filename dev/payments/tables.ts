import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import type { Pool } from 'pg';
import type { Language } from '../../domain/limits';
import type { CardDetails, MethodBehavior } from './bankCards';

export const REFUND_STATUSES = ['succeeded', 'pending', 'failed'] as const;
export type RefundStatus = (typeof REFUND_STATUSES)[number];

export const UNPAID_STATUSES = ['requires_payment_method', 'requires_customer_action'] as const;
export type PaymentStatus = (typeof UNPAID_STATUSES)[number] | 'succeeded' | 'failed' | 'cancelled';

export interface PaymentRow {
  id: string;
  customerId: string;
  amountCents: number;
  description: string;
  language: Language;
  returnUrl: string;
  shouldSaveMethod: boolean;
  status: PaymentStatus;
  methodId: string | null;
  card: CardDetails | null;
  createdAt: Date;
}

export interface MethodRow {
  id: string;
  customerId: string;
  card: CardDetails;
  behavior: MethodBehavior;
}

export interface RefundRow {
  id: string;
  paymentId: string;
  amountCents: number;
  status: RefundStatus;
  createdAt: Date;
}

export type PaymentsDatabase = Kysely<{
  payments: PaymentRow;
  methods: MethodRow;
  refunds: RefundRow;
}>;

export async function openPaymentsDatabase(pool: Pool): Promise<PaymentsDatabase> {
  await pool.query(`
    CREATE SCHEMA IF NOT EXISTS dev_payments;
    CREATE TABLE IF NOT EXISTS dev_payments.payments (
      id text PRIMARY KEY,
      customer_id text NOT NULL,
      amount_cents integer NOT NULL,
      description text NOT NULL,
      language text NOT NULL,
      return_url text NOT NULL,
      should_save_method boolean NOT NULL,
      status text NOT NULL,
      method_id text,
      card jsonb,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX IF NOT EXISTS payments_by_age ON dev_payments.payments (created_at);
    CREATE TABLE IF NOT EXISTS dev_payments.methods (
      id text PRIMARY KEY,
      customer_id text NOT NULL,
      card jsonb NOT NULL,
      behavior text NOT NULL,
      UNIQUE (customer_id, card)
    );
    CREATE TABLE IF NOT EXISTS dev_payments.refunds (
      id text PRIMARY KEY,
      payment_id text NOT NULL REFERENCES dev_payments.payments,
      amount_cents integer NOT NULL,
      status text NOT NULL,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX IF NOT EXISTS refunds_by_payment ON dev_payments.refunds (payment_id);
  `);
  const db: PaymentsDatabase = new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return db.withSchema('dev_payments');
}
