import { html, type Html } from '../../../server/text/html';
import { formatMoney } from '../../../server/text/money';
import type { PaymentBook } from '../../payments/controls';
import type { MethodRow } from '../../payments/tables';
import type { ConsoleContext } from '../context';
import { joinHtml, renderButton, renderChoice, renderList, renderSection } from './controls';

const MAX_SHOWN_ROW_COUNT = 8;
const BEHAVIOR_OPTIONS = {
  Approves: 'approve',
  Declines: 'decline',
  'Asks to confirm': 'authenticate',
};
const REFUND_OPTIONS = { Succeed: 'succeeded', 'Stay pending': 'pending', Fail: 'failed' };
const STATUS_LABELS = {
  requires_payment_method: 'unpaid',
  requires_customer_action: 'unconfirmed',
  succeeded: 'captured',
  failed: 'declined',
  cancelled: 'cancelled',
};

function renderMethod({ id, card, behavior }: MethodRow, email: string): Html {
  const label = `${card.card_network} ${card.last4}`;
  const choice = renderChoice(label, BEHAVIOR_OPTIONS, behavior, (value) => ({
    method: 'PATCH',
    path: `/saved-methods/${id}`,
    body: { behavior: value },
  }));
  return html`<div>
    <p class="muted">${email}</p>
    ${choice}
  </div>`;
}

/** The gateway knows a rider only by id, so the address comes from the server's table. */
async function renderMethods({ payments, server }: ConsoleContext): Promise<Html[]> {
  const methods = await payments.controls.listMethods();
  const owners = await server.context.db
    .selectFrom('paymentMethods')
    .innerJoin('users', 'users.id', 'paymentMethods.userId')
    .select(['gatewayMethodId', 'email'])
    .orderBy('paymentMethods.createdAt', 'desc')
    .limit(MAX_SHOWN_ROW_COUNT)
    .execute();
  return owners.flatMap(({ gatewayMethodId, email }) => {
    const method = methods.find(({ id }) => id === gatewayMethodId);
    return method ? renderMethod(method, email) : [];
  });
}

function renderPayment(book: PaymentBook): Html {
  const path = `/payments/${book.paymentId}/late-capture`;
  const label = book.refundedCents > 0 ? 'refunded' : STATUS_LABELS[book.status];
  return html`<div class="row">
    <span><b>${formatMoney(book.amountCents, 'en')}</b> ${book.description}</span>
    ${book.status === 'failed' ? renderButton('Capture late', { method: 'POST', path }) : ''}
    <span class="pill ${label}">${label}</span>
  </div>`;
}

export async function renderBankSection(context: ConsoleContext): Promise<Html> {
  const { controls } = context.payments;
  const charges = (await controls.listBooks()).filter((book) => book.amountCents > 0);
  const newestCharges = charges.slice(-MAX_SHOWN_ROW_COUNT).reverse();
  return renderSection(
    'Bank',
    joinHtml([
      renderChoice('Refunds', REFUND_OPTIONS, controls.getRefundOutcome(), (outcome) => ({
        method: 'PUT',
        path: '/refunds',
        body: { outcome },
      })),
      html`<h3>Saved bank cards</h3>`,
      renderList(await renderMethods(context), 'None. Save one in the app, under Account.'),
      html`<h3>Latest payments</h3>`,
      renderList(newestCharges.map(renderPayment), 'None. Top up a card in the app.'),
    ]),
  );
}
