import { expect, test } from 'vitest';
import {
  createCardHolder,
  DAY_MINUTES,
  getRelativeDate,
  listNoticesOfKind,
} from '../../support/scenarios';
import { setUpBackend } from '../../support/setUpBackend';

const harness = setUpBackend();

async function setBalance(card, walletBalanceCents) {
  await harness.devConsole.updateCard(card.number, { walletBalanceCents });
  await harness.devConsole.advanceClock(0);
}

async function createPassHolder() {
  const passExpiry = await getRelativeDate(harness, 10);
  return createCardHolder(harness, {
    isPersonalised: true,
    passProductId: 'monthly-general',
    passExpiry,
  });
}

test('a low-balance alert is sent once for each fall below the amount', async () => {
  const { rider, card } = await createCardHolder(harness, { walletBalanceCents: 900 });
  await rider.patch(`/cards/${card.id}`, { lowBalanceAlertCents: 500 });
  const noticeCounts = [];
  for (const balanceCents of [500, 400, 200, 1200, 300]) {
    await setBalance(card, balanceCents);
    noticeCounts.push((await listNoticesOfKind(rider, 'low_balance')).length);
  }
  expect(noticeCounts).toEqual([0, 1, 1, 1, 2]);
});

test('a pass that ends within 3 days gets one reminder', async () => {
  const { rider } = await createPassHolder();
  const noticeCounts = [];
  for (const dayCount of [5, 3, 1]) {
    await harness.devConsole.advanceClock(dayCount * DAY_MINUTES);
    noticeCounts.push((await listNoticesOfKind(rider, 'pass_ending')).length);
    await rider.post('/cards/sync');
  }
  expect(noticeCounts).toEqual([0, 1, 1]);
});

test('a pass with a renewal on its way gets no reminder', async () => {
  const { rider, card } = await createPassHolder();
  await rider.buyTopUp(card, { kind: 'pass', passProductId: 'monthly-general', amountCents: 4000 });
  await harness.devConsole.advanceClock(8 * DAY_MINUTES);
  await rider.post('/cards/sync');
  expect(await listNoticesOfKind(rider, 'pass_ending')).toEqual([]);
});

test('a card that expires within 30 days gets one reminder', async () => {
  const { rider } = await createCardHolder(harness, {
    cardExpiry: await getRelativeDate(harness, 40),
  });
  const noticeCounts = [];
  for (const dayCount of [8, 3, 5]) {
    await harness.devConsole.advanceClock(dayCount * DAY_MINUTES);
    noticeCounts.push((await listNoticesOfKind(rider, 'card_expiring')).length);
    await rider.post('/cards/sync');
  }
  expect(noticeCounts).toEqual([0, 1, 1]);
});
