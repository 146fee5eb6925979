import { z } from 'zod';
import type { Api } from '../../server/http/api';
import { BANK_CARD_IDS, METHOD_BEHAVIORS } from '../payments/bankCards';
import { CHECKOUT_OUTCOMES } from '../payments/checkout';
import { REFUND_STATUSES } from '../payments/tables';
import { ControlError } from '../stand-in/controlError';
import type { ConsoleContext } from './context';

const params = z.object({ id: z.string() });
const checkoutSchema = z.object({
  checkoutUrl: z.url(),
  outcome: z.enum(CHECKOUT_OUTCOMES),
  bankCardId: z.enum(BANK_CARD_IDS).optional(),
});
const behaviorSchema = z.object({ behavior: z.enum(METHOD_BEHAVIORS) });
const riderBehaviorSchema = behaviorSchema.extend({ email: z.string().trim().toLowerCase() });
const refundOutcomeSchema = z.object({ outcome: z.enum(REFUND_STATUSES) });

export interface Books {
  capturedCents: number;
  refundedCents: number;
  loadedCents: number;
}

/** The gateway never learns a card number, so only the list of payment ids comes from the server. */
async function getBooks(context: ConsoleContext, cardNumber: string): Promise<Books> {
  const topUps = await context.server.context.db
    .selectFrom('topUps')
    .select('paymentId')
    .where('cardNumber', '=', cardNumber)
    .execute();
  const books = await context.payments.controls.listBooks(topUps.map((topUp) => topUp.paymentId));
  const { loadedCents } = await context.cardSystem.controls.getCardBooks(cardNumber);
  return {
    capturedCents: books.reduce((sum, book) => sum + book.capturedCents, 0),
    refundedCents: books.reduce((sum, book) => sum + book.refundedCents, 0),
    loadedCents,
  };
}

/** What payers and their banks do. */
export function registerPaymentRoutes(api: Api, context: ConsoleContext): void {
  const { controls } = context.payments;

  api.post('/checkout', { schema: { body: checkoutSchema } }, async ({ body }) => ({
    status: await controls.completeCheckout(body.checkoutUrl, body.outcome, body.bankCardId),
  }));
  api.post('/payments/:id/late-capture', { schema: { params } }, async (request) => {
    await controls.captureLate(request.params.id);
    return { status: 'succeeded' };
  });
  api.patch('/saved-methods', { schema: { body: riderBehaviorSchema } }, async ({ body }) => {
    const user = await context.server.context.db
      .selectFrom('users')
      .select('id')
      .where('email', '=', body.email)
      .executeTakeFirstOrThrow(() => new ControlError(404, `${body.email} has no account`));
    await controls.setMethodBehavior({ customerId: user.id }, body.behavior);
    return body;
  });
  api.patch('/saved-methods/:id', { schema: { params, body: behaviorSchema } }, async (request) => {
    await controls.setMethodBehavior({ methodId: request.params.id }, request.body.behavior);
    return request.body;
  });
  api.put('/refunds', { schema: { body: refundOutcomeSchema } }, async ({ body }) => {
    controls.setRefundOutcome(body.outcome);
    if (body.outcome !== 'pending') await controls.settlePendingRefunds(body.outcome);
    return body;
  });
  api.get('/books', { schema: { querystring: z.object({ card: z.string() }) } }, (request) =>
    getBooks(context, request.query.card),
  );
}
