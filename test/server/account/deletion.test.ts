import { beforeAll, describe, expect, test } from 'vitest';
import type { Card } from '../../../domain/schemas/cards';
import { getSuccessBody } from '../../support/apiClient';
import { findTablesContaining } from '../../support/databaseSearch';
import type { Rider } from '../../support/rider';
import { setUpBackend } from '../../support/setUpBackend';

const harness = setUpBackend();

const listGatewayMethods = (rider: Rider) =>
  harness.backend.payments.controls.listMethods(rider.user.id);

describe('deleting an account with a top-up in each open state', () => {
  let rider: Rider;
  let relative: Rider;
  let card: Card;
  let tablesWithAddress: string[];

  beforeAll(async () => {
    const { devConsole, guest, backend, db } = harness;
    rider = await harness.signIn();
    relative = await harness.signIn();
    card = await rider.linkNewCard({ alias: 'Private alias', walletBalanceCents: 600 });
    await relative.linkCard(card.number);
    const { id: paymentMethodId } = await rider.savePaymentMethod();
    const rule = { enabled: true, thresholdCents: 500, topUpCents: 1000, paymentMethodId };
    await getSuccessBody(rider.put(`/cards/${card.id}/auto-recharge`, rule));
    await rider.put('/me/push-token', { pushToken: 'private-push-token' });
    const topUps = [
      await getSuccessBody(
        rider.startTopUp(card, { amountCents: 500, idempotencyKey: rider.email }),
      ),
      await rider.buyTopUp(card, { amountCents: 1000, channel: 'nfc' }),
      await rider.buyTopUp(card, { amountCents: 2000 }),
    ];
    expect(topUps.map(({ state }) => state)).toEqual(['pending_payment', 'paid', 'pending_card']);

    // Leaves an unused code, and mail that waits for a retry.
    await guest.post('/auth/otp/request', { email: rider.email });
    await devConsole.setFaults({ mail: 'down' });
    await devConsole.sendNotice('Diversion', 'Line 4 is diverted.');
    await backend.runDueWork();
    expect(await findTablesContaining(db, rider.email)).toEqual(['top_ups', 'users']);

    await getSuccessBody(rider.delete('/me'));
    tablesWithAddress = await findTablesContaining(db, rider.email);

    await devConsole.setFaults({});
    await devConsole.advanceClock(61);
    await devConsole.ride(card.number, 0);
    await devConsole.advanceClock(1);
  });

  test('the unpaid one is cancelled, the unwritten one refunded and the ordered one loaded', async () => {
    const topUps = await harness.db
      .selectFrom('topUps')
      .selectAll()
      .where('cardNumber', '=', card.number)
      .orderBy('sequence')
      .execute();
    expect(topUps).toMatchObject([
      { state: 'failed', userId: null, receiptNumber: null },
      { state: 'refunded', userId: null, receiptNumber: expect.any(Number) },
      { state: 'applied', userId: null, receiptNumber: expect.any(Number) },
    ]);
    expect(await harness.devConsole.getBooks(card.number)).toEqual({
      capturedCents: 3000,
      refundedCents: 1000,
      loadedCents: 2000,
    });
  });

  test('its address is at once in no table, queued work included', () => {
    expect(tablesWithAddress).toEqual([]);
  });

  test('its id, alias and push token are in no table', async () => {
    for (const text of [rider.user.id, 'Private alias', 'private-push-token']) {
      expect(await findTablesContaining(harness.db, text), text).toEqual([]);
    }
  });

  test('its queued mail is not sent', async () => {
    const subjects = (await harness.devConsole.getMail(rider.email)).map(({ subject }) => subject);
    expect(subjects).toEqual([
      expect.stringContaining('sign-in code'),
      expect.stringContaining('sign-in code'),
    ]);
  });

  test('its saved method is deleted at the gateway', async () => {
    expect(await listGatewayMethods(rider)).toEqual([]);
  });

  test('its rule charges no more', async () => {
    await harness.devConsole.updateCard(card.number, { walletBalanceCents: 100 });
    await harness.devConsole.advanceClock(20);
    expect((await harness.devConsole.getBooks(card.number)).capturedCents).toBe(3000);
  });

  test('another account keeps its link to the card', async () => {
    expect((await relative.get('/cards')).body).toMatchObject([{ number: card.number }]);
  });

  test('a new account with its address inherits nothing', async () => {
    const successor = await harness.signIn(rider.email);
    expect(successor.user.id).not.toBe(rider.user.id);
    expect((await successor.get('/me/export')).body).toMatchObject({
      cards: [],
      unlinkedCards: [],
      paymentMethods: [],
      topUps: [],
      notices: [],
    });
  });
});

test('the tokens of every device stop working at once', async () => {
  const rider = await harness.signIn();
  const otherDevice = await harness.signIn(rider.email);
  await rider.delete('/me');
  for (const { accessToken, refreshToken } of [rider, otherDevice]) {
    expect((await harness.createClient({ accessToken }).get('/cards')).status).toBe(401);
    expect((await harness.guest.post('/auth/refresh', { refreshToken })).status).toBe(401);
  }
});

test('a bank card saved on a set-up page after the deletion is deleted at the gateway', async () => {
  const rider = await harness.signIn();
  const { checkoutUrl } = (await rider.post('/me/payment-methods')).body;
  await rider.delete('/me');
  await harness.devConsole.completeCheckout(checkoutUrl);
  expect(await listGatewayMethods(rider)).toHaveLength(1);
  await harness.devConsole.advanceClock(1);
  expect(await listGatewayMethods(rider)).toEqual([]);
});

test('a bank card saved by a purchase that wins the race with the deletion is deleted too', async () => {
  const rider = await harness.signIn();
  const { body } = await rider.startTopUp(await rider.linkNewCard(), { savePaymentMethod: true });
  await rider.delete('/me');
  await harness.devConsole.completeCheckout(body.checkoutUrl);
  expect(await listGatewayMethods(rider)).toHaveLength(1);
  await harness.devConsole.advanceClock(1);
  expect(await listGatewayMethods(rider)).toEqual([]);
});

test('requests that race the deletion cause no server error and leave nothing behind', async () => {
  for (let round = 0; round < 3; round++) {
    const rider = await harness.signIn();
    const card = await rider.linkNewCard();
    const { number } = await harness.devConsole.issueCard();
    const { id: paymentMethodId } = await rider.savePaymentMethod();
    const responses = await Promise.all([
      rider.startTopUp(card, { paymentMethodId }),
      rider.post('/cards', { number }),
      rider.post('/me/payment-methods'),
      rider.put('/me/push-token', { pushToken: 'racing' }),
      rider.post('/auth/refresh', { refreshToken: rider.refreshToken }),
      rider.delete('/me'),
      rider.delete('/me'),
    ]);
    await harness.devConsole.advanceClock(1);
    expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
    expect(await findTablesContaining(harness.db, rider.user.id)).toEqual([]);
  }
});
