import { expect, test } from 'vitest';
import { createCardHolder, createSharedCard, listTopUps } from '../../support/scenarios';
import { setUpBackend } from '../../support/setUpBackend';

const harness = setUpBackend();

test('a paid top-up is pending and left out of the balance', async () => {
  const { rider, card } = await createCardHolder(harness, { walletBalanceCents: 300 });
  expect((await rider.buyTopUp(card)).state).toBe('pending_card');
  expect(await rider.getCard(card.id)).toMatchObject({
    walletBalanceCents: 300,
    pendingTopUps: [{ kind: 'wallet', amountCents: 1000 }],
  });
});

test('50 parallel requests with one key make one top-up and one charge', async () => {
  const { rider, card } = await createCardHolder(harness);
  const method = await rider.savePaymentMethod();
  const fields = { idempotencyKey: 'key', amountCents: 10_000, paymentMethodId: method.id };
  const responses = await Promise.all(
    Array.from({ length: 50 }, () => rider.startTopUp(card, fields)),
  );
  const topUps = await listTopUps(rider);
  expect(topUps).toHaveLength(1);
  expect(responses.map(({ body }) => body.id)).toEqual(Array(50).fill(topUps[0].id));
  expect((await harness.devConsole.getBooks(card.number)).capturedCents).toBe(10_000);
});

test('parallel requests with one key all get the checkout URL', async () => {
  const { rider, card } = await createCardHolder(harness);
  const responses = await Promise.all(
    Array.from({ length: 10 }, () => rider.startTopUp(card, { idempotencyKey: 'key' })),
  );
  expect([...new Set(responses.map(({ body }) => body.checkoutUrl))]).toEqual([expect.any(String)]);
});

test('a known key is answered before any rule is checked', async () => {
  const { rider, card } = await createCardHolder(harness);
  const topUp = await rider.buyTopUp(card, { idempotencyKey: 'key' });
  await rider.delete(`/cards/${card.id}`);
  await harness.devConsole.setFaults({ cardSystem: 'down' });
  expect((await rider.startTopUp(card, { idempotencyKey: 'key' })).body.id).toBe(topUp.id);
});

test('a known key with another body gets 422', async () => {
  const { rider, card } = await createCardHolder(harness);
  await rider.startTopUp(card, { idempotencyKey: 'key' });
  expect(await rider.startTopUp(card, { idempotencyKey: 'key', amountCents: 2000 })).toMatchObject({
    status: 422,
    body: { code: 'idempotency_key_reused' },
  });
});

test('parallel purchases by two accounts never pass the balance cap', async () => {
  const { holder, card, other, otherCard } = await createSharedCard(harness, {
    walletBalanceCents: 3000,
  });
  const responses = await Promise.all(
    Array.from({ length: 10 }).flatMap(() => [
      holder.startTopUp(card, { amountCents: 4000 }),
      other.startTopUp(otherCard, { amountCents: 4000 }),
    ]),
  );
  expect(responses.filter(({ status }) => status === 200)).toHaveLength(3);
  expect(responses.filter(({ body }) => body.code === 'balance_cap_exceeded')).toHaveLength(17);
});

test('the cap is checked against the current balance, not the stored one', async () => {
  const { rider, card } = await createCardHolder(harness);
  await harness.devConsole.updateCard(card.number, { walletBalanceCents: 14_500 });
  expect((await rider.startTopUp(card)).body.code).toBe('balance_cap_exceeded');
});

test('an order that a bus has just loaded counts once against the cap', async () => {
  const { rider, card } = await createCardHolder(harness);
  await rider.buyTopUp(card, { amountCents: 10_000 });
  await harness.devConsole.advanceClock(61);
  await harness.devConsole.ride(card.number, 0);
  expect((await rider.startTopUp(card, { amountCents: 5000 })).status).toBe(200);
});

test.each(['blocked', 'expired'])(
  'a card that is %s after linking cannot be topped up',
  async (status) => {
    const { rider, card } = await createCardHolder(harness);
    await harness.devConsole.updateCard(card.number, { status });
    expect(await rider.startTopUp(card)).toMatchObject({
      status: 422,
      body: { code: `card_${status}` },
    });
  },
);

test('an NFC top-up requires a physical card', async () => {
  const { rider, card } = await createCardHolder(harness, { isPhysical: false });
  expect((await rider.startTopUp(card, { channel: 'nfc' })).body.code).toBe('card_not_physical');
});

test('with the card system down, a purchase gets 503 and creates nothing', async () => {
  const { rider, card } = await createCardHolder(harness);
  await harness.devConsole.setFaults({ cardSystem: 'down' });
  expect((await rider.startTopUp(card)).status).toBe(503);
  expect(await listTopUps(rider)).toEqual([]);
});

test('the payment method of another account gets 404', async () => {
  const { holder, other, otherCard } = await createSharedCard(harness);
  const method = await holder.savePaymentMethod();
  expect((await other.startTopUp(otherCard, { paymentMethodId: method.id })).status).toBe(404);
});

test.each([
  [true, 1],
  [false, 0],
])('savePaymentMethod %s leaves %i saved methods', async (savePaymentMethod, expectedCount) => {
  const { rider, card } = await createCardHolder(harness);
  await rider.buyTopUp(card, { savePaymentMethod });
  expect((await rider.get('/me/payment-methods')).body).toHaveLength(expectedCount);
});

test('a return URL outside the allow-list is refused', async () => {
  const { rider, card } = await createCardHolder(harness);
  const response = await rider.startTopUp(card, { returnUrl: 'https://other.example.com/' });
  expect(response.body.code).toBe('return_url_not_allowed');
});

test('the return page does not redirect outside the allow-list', async () => {
  expect((await harness.guest.get('/payments/return?to=other://page')).status).toBe(422);
});
