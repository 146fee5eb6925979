import { randomBytes } from 'node:crypto';
import { BANK_CARDS, getCardDetails, type BankCardId } from './bankCards';
import type { PaymentsContext } from './context';
import { emitPaymentEvent, getPayment } from './payments';
import { UNPAID_STATUSES, type PaymentRow } from './tables';

export const CHECKOUT_OUTCOMES = ['pay', 'decline'] as const;
export type CheckoutOutcome = (typeof CHECKOUT_OUTCOMES)[number];

/** Returns the card fields of a payment that is made with `bankCardId`, and saves it if asked. */
async function attachBankCard(
  context: PaymentsContext,
  payment: PaymentRow,
  bankCardId: BankCardId,
): Promise<Pick<PaymentRow, 'card' | 'methodId'>> {
  const card = getCardDetails(bankCardId, context.clock.now());
  if (!payment.shouldSaveMethod) return { card, methodId: null };
  const { behavior } = BANK_CARDS[bankCardId];
  const id = `pm_${randomBytes(10).toString('hex')}`;
  const method = await context.db
    .insertInto('methods')
    .values({ id, customerId: payment.customerId, card, behavior })
    .onConflict((conflict) => conflict.columns(['customerId', 'card']).doUpdateSet({ behavior }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return { card, methodId: method.id };
}

/** Applies what the payer did on the page. A payment that is no longer unpaid is left unchanged. */
export async function completeCheckout(
  context: PaymentsContext,
  paymentId: string,
  outcome: CheckoutOutcome,
  bankCardId: BankCardId = 'visa',
): Promise<PaymentRow> {
  const payment = await getPayment(context, paymentId);
  const isApproved = outcome === 'pay' && context.faults.mode !== 'refuse';
  const needsBankCard = isApproved && payment.status === 'requires_payment_method';
  const cardFields = needsBankCard ? await attachBankCard(context, payment, bankCardId) : {};
  const completedPayment = await context.db
    .updateTable('payments')
    .set({ status: isApproved ? 'succeeded' : 'failed', ...cardFields })
    .where('id', '=', paymentId)
    .where('status', 'in', UNPAID_STATUSES)
    .returningAll()
    .executeTakeFirst();
  if (!completedPayment) return getPayment(context, paymentId);
  await emitPaymentEvent(context, completedPayment);
  return completedPayment;
}
