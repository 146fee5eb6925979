import { sql } from 'kysely';
import { ControlError } from '../stand-in/controlError';
import type { BankCardId, MethodBehavior } from './bankCards';
import { completeCheckout, type CheckoutOutcome } from './checkout';
import type { PaymentsContext } from './context';
import { emitPaymentEvent } from './payments';
import { settlePendingRefunds } from './refunds';
import type { MethodRow, PaymentStatus, RefundStatus } from './tables';

export interface PaymentBook {
  paymentId: string;
  customerId: string;
  description: string;
  status: PaymentStatus;
  amountCents: number;
  capturedCents: number;
  /** Sum of the refunds that succeeded. */
  refundedCents: number;
  createdAt: Date;
}

/** What payers and banks do, which the gateway's API cannot cause. */
export interface PaymentControls {
  /** Resolves to the resulting status, after the webhook has been delivered. */
  completeCheckout(
    checkoutUrl: string,
    outcome: CheckoutOutcome,
    bankCardId?: BankCardId,
  ): Promise<PaymentStatus>;
  /** Captures a payment that was reported as declined. */
  captureLate(paymentId: string): Promise<void>;
  listMethods(customerId?: string): Promise<MethodRow[]>;
  setMethodBehavior(
    selector: { customerId: string } | { methodId: string },
    behavior: MethodBehavior,
  ): Promise<void>;
  getRefundOutcome(): RefundStatus;
  /** Sets the status that new refunds get. */
  setRefundOutcome(status: RefundStatus): void;
  settlePendingRefunds(status: 'succeeded' | 'failed'): Promise<void>;
  /** Oldest first. Without `paymentIds`, the books of all payments. */
  listBooks(paymentIds?: string[]): Promise<PaymentBook[]>;
}

async function captureLate(context: PaymentsContext, paymentId: string): Promise<void> {
  const payment = await context.db
    .updateTable('payments')
    .set({ status: 'succeeded' })
    .where('id', '=', paymentId)
    .where('status', '=', 'failed')
    .returningAll()
    .executeTakeFirstOrThrow(() => new ControlError(409, `${paymentId} is not a declined payment`));
  await emitPaymentEvent(context, payment);
}

async function listBooks(context: PaymentsContext, paymentIds?: string[]): Promise<PaymentBook[]> {
  return context.db
    .selectFrom('payments as payment')
    .leftJoin('refunds as refund', (join) =>
      join.onRef('refund.paymentId', '=', 'payment.id').on('refund.status', '=', 'succeeded'),
    )
    .select([
      'payment.id as paymentId',
      'payment.customerId',
      'payment.description',
      'payment.status',
      'payment.amountCents',
      'payment.createdAt',
      sql<number>`CASE payment.status WHEN 'succeeded' THEN payment.amount_cents ELSE 0 END`.as(
        'capturedCents',
      ),
      sql<number>`coalesce(sum(refund.amount_cents), 0)`.as('refundedCents'),
    ])
    .$if(paymentIds !== undefined, (query) =>
      query.where('payment.id', '=', sql<string>`ANY(${paymentIds})`),
    )
    .groupBy('payment.id')
    .orderBy('payment.createdAt')
    .execute();
}

export function createPaymentControls(context: PaymentsContext): PaymentControls {
  return {
    async completeCheckout(checkoutUrl, outcome, bankCardId) {
      const paymentId = new URL(checkoutUrl).pathname.replace('/checkout/', '');
      return (await completeCheckout(context, paymentId, outcome, bankCardId)).status;
    },
    captureLate: (paymentId) => captureLate(context, paymentId),
    listMethods(customerId) {
      const query = context.db.selectFrom('methods').selectAll().orderBy('id');
      return (customerId ? query.where('customerId', '=', customerId) : query).execute();
    },
    async setMethodBehavior(selector, behavior) {
      const filter = 'methodId' in selector ? { id: selector.methodId } : selector;
      await context.db
        .updateTable('methods')
        .set({ behavior })
        .where((expression) => expression.and(filter))
        .execute();
    },
    getRefundOutcome: () => context.refundOutcome,
    setRefundOutcome(status) {
      context.refundOutcome = status;
    },
    settlePendingRefunds: (status) => settlePendingRefunds(context, status),
    listBooks: (paymentIds) => listBooks(context, paymentIds),
  };
}
