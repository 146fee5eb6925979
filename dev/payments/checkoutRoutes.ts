import formBody from '@fastify/formbody';
import { z } from 'zod';
import type { Api } from '../../server/http/api';
import { BANK_CARD_IDS } from './bankCards';
import { CHECKOUT_OUTCOMES, completeCheckout } from './checkout';
import { buildReturnUrl, renderCheckoutPage } from './checkoutPage';
import type { PaymentsContext } from './context';
import { getPayment } from './payments';

const params = z.object({ id: z.string() });
const formSchema = z.object({
  outcome: z.enum(CHECKOUT_OUTCOMES),
  bankCardId: z.enum(BANK_CARD_IDS).optional(),
});

export async function registerCheckoutRoutes(api: Api, context: PaymentsContext): Promise<void> {
  await api.register(formBody);
  api.get('/checkout/:id', { schema: { params } }, async (request, reply) => {
    const payment = await getPayment(context, request.params.id);
    reply.type('text/html; charset=utf-8').header('cache-control', 'no-store');
    return renderCheckoutPage(payment);
  });
  api.post('/checkout/:id', { schema: { params, body: formSchema } }, async (request, reply) => {
    const { outcome, bankCardId } = request.body;
    const payment = await completeCheckout(context, request.params.id, outcome, bankCardId);
    return reply.redirect(buildReturnUrl(payment), 303);
  });
}
