import { expect, test } from 'vitest';
import {
  createSharedCard,
  enableAutoRecharge,
  listNoticesOfKind,
  putAutoRecharge,
} from '../../support/scenarios';
import { setUpBackend } from '../../support/setUpBackend';

const harness = setUpBackend();

/** The holder shares a card with another account, which pays its auto-recharge. */
async function createCardWithRule() {
  const shared = await createSharedCard(harness, { walletBalanceCents: 900 });
  return { ...shared, rule: await enableAutoRecharge(shared.other, shared.otherCard) };
}

async function getCapturedAfterLowBalance(card) {
  await harness.devConsole.updateCard(card.number, { walletBalanceCents: 100 });
  await harness.devConsole.advanceClock(15);
  return (await harness.devConsole.getBooks(card.number)).capturedCents;
}

test('the holder stops automatic charging while the card system is down', async () => {
  const { holder, card } = await createCardWithRule();
  await harness.devConsole.setFaults({ cardSystem: 'down' });
  expect((await holder.put(`/cards/${card.id}/lost`)).status).toBe(200);
  await harness.devConsole.setFaults({});
  expect(await getCapturedAfterLowBalance(card)).toBe(0);
});

test('the payer of the rule reports the loss, and the holder is told', async () => {
  const { holder, other, otherCard } = await createCardWithRule();
  const { body } = await other.put(`/cards/${otherCard.id}/lost`);
  expect(body.autoRecharge).toMatchObject({ status: 'paused', pauseReason: 'card_lost' });
  expect(await listNoticesOfKind(holder, 'card_lost')).toHaveLength(1);
});

test('an account that neither holds the card nor pays a rule cannot report it', async () => {
  const { other, otherCard } = await createSharedCard(harness);
  expect((await other.put(`/cards/${otherCard.id}/lost`)).status).toBe(403);
});

test('the report cancels an automatic charge that a gateway outage delayed', async () => {
  const { holder, card } = await createCardWithRule();
  await harness.devConsole.setFaults({ payments: 'down' });
  await getCapturedAfterLowBalance(card);
  await holder.put(`/cards/${card.id}/lost`);
  await harness.devConsole.setFaults({});
  expect(await getCapturedAfterLowBalance(card)).toBe(0);
});

test('no rule can be enabled on a lost card', async () => {
  const { holder, card, other, otherCard, rule } = await createCardWithRule();
  await holder.put(`/cards/${card.id}/lost`);
  const response = await putAutoRecharge(other, otherCard, {
    paymentMethodId: rule.paymentMethodId,
  });
  expect(response.body.code).toBe('card_lost');
});

test('finding the card resumes its rule', async () => {
  const { holder, card } = await createCardWithRule();
  await holder.put(`/cards/${card.id}/lost`);
  await holder.delete(`/cards/${card.id}/lost`);
  expect(await getCapturedAfterLowBalance(card)).toBe(1000);
});
