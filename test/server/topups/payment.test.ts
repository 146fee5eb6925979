import { expect, test } from 'vitest';
import { createCardHolder, DAY_MINUTES, listTopUps } from '../../support/scenarios';
import { setUpBackend } from '../../support/setUpBackend';

const capturedCentsOverrides = new Map();

const harness = setUpBackend({
  gatewayTimeoutMs: 2000,
  mapDependencies: ({ paymentGateway, ...dependencies }) => ({
    ...dependencies,
    paymentGateway: {
      ...paymentGateway,
      async getPayment(id) {
        const payment = await paymentGateway.getPayment(id);
        return capturedCentsOverrides.has(id)
          ? { ...payment, capturedCents: capturedCentsOverrides.get(id) }
          : payment;
      },
    },
  }),
});

async function startCheckout() {
  const { rider, card } = await createCardHolder(harness);
  return { rider, card, topUp: (await rider.startTopUp(card)).body };
}

test('a decline fails the top-up and issues no receipt number', async () => {
  const { rider, topUp } = await startCheckout();
  await harness.devConsole.completeCheckout(topUp.checkoutUrl, 'decline');
  expect(await rider.getTopUp(topUp.id)).toMatchObject({
    state: 'failed',
    failureReason: 'payment_declined',
    receiptNumber: null,
    checkoutUrl: null,
  });
});

test('a payment is delivered while the app is closed', async () => {
  const { rider, topUp } = await startCheckout();
  await harness.devConsole.completeCheckout(topUp.checkoutUrl);
  await harness.devConsole.advanceClock(1);
  expect(await listTopUps(rider)).toMatchObject([{ state: 'pending_card' }]);
});

test('a charge whose reply is lost stays pending_payment, and is then delivered once', async () => {
  const { rider, card } = await createCardHolder(harness);
  const method = await rider.savePaymentMethod();
  await harness.devConsole.setFaults({ payments: 'drop_replies' });
  expect((await rider.startTopUp(card, { paymentMethodId: method.id })).body.state).toBe(
    'pending_payment',
  );
  await harness.devConsole.setFaults({});
  await harness.devConsole.advanceClock(1);
  expect(await listTopUps(rider)).toMatchObject([{ state: 'pending_card' }]);
  expect((await harness.devConsole.getBooks(card.number)).capturedCents).toBe(1000);
});

test('an unpaid checkout is cancelled after 15 minutes', async () => {
  const { rider } = await startCheckout();
  await harness.devConsole.advanceClock(14);
  expect(await listTopUps(rider)).toMatchObject([{ state: 'pending_payment' }]);
  await harness.devConsole.advanceClock(1);
  expect(await listTopUps(rider)).toMatchObject([
    { state: 'failed', failureReason: 'checkout_expired' },
  ]);
});

test('a checkout does not fail while the gateway gives no verdict', async () => {
  const { rider } = await startCheckout();
  await harness.devConsole.setFaults({ payments: 'down' });
  await harness.devConsole.advanceClock(DAY_MINUTES);
  expect(await listTopUps(rider)).toMatchObject([{ state: 'pending_payment' }]);
});

test('a payment that wins the race against its expiry is delivered', async () => {
  const { rider, topUp } = await startCheckout();
  await harness.devConsole.completeCheckout(topUp.checkoutUrl);
  await harness.devConsole.advanceClock(20);
  expect(await listTopUps(rider)).toMatchObject([{ state: 'pending_card' }]);
});

test('cancelling an unpaid purchase frees its room under the cap', async () => {
  const { rider, card, topUp } = await startCheckout();
  expect((await rider.post(`/topups/${topUp.id}/cancel`)).body.state).toBe('failed');
  expect((await rider.getCard(card.id)).openWalletCents).toBe(0);
});

test('money captured after a failure is refunded', async () => {
  const { rider, card, topUp } = await startCheckout();
  await harness.devConsole.completeCheckout(topUp.checkoutUrl, 'decline');
  await rider.getTopUp(topUp.id);
  await harness.devConsole.captureLate(topUp.paymentRef);
  await harness.devConsole.advanceClock(2);
  expect((await rider.getTopUp(topUp.id)).state).toBe('refunded');
  expect(await harness.devConsole.getBooks(card.number)).toEqual({
    capturedCents: 1000,
    refundedCents: 1000,
    loadedCents: 0,
  });
});

test('a capture of another amount is listed for staff and not delivered', async () => {
  const { rider, topUp } = await startCheckout();
  capturedCentsOverrides.set(topUp.paymentRef, 900);
  await harness.devConsole.completeCheckout(topUp.checkoutUrl);
  await rider.getTopUp(topUp.id);
  const row = await harness.db
    .selectFrom('topUps')
    .selectAll()
    .where('id', '=', topUp.id)
    .executeTakeFirst();
  expect(row).toMatchObject({ orderedAt: null, reviewReason: 'capture_mismatch' });
});

test('an unsigned webhook is refused', async () => {
  expect(
    (await harness.guest.post('/payments/webhook', { event_type: 'payment_succeeded' })).status,
  ).toBe(401);
});

test('parallel captures get consecutive receipt numbers', async () => {
  const { rider, card } = await createCardHolder(harness);
  const topUps = await Promise.all(Array.from({ length: 8 }, () => rider.buyTopUp(card)));
  const numbers = topUps.map((topUp) => topUp.receiptNumber).sort((left, right) => left - right);
  expect(numbers).toEqual(numbers.map((_number, index) => numbers[0] + index));
});
