import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  getCard,
  getUnknownCardNumber,
  placeOrder,
  readFeedToEnd,
  type ConformanceTarget,
} from './target';

export function registerOrderTests(getTarget: () => ConformanceTarget) {
  describe('orders', () => {
    test('an accepted order is open on its card and leaves the balance unchanged', async () => {
      const { walletBalanceCents } = await getCard(getTarget());
      const order = await placeOrder(getTarget());
      expect(order).toMatchObject({
        status: 'accepted',
        loadedCents: 0,
        readyAt: expect.any(String),
        card: { walletBalanceCents, openOrderIds: expect.arrayContaining([order.id]) },
      });
    });

    test('an accepted order raises the version of its card', async () => {
      const { version } = await getCard(getTarget());
      expect((await placeOrder(getTarget())).card?.version).toBeGreaterThan(version);
    });

    test('parallel requests with one id make one order', async () => {
      const { openOrderIds } = await getCard(getTarget());
      const id = randomUUID();
      await Promise.all(Array.from({ length: 10 }, () => placeOrder(getTarget(), { id })));
      const card = await getCard(getTarget());
      expect(card.openOrderIds.toSorted()).toEqual([...openOrderIds, id].toSorted());
    });

    test('an order over the balance cap is refused', async () => {
      const { maxBalanceCents } = await getTarget().cardSystem.getConfig();
      const order = await placeOrder(getTarget(), { amountCents: 2 * maxBalanceCents });
      expect(order.status).toBe('refused');
    });

    test('an order for an unknown card is refused', async () => {
      const cardNumber = await getUnknownCardNumber(getTarget());
      const order = await placeOrder(getTarget(), { cardNumber });
      expect(order).toMatchObject({ status: 'refused', card: null });
    });

    test('a refused id stays refused with a valid body', async () => {
      const { id } = await placeOrder(getTarget(), { kind: 'pass', passProductId: 'unknown' });
      expect((await placeOrder(getTarget(), { id })).status).toBe('refused');
    });

    test('an unknown id has no order', async () => {
      expect(await getTarget().cardSystem.getOrder(randomUUID())).toBeNull();
    });

    test('a cancelled order is no longer open on its card', async () => {
      const { id } = await placeOrder(getTarget());
      const order = await getTarget().cardSystem.cancelOrder(id);
      expect(order.status).toBe('cancelled');
      expect(order.card?.openOrderIds).not.toContain(id);
    });

    test('a repeated request does not reopen a cancelled order', async () => {
      const { id } = await placeOrder(getTarget());
      await getTarget().cardSystem.cancelOrder(id);
      expect((await placeOrder(getTarget(), { id })).status).toBe('cancelled');
    });

    test('an order that arrives after its cancellation is cancelled', async () => {
      const id = randomUUID();
      await getTarget().cardSystem.cancelOrder(id);
      expect((await placeOrder(getTarget(), { id })).status).toBe('cancelled');
    });

    test('an order that races its cancellation ends cancelled', async () => {
      const { cardSystem } = getTarget();
      const id = randomUUID();
      await Promise.all([placeOrder(getTarget(), { id }), cardSystem.cancelOrder(id)]);
      expect((await cardSystem.getOrder(id))?.status).toBe('cancelled');
    });
  });

  describe('event feed', () => {
    test('a cancellation is announced for the order and for its card', async () => {
      const { cardSystem, cardNumber } = getTarget();
      const { id } = await placeOrder(getTarget());
      const { cursor } = await readFeedToEnd(cardSystem);
      const { card } = await cardSystem.cancelOrder(id);
      await expect
        .poll(async () => (await readFeedToEnd(cardSystem, cursor)).events)
        .toEqual(
          expect.arrayContaining([
            { type: 'order_changed', orderId: id },
            { type: 'card_changed', cardNumber, version: card?.version },
          ]),
        );
    });

    test('pages of one event continue where the previous page ended', async () => {
      const { cardSystem } = getTarget();
      const { cursor } = await readFeedToEnd(cardSystem);
      await cardSystem.cancelOrder((await placeOrder(getTarget())).id);
      const readTwoEvents = async () => (await cardSystem.listEvents(cursor, 2)).events;
      await expect.poll(readTwoEvents).toHaveLength(2);

      const firstPage = await cardSystem.listEvents(cursor, 1);
      const secondPage = await cardSystem.listEvents(firstPage.cursor, 1);
      expect([...firstPage.events, ...secondPage.events]).toEqual(await readTwoEvents());
    });
  });
}
