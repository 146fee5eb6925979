import { expect, test } from 'vitest';
import {
  createCardHolder,
  createSharedCard,
  enableAutoRecharge,
  listNoticesOfKind,
  putAutoRecharge,
} from '../../support/scenarios';
import { setUpBackend } from '../../support/setUpBackend';

const harness = setUpBackend();

test('a card with no saved rule reports it as off', async () => {
  const { rider, card } = await createCardHolder(harness);
  expect((await rider.get(`/cards/${card.id}/auto-recharge`)).body).toMatchObject({
    enabled: false,
    status: 'off',
  });
});

test.each([
  ['threshold_too_high', { thresholdCents: 14_000 }],
  ['amount_not_whole', { topUpCents: 1050 }],
  ['payment_method_required', {}],
])('a rule is refused with %s', async (code, fields) => {
  const { rider, card } = await createCardHolder(harness);
  expect(await putAutoRecharge(rider, card, fields)).toMatchObject({ status: 422, body: { code } });
});

test('a rule cannot use the payment method of another account', async () => {
  const { holder, other, otherCard } = await createSharedCard(harness);
  const method = await holder.savePaymentMethod();
  expect((await putAutoRecharge(other, otherCard, { paymentMethodId: method.id })).status).toBe(
    404,
  );
});

test('a second account cannot replace an enabled rule', async () => {
  const { holder, card, other, otherCard } = await createSharedCard(harness);
  await enableAutoRecharge(holder, card);
  const method = await other.savePaymentMethod();
  expect((await putAutoRecharge(other, otherCard, { paymentMethodId: method.id })).status).toBe(
    409,
  );
});

test('the holder replaces the rule of another account, which is told', async () => {
  const { holder, card, other, otherCard } = await createSharedCard(harness);
  await enableAutoRecharge(other, otherCard);
  await enableAutoRecharge(holder, card);
  expect((await other.getCard(otherCard.id)).autoRecharge).toMatchObject({
    status: 'off',
    isEnabledByOtherAccount: true,
  });
  expect(await listNoticesOfKind(other, 'rule_replaced')).toHaveLength(1);
});

test('switching a rule off cancels the charge that a gateway outage delayed', async () => {
  const { rider, card } = await createCardHolder(harness);
  await enableAutoRecharge(rider, card);
  await harness.devConsole.setFaults({ payments: 'down' });
  await rider.post('/cards/sync');
  await putAutoRecharge(rider, card, { enabled: false });
  await harness.devConsole.setFaults({});
  await harness.devConsole.advanceClock(15);
  expect((await harness.devConsole.getBooks(card.number)).capturedCents).toBe(0);
});
