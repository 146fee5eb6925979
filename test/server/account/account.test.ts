import { beforeEach, describe, expect, test } from 'vitest';
import { createNotice } from '../../../server/notices/createNotice';
import type { Rider } from '../../support/rider';
import { setUpBackend } from '../../support/setUpBackend';

const harness = setUpBackend();
let rider: Rider;

beforeEach(async () => {
  rider = await harness.signIn();
});

describe('settings', () => {
  test('the chosen language survives a sign-in from a phone in another language', async () => {
    await rider.patch('/me', { language: 'es' });
    expect((await harness.signIn(rider.email, { language: 'en' })).user.language).toBe('es');
  });

  test('a toggle that is left out keeps its value', async () => {
    await rider.put('/me/notification-settings', { notifyService: false });
    const { body } = await rider.put('/me/notification-settings', {});
    expect(body).toMatchObject({ notifyAutoRecharge: true, notifyService: false });
  });

  test('fields that are not settings are ignored', async () => {
    const { body } = await rider.patch('/me', { language: 'en', email: 'other@example.com' });
    expect(body).toEqual(rider.user);
  });
});

describe('the push token', () => {
  const getPushToken = async (client: Rider) => (await client.get('/me')).body.pushToken;

  test('it moves to the account that registered it last', async () => {
    const nextRider = await harness.signIn();
    await rider.put('/me/push-token', { pushToken: 'shared-phone' });
    await nextRider.put('/me/push-token', { pushToken: 'shared-phone' });
    expect(await Promise.all([rider, nextRider].map(getPushToken))).toEqual([null, 'shared-phone']);
  });

  test('parallel registrations leave it with one account', async () => {
    const riders = [rider, await harness.signIn(), await harness.signIn()];
    await Promise.all(
      riders.map((client) => client.put('/me/push-token', { pushToken: 'contested' })),
    );
    expect((await Promise.all(riders.map(getPushToken))).filter(Boolean)).toEqual(['contested']);
  });

  test('it ends with the sign-in that registered it', async () => {
    const phone = await harness.signIn(rider.email);
    await phone.put('/me/push-token', { pushToken: 'phone' });
    await phone.post('/auth/sign-out');
    expect(await getPushToken(rider)).toBeNull();
  });

  test('it survives a sign-out on another device', async () => {
    const browser = await harness.signIn(rider.email);
    await rider.put('/me/push-token', { pushToken: 'phone' });
    await browser.post('/auth/sign-out');
    expect(await getPushToken(rider)).toBe('phone');
  });
});

test('the overview is complete while the card system and the gateway are down', async () => {
  const card = await rider.linkNewCard();
  const method = await rider.savePaymentMethod();
  const paid = await rider.buyTopUp(card);
  const unpaid = (await rider.startTopUp(card)).body;
  await harness.devConsole.setFaults({ cardSystem: 'down', payments: 'down' });

  expect((await rider.get('/overview')).body).toMatchObject({
    user: rider.user,
    config: { maxBalanceCents: 15_000 },
    unreadNoticeCount: 0,
    recentTopUps: [{ id: unpaid.id }, { id: paid.id }],
    unfinishedTopUps: [{ id: unpaid.id }],
    paymentMethods: [method],
  });
});

describe('the export', () => {
  test('it is a JSON file with every kind of data', async () => {
    const card = await rider.linkNewCard({ alias: 'Lucía "🚌"', walletBalanceCents: 2000 });
    const unlinkedCard = await rider.linkNewCard();
    const method = await rider.savePaymentMethod();
    const topUp = await rider.buyTopUp(unlinkedCard);
    await rider.delete(`/cards/${unlinkedCard.id}`);
    await rider.put(`/cards/${card.id}/auto-recharge`, {
      enabled: true,
      thresholdCents: 500,
      topUpCents: 1000,
      paymentMethodId: method.id,
    });

    const { headers, body } = await rider.get('/me/export');

    expect(headers.get('content-disposition')).toBe('attachment; filename="saldika-data.json"');
    expect(body).toMatchObject({
      user: rider.user,
      signIns: [{ createdAt: expect.any(String) }],
      passkeys: [],
      paymentMethods: [method],
      cards: [{ number: card.number, alias: 'Lucía "🚌"' }],
      unlinkedCards: [{ number: unlinkedCard.number }],
      chargeRules: [{ cardId: card.id, thresholdCents: 500 }],
      topUps: [{ id: topUp.id }],
      notices: [],
    });
  });

  test('it holds every row of a history that spans several pages', async () => {
    const card = await rider.linkNewCard();
    await harness.db.transaction().execute(async (trx) => {
      for (let balanceCents = 0; balanceCents < 401; balanceCents++) {
        const content = { kind: 'low_balance', balanceCents } as const;
        await createNotice(trx, { userId: rider.user.id, linkId: card.id, content }, new Date());
      }
    });
    const { notices } = (await rider.get('/me/export')).body;
    expect(notices).toHaveLength(401);
    expect(new Set(notices.map(({ id }: { id: string }) => id)).size).toBe(401);
  });
});
