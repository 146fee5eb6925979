import { afterEach, expect, test } from 'vitest';
import {
  createCardHolder,
  DAY_MINUTES,
  getRelativeDate,
  listNoticesOfKind,
  listTopUps,
} from '../../support/scenarios';
import { setUpBackend } from '../../support/setUpBackend';

const harness = setUpBackend();
const passProductId = 'weekly-general';
const PRICE_CENTS = 1400;

afterEach(() => harness.devConsole.setProductPrice(passProductId, PRICE_CENTS));

function putRenewal({ rider, card, method }, priceCents) {
  return rider.put(`/cards/${card.id}/pass-renewal`, {
    enabled: true,
    passProductId,
    priceCents,
    paymentMethodId: method.id,
  });
}

async function createRenewal(remainingDays) {
  const passExpiry = await getRelativeDate(harness, remainingDays);
  const { rider, card } = await createCardHolder(harness, {
    isPersonalised: true,
    passProductId,
    passExpiry,
  });
  const scenario = { rider, card, method: await rider.savePaymentMethod() };
  expect((await putRenewal(scenario, PRICE_CENTS)).status).toBe(200);
  return scenario;
}

async function getPauseReason({ rider, card }) {
  return (await rider.getCard(card.id)).passRenewal.pauseReason;
}

test('a pass is not renewed earlier than 3 days before it ends', async () => {
  const { rider } = await createRenewal(5);
  await rider.post('/cards/sync');
  expect(await listTopUps(rider)).toEqual([]);
});

test('parallel syncs renew an ending pass once, with no ending reminder', async () => {
  const { rider } = await createRenewal(3);
  await Promise.all(Array.from({ length: 10 }, () => rider.post('/cards/sync')));
  expect(await listTopUps(rider)).toMatchObject([
    {
      kind: 'pass',
      channel: 'auto',
      state: 'pending_card',
      passStartDate: await getRelativeDate(harness, 4),
    },
  ]);
  expect(await listNoticesOfKind(rider, 'pass_ending')).toEqual([]);
});

test('a daily rider is charged once for each period', async () => {
  const { card } = await createRenewal(3);
  for (let day = 0; day < 11; day++) {
    await harness.devConsole.advanceClock(DAY_MINUTES);
    await harness.devConsole.ride(card.number, 0);
  }
  expect(await harness.devConsole.getBooks(card.number)).toMatchObject({
    capturedCents: 2 * PRICE_CENTS,
    loadedCents: 2 * PRICE_CENTS,
  });
});

test('a changed price charges nothing until the rider agrees to it', async () => {
  const scenario = await createRenewal(2);
  await harness.devConsole.setProductPrice(passProductId, 1600);
  await harness.devConsole.advanceClock(0);
  expect(await getPauseReason(scenario)).toBe('price_changed');
  expect(await listTopUps(scenario.rider)).toEqual([]);
  await putRenewal(scenario, 1600);
  await harness.devConsole.advanceClock(0);
  expect(await listTopUps(scenario.rider)).toMatchObject([{ amountCents: 1600 }]);
});

test('lost eligibility pauses the renewal and charges nothing', async () => {
  const scenario = await createRenewal(2);
  await harness.devConsole.updateCard(scenario.card.number, { profileCode: 'child' });
  await harness.devConsole.advanceClock(0);
  expect(await getPauseReason(scenario)).toBe('not_eligible');
  expect(await listTopUps(scenario.rider)).toEqual([]);
});

test('a renewal that the rider cancels is not charged again', async () => {
  const scenario = await createRenewal(2);
  await harness.devConsole.advanceClock(0);
  const [topUp] = await listTopUps(scenario.rider);
  await scenario.rider.post(`/topups/${topUp.id}/cancel`);
  await harness.devConsole.advanceClock(DAY_MINUTES);
  expect(await getPauseReason(scenario)).toBe('renewal_cancelled');
  expect(await listTopUps(scenario.rider)).toMatchObject([{ state: 'refunded' }]);
});

test('a card with no pass cannot enable renewal', async () => {
  const { rider, card } = await createCardHolder(harness, { isPersonalised: true });
  const method = await rider.savePaymentMethod();
  expect((await putRenewal({ rider, card, method }, PRICE_CENTS)).body.code).toBe('pass_required');
});
