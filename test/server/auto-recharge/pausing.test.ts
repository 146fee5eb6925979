import { expect, test } from 'vitest';
import {
  createCardHolder,
  DAY_MINUTES,
  listNoticesOfKind,
  listTopUps,
  putAutoRecharge,
} from '../../support/scenarios';
import { setUpBackend } from '../../support/setUpBackend';

const harness = setUpBackend();

async function createRule(walletBalanceCents, bankCardId) {
  const { rider, card } = await createCardHolder(harness, { walletBalanceCents });
  const method = await rider.savePaymentMethod(bankCardId);
  await putAutoRecharge(rider, card, { paymentMethodId: method.id });
  return { rider, card, method };
}

async function expectPausedOnce({ rider, card }, pauseReason) {
  const { body: rule } = await rider.get(`/cards/${card.id}/auto-recharge`);
  expect(rule).toMatchObject({ enabled: false, status: 'paused', pauseReason });
  expect(await listNoticesOfKind(rider, 'rule_paused')).toHaveLength(1);
}

test.each([
  ['declines_later', 'payment_declined'],
  ['authenticates_later', 'authentication_required'],
])('bank card %s pauses the rule with %s after one attempt', async (bankCardId, reason) => {
  const scenario = await createRule(400, bankCardId);
  for (let day = 0; day < 3; day++) await harness.devConsole.advanceClock(DAY_MINUTES);
  await expectPausedOnce(scenario, reason);
  expect(await listTopUps(scenario.rider)).toMatchObject([{ state: 'failed' }]);
});

test('removing the payment method pauses the rule', async () => {
  const scenario = await createRule(900);
  await scenario.rider.delete(`/me/payment-methods/${scenario.method.id}`);
  await expectPausedOnce(scenario, 'payment_method_removed');
});

test('an expired payment method pauses the rule before the balance falls', async () => {
  const scenario = await createRule(900, 'expiring');
  await harness.devConsole.advanceClock(63 * DAY_MINUTES);
  await expectPausedOnce(scenario, 'payment_method_expired');
});

test('a blocked card pauses the rule', async () => {
  const scenario = await createRule(900);
  await harness.devConsole.updateCard(scenario.card.number, { status: 'blocked' });
  await harness.devConsole.advanceClock(0);
  await expectPausedOnce(scenario, 'card_not_active');
});

test('a top-up that no bus collects in 30 days pauses the rule', async () => {
  const scenario = await createRule(400);
  for (const dayCount of [0, 30, 2]) await harness.devConsole.advanceClock(dayCount * DAY_MINUTES);
  await expectPausedOnce(scenario, 'not_collected');
  expect(await listTopUps(scenario.rider)).toMatchObject([{ state: 'refunded' }]);
});

test('saving a paused rule with another method resumes it', async () => {
  const { rider, card } = await createRule(400, 'declines_later');
  await harness.devConsole.advanceClock(0);
  await putAutoRecharge(rider, card, { paymentMethodId: (await rider.savePaymentMethod()).id });
  await harness.devConsole.advanceClock(DAY_MINUTES);
  expect(await listTopUps(rider)).toMatchObject([{ state: 'pending_card' }, { state: 'failed' }]);
});
