import { expect, test } from 'vitest';
import { leaseTopUp } from '../../../server/topups/schedule';
import {
  createCardHolder,
  DAY_MINUTES,
  listNoticesOfKind,
  listTopUps,
} from '../../support/scenarios';
import { setUpBackend } from '../../support/setUpBackend';

const harness = setUpBackend();
const LOADED_BOOKS = { capturedCents: 1000, refundedCents: 0, loadedCents: 1000 };
const REFUNDED_BOOKS = { capturedCents: 1000, refundedCents: 1000, loadedCents: 0 };

async function buyPendingTopUp() {
  const { rider, card } = await createCardHolder(harness);
  return { rider, card, topUp: await rider.buyTopUp(card) };
}

async function rideAfter(minutes, card) {
  await harness.devConsole.advanceClock(minutes);
  await harness.devConsole.ride(card.number, 0);
  await harness.devConsole.advanceClock(0);
}

test('a ride in the first hour loads nothing', async () => {
  const { rider, card, topUp } = await buyPendingTopUp();
  await rideAfter(30, card);
  expect((await rider.getTopUp(topUp.id)).state).toBe('pending_card');
});

test('a ride after an hour applies the top-up, with one notice', async () => {
  const { rider, card, topUp } = await buyPendingTopUp();
  await rideAfter(61, card);
  expect(await rider.getTopUp(topUp.id)).toMatchObject({
    state: 'applied',
    appliedAt: expect.any(String),
  });
  expect(await rider.getCard(card.id)).toMatchObject({
    walletBalanceCents: 1000,
    pendingTopUps: [],
  });
  expect(await listNoticesOfKind(rider, 'top_up_applied')).toHaveLength(1);
});

test('a refused order is refunded', async () => {
  await harness.devConsole.setFaults({ cardSystem: 'refuse' });
  const { card, topUp } = await buyPendingTopUp();
  expect(topUp).toMatchObject({ state: 'refunded', failureReason: 'order_refused' });
  expect(await harness.devConsole.getBooks(card.number)).toEqual(REFUNDED_BOOKS);
});

test('a paid top-up waits out a card system outage with no refund', async () => {
  const { rider, card } = await createCardHolder(harness);
  const { body: topUp } = await rider.startTopUp(card);
  await harness.devConsole.setFaults({ cardSystem: 'down' });
  await harness.devConsole.completeCheckout(topUp.checkoutUrl);
  await harness.devConsole.advanceClock(DAY_MINUTES);
  expect((await rider.getTopUp(topUp.id)).state).toBe('paid');
  await harness.devConsole.setFaults({});
  await harness.devConsole.advanceClock(15);
  await rideAfter(61, card);
  expect(await harness.devConsole.getBooks(card.number)).toEqual(LOADED_BOOKS);
});

test('a top-up that waits for a bus can be cancelled for a refund', async () => {
  const { rider, card, topUp } = await buyPendingTopUp();
  expect((await rider.post(`/topups/${topUp.id}/cancel`)).body.state).toBe('refunded');
  await rideAfter(61, card);
  expect(await harness.devConsole.getBooks(card.number)).toEqual(REFUNDED_BOOKS);
});

test('a cancellation that arrives after the bus leaves the top-up applied', async () => {
  const { rider, card, topUp } = await buyPendingTopUp();
  await harness.devConsole.advanceClock(61);
  await harness.devConsole.ride(card.number, 0);
  expect((await rider.post(`/topups/${topUp.id}/cancel`)).body.state).toBe('applied');
  expect(await harness.devConsole.getBooks(card.number)).toEqual(LOADED_BOOKS);
});

test('of a cancellation and a bus in parallel, exactly one wins', async () => {
  const { rider, card, topUp } = await buyPendingTopUp();
  await harness.devConsole.advanceClock(61);
  await Promise.all([
    rider.post(`/topups/${topUp.id}/cancel`),
    harness.devConsole.ride(card.number, 0),
  ]);
  expect([LOADED_BOOKS, REFUNDED_BOOKS]).toContainEqual(
    await harness.devConsole.getBooks(card.number),
  );
});

test('an uncollected order gets one reminder, on day 7', async () => {
  const { rider } = await buyPendingTopUp();
  const noticeCounts = [];
  for (const dayCount of [6, 1, 1]) {
    await harness.devConsole.advanceClock(dayCount * DAY_MINUTES);
    noticeCounts.push((await listNoticesOfKind(rider, 'top_up_uncollected')).length);
  }
  expect(noticeCounts).toEqual([0, 1, 1]);
});

test('an uncollected order is refunded on day 30', async () => {
  const { rider } = await buyPendingTopUp();
  await harness.devConsole.advanceClock(30 * DAY_MINUTES);
  expect(await listTopUps(rider)).toMatchObject([
    { state: 'refunded', failureReason: 'not_collected' },
  ]);
});

test('the order of a card that becomes blocked is refunded', async () => {
  const { rider, card } = await buyPendingTopUp();
  await harness.devConsole.updateCard(card.number, { status: 'blocked' });
  await harness.devConsole.advanceClock(0);
  expect(await listTopUps(rider)).toMatchObject([
    { state: 'refunded', failureReason: 'card_blocked' },
  ]);
});

test('a top-up is refunded only when the gateway confirms the refund', async () => {
  const { rider, topUp } = await buyPendingTopUp();
  await harness.devConsole.setRefundOutcome('pending');
  expect((await rider.post(`/topups/${topUp.id}/cancel`)).body.state).toBe('failed');
  await harness.devConsole.setRefundOutcome('succeeded');
  await harness.devConsole.advanceClock(1);
  expect((await rider.getTopUp(topUp.id)).state).toBe('refunded');
});

test('the worker takes over a top-up whose lease has expired', async () => {
  const { rider, card } = await createCardHolder(harness);
  const { body: topUp } = await rider.startTopUp(card);
  await leaseTopUp(harness.db, topUp.id, harness.context.clock.now());
  await harness.devConsole.completeCheckout(topUp.checkoutUrl);
  await harness.devConsole.advanceClock(0);
  expect(await listTopUps(rider)).toMatchObject([{ state: 'pending_payment' }]);
  await harness.devConsole.advanceClock(1);
  expect(await listTopUps(rider)).toMatchObject([{ state: 'pending_card' }]);
});
