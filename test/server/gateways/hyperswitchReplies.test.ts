import { createHmac } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { paymentReplySchema, toPayment } from '../../../server/gateways/hyperswitch/replies';
import { verifyWebhook } from '../../../server/gateways/hyperswitch/verifyWebhook';

function parsePayment(fields: object) {
  const reply = { payment_id: 'pay_1', status: 'succeeded', net_amount: 1000, currency: 'EUR' };
  return toPayment(paymentReplySchema.parse({ ...reply, ...fields }));
}

describe('payment replies', () => {
  test.each(['requires_capture', 'conflicted', 'cancelled_post_capture', 'a_future_status'])(
    'the status %s is unrecognized',
    (status) => {
      expect(parsePayment({ status })).toMatchObject({ status: 'unrecognized', capturedCents: 0 });
    },
  );

  test('a partial capture reports the amount received', () => {
    const payment = parsePayment({ status: 'partially_captured', amount_received: 400 });

    expect(payment).toMatchObject({ status: 'captured', capturedCents: 400 });
  });

  test('a two-digit expiry year is in this century', () => {
    const card = { last4: '4242', card_exp_month: '03', card_exp_year: '31' };
    const payment = parsePayment({ payment_method_id: 'pm_1', payment_method_data: { card } });

    expect(payment.savedMethod).toMatchObject({ expiryMonth: 3, expiryYear: 2031 });
  });

  test('a wallet payment is captured with no saved method', () => {
    const payment = parsePayment({
      payment_method_id: 'pm_1',
      payment_method_data: { wallet: {} },
    });

    expect(payment).toMatchObject({ capturedCents: 1000, savedMethod: null });
  });
});

describe('webhooks', () => {
  const body = Buffer.from(JSON.stringify({ content: { object: { payment_id: 'pay_1' } } }));
  const signBody = (secret: string, rawBody: Buffer) =>
    createHmac('sha512', secret).update(rawBody).digest('hex');

  test('a signed webhook yields its payment id', () => {
    expect(verifyWebhook('secret', body, signBody('secret', body))).toEqual({ paymentId: 'pay_1' });
  });

  test.each([undefined, '', 'abc', signBody('other secret', body)])(
    'the signature %j is refused',
    (signature) => {
      expect(verifyWebhook('secret', body, signature)).toBeNull();
    },
  );

  test('a signed event of another kind has no payment id', () => {
    const payout = Buffer.from(JSON.stringify({ content: { object: { payout_id: 'po_1' } } }));

    expect(verifyWebhook('secret', payout, signBody('secret', payout))).toEqual({
      paymentId: null,
    });
  });
});
