import { beforeEach, describe, expect, test } from 'vitest';
import { getLastValidDate } from '../../../domain/paymentMethodExpiry';
import { DAY_MS } from '../../../server/time';
import { getSuccessBody } from '../../support/apiClient';
import type { Rider } from '../../support/rider';
import { setUpBackend } from '../../support/setUpBackend';

let areWebhooksDelivered = true;
const harness = setUpBackend({
  deliverWebhook: async (_webhook, send) => (areWebhooksDelivered ? send() : undefined),
});
let rider: Rider;

beforeEach(async () => {
  areWebhooksDelivered = true;
  rider = await harness.signIn();
});

const startSetup = async (): Promise<string> =>
  (await getSuccessBody(rider.post('/me/payment-methods'))).checkoutUrl;
const listMethods = () => getSuccessBody(rider.get('/me/payment-methods'));
/** Unlike `listMethods`, this prompts no lookup at the gateway. */
const listStoredMethods = async () => (await rider.get('/overview')).body.paymentMethods;
const listGatewayMethods = () => harness.backend.payments.controls.listMethods(rider.user.id);

async function listGatewayPayments() {
  const books = await harness.backend.payments.controls.listBooks();
  return books.filter(({ customerId }) => customerId === rider.user.id);
}

describe('adding a method', () => {
  test('it charges nothing, and the first one becomes the default', async () => {
    await rider.savePaymentMethod('visa');
    await rider.savePaymentMethod('mastercard');
    expect(await listMethods()).toMatchObject([
      { brand: 'Visa', last4: '4242', isDefault: true },
      { brand: 'Mastercard', last4: '4444', isDefault: false },
    ]);
    expect(await listGatewayPayments()).toMatchObject([{ capturedCents: 0 }, { capturedCents: 0 }]);
  });

  test('the webhook stores it with the app closed', async () => {
    await harness.devConsole.completeCheckout(await startSetup());
    await harness.backend.runDueWork();
    expect(await listStoredMethods()).toHaveLength(1);
  });

  test('polling stores it when the webhook is lost', async () => {
    areWebhooksDelivered = false;
    await harness.devConsole.completeCheckout(await startSetup());
    await harness.devConsole.advanceClock(1);
    expect(await listStoredMethods()).toHaveLength(1);
  });

  test('parallel lookups store each method once, with one default', async () => {
    await harness.devConsole.completeCheckout(await startSetup(), 'pay', 'visa');
    await harness.devConsole.completeCheckout(await startSetup(), 'pay', 'mastercard');
    await Promise.all([listMethods(), listMethods(), listMethods(), harness.backend.runDueWork()]);
    expect(await listMethods()).toMatchObject([{ isDefault: true }, { isDefault: false }]);
  });

  test('a declined bank card is not stored', async () => {
    await harness.devConsole.completeCheckout(await startSetup(), 'decline');
    expect(await listMethods()).toEqual([]);
  });

  test('an abandoned page is cancelled after 15 minutes', async () => {
    await startSetup();
    await harness.devConsole.advanceClock(15);
    expect(await listGatewayPayments()).toMatchObject([{ status: 'cancelled' }]);
  });

  test('no set-up remains after a day', async () => {
    await harness.devConsole.completeCheckout(await startSetup(), 'decline');
    await harness.devConsole.advanceClock(24 * 60);
    expect(await harness.db.selectFrom('paymentMethodSetups').selectAll().execute()).toEqual([]);
  });

  test('a return URL outside the allow-list is refused', async () => {
    const { body } = await rider.post('/me/payment-methods', { returnUrl: 'https://example.com/' });
    expect(body.code).toBe('return_url_not_allowed');
  });

  test('a gateway outage refuses a set-up, and leaves the list readable', async () => {
    await rider.savePaymentMethod();
    await startSetup();
    await harness.devConsole.setFaults({ payments: 'down' });
    expect((await rider.post('/me/payment-methods')).body.code).toBe('payments_unavailable');
    expect(await listMethods()).toHaveLength(1);
  });
});

describe('the default method', () => {
  test('the rider can choose it', async () => {
    await rider.savePaymentMethod('visa');
    const { id } = await rider.savePaymentMethod('mastercard');
    const { body } = await rider.patch(`/me/payment-methods/${id}`, { isDefault: true });
    expect(body).toMatchObject([{ isDefault: false }, { id, isDefault: true }]);
  });

  test('choosing an unknown method leaves it unchanged', async () => {
    await rider.savePaymentMethod();
    const { status } = await rider.patch(`/me/payment-methods/${rider.user.id}`, {
      isDefault: true,
    });
    expect(status).toBe(404);
    expect(await listMethods()).toMatchObject([{ isDefault: true }]);
  });

  test('when it is removed, the method that expires last takes its place', async () => {
    const { id } = await rider.savePaymentMethod('visa');
    await rider.savePaymentMethod('expiring');
    await rider.savePaymentMethod('mastercard');
    await rider.delete(`/me/payment-methods/${id}`);
    expect(await listMethods()).toMatchObject([
      { isDefault: false },
      { last4: '4444', isDefault: true },
    ]);
  });
});

describe('removing a method', () => {
  test('it pauses the rule that uses it', async () => {
    const { id } = await rider.savePaymentMethod();
    const card = await rider.linkNewCard({ walletBalanceCents: 2000 });
    const rulePath = `/cards/${card.id}/auto-recharge`;
    await rider.put(rulePath, {
      enabled: true,
      thresholdCents: 500,
      topUpCents: 1000,
      paymentMethodId: id,
    });
    await rider.delete(`/me/payment-methods/${id}`);
    expect((await rider.get(rulePath)).body).toMatchObject({
      status: 'paused',
      pauseReason: 'payment_method_removed',
    });
  });

  test('it works during a gateway outage, and reaches the gateway afterwards', async () => {
    const { id } = await rider.savePaymentMethod();
    await harness.devConsole.setFaults({ payments: 'down' });
    await rider.delete(`/me/payment-methods/${id}`);
    await harness.backend.runDueWork();
    expect(await listMethods()).toEqual([]);
    expect(await listGatewayMethods()).toHaveLength(1);

    await harness.devConsole.setFaults({});
    await harness.devConsole.advanceClock(1);
    expect(await listGatewayMethods()).toEqual([]);
  });

  test('a bank card that is saved again at once stays at the gateway', async () => {
    const { id } = await rider.savePaymentMethod();
    await rider.delete(`/me/payment-methods/${id}`);
    await rider.savePaymentMethod();
    await harness.backend.runDueWork();
    expect(await listGatewayMethods()).toHaveLength(1);
  });
});

test('the expiry reminder is sent once, 30 days before the last valid day', async () => {
  const { clock, runDueWork } = harness.backend;
  const expiryMs = Date.parse(getLastValidDate(await rider.savePaymentMethod()));
  const noticeCounts = [];
  for (const daysLeft of [31, 30, 1]) {
    await clock.advance(expiryMs - daysLeft * DAY_MS - clock.now().getTime());
    await runDueWork();
    rider = await harness.signIn(rider.email);
    noticeCounts.push((await rider.get('/notices')).body.length);
  }
  expect(noticeCounts).toEqual([0, 1, 1]);
  expect((await rider.get('/notices')).body[0].body).toContain('Visa card ending in 4242');
});
