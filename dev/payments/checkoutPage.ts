import escapeHtml from 'escape-html';
import type { Language } from '../../domain/limits';
import { formatMoney } from '../../server/text/money';
import { BANK_CARD_IDS, BANK_CARDS } from './bankCards';
import type { PaymentRow } from './tables';

const ENGLISH_TEXTS = {
  title: 'Test checkout',
  note: 'This page stands in for the payment gateway. No money moves.',
  chooseCard: 'Choose a test card',
  pay: 'Pay',
  saveCard: 'Save card',
  decline: 'Decline',
  back: 'Back to Saldika',
  requires_customer_action: 'Your bank asks you to confirm this payment.',
  succeeded: 'This payment is complete.',
  failed: 'This payment was declined.',
  cancelled: 'This payment was cancelled or has expired.',
  visa: 'Always approved',
  mastercard: 'Always approved',
  expiring: 'Expires next month',
  declines_later: 'Once saved, its charges fail',
  authenticates_later: 'Once saved, the bank asks to confirm',
};
type Texts = typeof ENGLISH_TEXTS;

const TEXTS: Record<Language, Texts> = {
  en: ENGLISH_TEXTS,
  es: {
    title: 'Pago de prueba',
    note: 'Esta página sustituye a la pasarela de pago. No se mueve dinero.',
    chooseCard: 'Elige una tarjeta de prueba',
    pay: 'Pagar',
    saveCard: 'Guardar tarjeta',
    decline: 'Rechazar',
    back: 'Volver a Saldika',
    requires_customer_action: 'Tu banco te pide que confirmes este pago.',
    succeeded: 'Este pago se ha completado.',
    failed: 'Este pago se ha rechazado.',
    cancelled: 'Este pago se ha cancelado o ha caducado.',
    visa: 'Siempre se aprueba',
    mastercard: 'Siempre se aprueba',
    expiring: 'Caduca el mes que viene',
    declines_later: 'Una vez guardada, sus cargos fallan',
    authenticates_later: 'Una vez guardada, el banco pide confirmar',
  },
};

const STYLES = `
  * { box-sizing: border-box; }
  body { margin: 0; background: #f3f4f6; color: #16181d; font: 16px/1.4 system-ui, sans-serif; }
  main { max-width: 420px; margin: 0 auto; padding: 24px 16px; display: grid; gap: 16px; }
  h1 { margin: 0; font-size: 13px; letter-spacing: .06em; text-transform: uppercase; color: #0f6b57; }
  p { margin: 0; }
  .amount { font-size: 36px; font-weight: 700; }
  small, .muted { display: block; color: #555b66; font-size: 14px; }
  form, fieldset { display: grid; gap: 8px; margin: 0; padding: 0; border: 0; }
  fieldset { margin-bottom: 8px; }
  legend { padding: 0 0 8px; font-weight: 600; }
  label, .status { padding: 10px 14px; border: 1px solid #d5d8de; border-radius: 10px; background: #fff; }
  label { display: flex; gap: 12px; align-items: center; cursor: pointer; }
  label:has(:checked) { border-color: #0f6b57; box-shadow: 0 0 0 1px #0f6b57; }
  input { width: 20px; height: 20px; margin: 0; accent-color: #0f6b57; }
  button { min-height: 48px; border: 1px solid #0f6b57; border-radius: 10px; font: inherit;
    font-weight: 600; background: #0f6b57; color: #fff; cursor: pointer; }
  button[value=decline] { border-color: #d5d8de; background: #fff; color: #b3261e; }
  a { padding: 11px; color: #0f6b57; text-align: center; }
`;

export function buildReturnUrl(payment: PaymentRow): string {
  const url = new URL(payment.returnUrl);
  url.searchParams.set('payment_id', payment.id);
  url.searchParams.set('status', payment.status);
  return url.href;
}

function renderCardChoices(texts: Texts): string {
  const choices = BANK_CARD_IDS.map((id, index) => {
    const { network, last4 } = BANK_CARDS[id];
    return `<label>
      <input type="radio" name="bankCardId" value="${id}" ${index === 0 ? 'checked' : ''}>
      <span>${network} •••• ${last4}<small>${texts[id]}</small></span>
    </label>`;
  });
  return `<fieldset><legend>${texts.chooseCard}</legend>${choices.join('')}</fieldset>`;
}

function renderPaymentForm(payment: PaymentRow, texts: Texts, amount: string): string {
  const { status } = payment;
  const prompt =
    status === 'requires_payment_method'
      ? renderCardChoices(texts)
      : `<p class="status">${texts[status]}</p>`;
  if (status !== 'requires_payment_method' && status !== 'requires_customer_action') return prompt;
  const payLabel = payment.amountCents === 0 ? texts.saveCard : `${texts.pay} ${amount}`;
  return `<form method="post">
    ${prompt}
    <button name="outcome" value="pay">${payLabel}</button>
    <button name="outcome" value="decline">${texts.decline}</button>
  </form>`;
}

export function renderCheckoutPage(payment: PaymentRow): string {
  const texts = TEXTS[payment.language];
  const amount = formatMoney(payment.amountCents, payment.language);
  return `<!doctype html>
<html lang="${payment.language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${texts.title}</title>
<style>${STYLES}</style>
<main>
  <h1>${texts.title}</h1>
  <div><p class="amount">${amount}</p><p>${escapeHtml(payment.description)}</p></div>
  ${renderPaymentForm(payment, texts, amount)}
  <a href="${escapeHtml(buildReturnUrl(payment))}">${texts.back}</a>
  <p class="muted">${texts.note}</p>
</main>
</html>`;
}
