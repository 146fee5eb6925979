import { expect, test } from 'vitest';
import { createManualClock } from '../../support/manualClock';
import {
  createCardHolder,
  DAY_MINUTES,
  enableAutoRecharge,
  listNoticesOfKind,
  listTopUps,
  putAutoRecharge,
} from '../../support/scenarios';
import { setUpBackend } from '../../support/setUpBackend';

const harness = setUpBackend({ clock: createManualClock('2027-01-04T10:00:00Z') });

/** The card is below the threshold of its rule, and has not been synced yet. */
async function createLowCard(ruleFields = {}) {
  const { rider, card } = await createCardHolder(harness, { walletBalanceCents: 400 });
  return { rider, card, rule: await enableAutoRecharge(rider, card, ruleFields) };
}

async function getCapturedCents(card) {
  return (await harness.devConsole.getBooks(card.number)).capturedCents;
}

/** A bus loads the pending €10, and takes it as the fare. */
async function spendPendingTopUp(card) {
  await harness.devConsole.advanceClock(61);
  await harness.devConsole.ride(card.number, 1000);
  await harness.devConsole.advanceClock(0);
}

async function advanceToNextMonth() {
  const now = harness.context.clock.now();
  const secondOfNextMonth = Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1, 2);
  await harness.devConsole.advanceClock((secondOfNextMonth - now.getTime()) / 60_000);
}

test('parallel syncs below the threshold make one top-up and one notice', async () => {
  const { rider } = await createLowCard();
  await Promise.all(Array.from({ length: 10 }, () => rider.post('/cards/sync')));
  expect(await listTopUps(rider)).toMatchObject([
    { channel: 'auto', state: 'pending_card', amountCents: 1000 },
  ]);
  expect(await listNoticesOfKind(rider, 'auto_charge_made')).toMatchObject([
    { type: 'auto_recharge' },
  ]);
});

test('a balance equal to the threshold does not fire the rule', async () => {
  const { rider } = await createLowCard({ thresholdCents: 400 });
  await rider.post('/cards/sync');
  expect(await listTopUps(rider)).toEqual([]);
});

test('an unused card is charged once, however many days pass', async () => {
  const { card } = await createLowCard();
  for (let day = 0; day < 4; day++) await harness.devConsole.advanceClock(DAY_MINUTES);
  expect(await getCapturedCents(card)).toBe(1000);
});

test('the rule fires again only 24 h after the last charge', async () => {
  const { card } = await createLowCard();
  await harness.devConsole.advanceClock(0);
  await spendPendingTopUp(card);
  expect(await getCapturedCents(card)).toBe(1000);
  await harness.devConsole.advanceClock(23 * 60);
  expect(await getCapturedCents(card)).toBe(2000);
});

test('the 24 h interval survives relinking', async () => {
  const { rider, card, rule } = await createLowCard();
  await harness.devConsole.advanceClock(0);
  await spendPendingTopUp(card);
  await rider.delete(`/cards/${card.id}`);
  await putAutoRecharge(rider, await rider.linkCard(card.number), {
    paymentMethodId: rule.paymentMethodId,
  });
  await rider.post('/cards/sync');
  expect(await getCapturedCents(card)).toBe(1000);
});

test('a gateway outage of a week pauses nothing and ends in one charge', async () => {
  const { rider, card } = await createLowCard();
  await harness.devConsole.setFaults({ payments: 'down' });
  for (let day = 0; day < 7; day++) await harness.devConsole.advanceClock(DAY_MINUTES);
  await harness.devConsole.setFaults({});
  await harness.devConsole.advanceClock(15);
  await spendPendingTopUp(card);
  expect((await rider.getCard(card.id)).autoRecharge.status).toBe('active');
  expect(await getCapturedCents(card)).toBe(1000);
});

test('nobody is charged while the card system is down', async () => {
  const { card } = await createLowCard();
  await harness.devConsole.setFaults({ cardSystem: 'down' });
  await harness.devConsole.advanceClock(60);
  expect(await getCapturedCents(card)).toBe(0);
});

test('the rule waits while its amount would pass the balance cap', async () => {
  const { rider, card } = await createLowCard({ topUpCents: 5000 });
  await rider.buyTopUp(card, { amountCents: 10_000 });
  await rider.post('/cards/sync');
  expect(await getCapturedCents(card)).toBe(10_000);
});

test('the monthly limit stops charges until the next month, with one notice', async () => {
  await advanceToNextMonth();
  const { rider, card } = await createLowCard({ monthlyLimitCents: 1500 });
  await harness.devConsole.advanceClock(0);
  await spendPendingTopUp(card);
  await harness.devConsole.advanceClock(2 * DAY_MINUTES);
  expect(await getCapturedCents(card)).toBe(1000);
  expect((await rider.getCard(card.id)).autoRecharge.pauseReason).toBe('monthly_limit_reached');
  expect(await listNoticesOfKind(rider, 'monthly_limit_reached')).toHaveLength(1);
  await advanceToNextMonth();
  expect(await getCapturedCents(card)).toBe(2000);
});
