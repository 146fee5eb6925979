import { describe, expect, onTestFinished, test } from 'vitest';
import { startCardSystemStandIn } from '../../../dev/card-system/startCardSystemStandIn';
import { addCalendarDays, toCalendarDate } from '../../../domain/calendarDate';
import type { OperatorEvent, OrderRequest } from '../../../server/gateways/cardSystem';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../server/time';
import { placeOrder, readFeedToEnd } from '../../conformance/target';
import { setUpStandIn } from './setUpStandIn';

const WEEKLY_PASS = { kind: 'pass', passProductId: 'weekly-general', amountCents: 1400 } as const;

const standIn = setUpStandIn();

function orderForCard(cardNumber: string, fields?: Partial<OrderRequest>) {
  return placeOrder({ ...standIn, cardNumber }, fields);
}

function getDateInDays(dayCount: number) {
  return addCalendarDays(toCalendarDate(standIn.clock.now(), 'Europe/Madrid'), dayCount);
}

async function rideAfter(delayMs: number, cardNumber: string) {
  await standIn.clock.advance(delayMs);
  return standIn.controls.rideBus(cardNumber, { fareCents: 0 });
}

describe('buses', () => {
  test('a bus loads an order only once it is an hour old', async () => {
    const { number } = await standIn.controls.issueCard();
    await orderForCard(number);
    expect((await rideAfter(59 * MINUTE_MS, number)).walletBalanceCents).toBe(0);
    expect((await rideAfter(MINUTE_MS, number)).walletBalanceCents).toBe(500);
  });

  test('a bus does not load an NFC order', async () => {
    const { number } = await standIn.controls.issueCard();
    await orderForCard(number, { delivery: 'nfc' });
    expect((await rideAfter(HOUR_MS, number)).walletBalanceCents).toBe(0);
  });

  test('an order that a kiosk load has pushed over the cap is refused', async () => {
    const { number } = await standIn.controls.issueCard();
    const { id } = await orderForCard(number, { amountCents: 10_000 });
    await standIn.controls.loadAtKiosk(number, 6000);
    await rideAfter(HOUR_MS, number);
    expect(await standIn.controls.getOrderBooks(id)).toMatchObject({
      status: 'refused',
      loadCount: 0,
    });
  });

  test('of a bus and a parallel cancellation, exactly one wins', async () => {
    const { number } = await standIn.controls.issueCard();
    for (let round = 0; round < 10; round++) {
      const { id } = await orderForCard(number);
      await standIn.clock.advance(HOUR_MS);
      const [order] = await Promise.all([
        standIn.cardSystem.cancelOrder(id),
        standIn.cardSystem.getOrder(id).then(() => standIn.controls.rideBus(number)),
      ]);
      const { loadCount } = await standIn.controls.getOrderBooks(id);
      expect([order.status, loadCount]).toBeOneOf([
        ['loaded', 1],
        ['cancelled', 0],
      ]);
    }
  });

  test('the default fare is that of the profile, or 0 with a valid pass', async () => {
    const { controls } = standIn;
    const { number } = await controls.issueCard({ profileCode: 'youth' });
    expect((await controls.rideBus(number)).walletBalanceCents).toBe(-90);
    await controls.updateCard(number, { passProductId: 'monthly-youth' });
    expect((await controls.rideBus(number)).walletBalanceCents).toBe(-90);
  });
});

describe('calendar', () => {
  async function issueCardWithRenewal() {
    const fields = { isPersonalised: true, passProductId: 'monthly-general' };
    const card = await standIn.controls.issueCard({ ...fields, passExpiry: getDateInDays(2) });
    await orderForCard(card.number, WEEKLY_PASS);
    return rideAfter(HOUR_MS, card.number);
  }

  test('a renewal is queued from the day after the current pass', async () => {
    const card = await issueCardWithRenewal();
    expect(card.queuedPass?.startDate).toBe(addCalendarDays(card.passExpiry!, 1));
  });

  test('a second renewal is refused', async () => {
    const { number } = await issueCardWithRenewal();
    expect((await orderForCard(number, WEEKLY_PASS)).status).toBe('refused');
  });

  test('a queued pass becomes current on its start date, under a new version', async () => {
    const card = await issueCardWithRenewal();
    await standIn.clock.advance(3 * DAY_MS);
    expect(await standIn.controls.getCard(card.number)).toMatchObject({
      passProductId: 'weekly-general',
      passExpiry: card.queuedPass?.endDate,
      queuedPass: null,
      version: card.version + 1,
    });
  });

  test('a card expires after its last day, and the feed announces it', async () => {
    const { number, version } = await standIn.controls.issueCard({ cardExpiry: getDateInDays(0) });
    const { cursor } = await readFeedToEnd(standIn.cardSystem);
    await standIn.clock.advance(DAY_MS);
    const { events } = await readFeedToEnd(standIn.cardSystem, cursor);
    const expectedEvent = { type: 'card_changed', cardNumber: number, version: version + 1 };
    expect(events).toContainEqual(expectedEvent);
    expect((await standIn.controls.getCard(number)).status).toBe('expired');
  });
});

test('a reader of the feed misses no event while transactions commit in parallel', async () => {
  const { cardSystem, controls } = standIn;
  const cards = await Promise.all(Array.from({ length: 40 }, () => controls.issueCard()));
  let { cursor } = await readFeedToEnd(cardSystem);
  const receivedEvents: OperatorEvent[] = [];
  async function readNewEvents() {
    const page = await readFeedToEnd(cardSystem, cursor);
    receivedEvents.push(...page.events);
    cursor = page.cursor;
  }

  for (let index = 0; index < cards.length; index += 4) {
    const rides = cards.slice(index, index + 4).map((card) => controls.rideBus(card.number));
    await Promise.all([...rides, readNewEvents()]);
  }
  await readNewEvents();
  expect(receivedEvents).toHaveLength(cards.length);
});

test('cards and changed products survive a restart', async () => {
  const card = await standIn.controls.issueCard({ walletBalanceCents: 300 });
  const product = await standIn.controls.updateProduct('monthly-senior', { priceCents: 1100 });
  const restarted = await startCardSystemStandIn(standIn);
  onTestFinished(() => restarted.close());
  expect(await restarted.controls.getCard(card.number)).toEqual(card);
  expect(restarted.controls.listProducts()).toContainEqual(product);
});
