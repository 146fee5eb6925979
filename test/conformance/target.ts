import { randomUUID } from 'node:crypto';
import { expect, onTestFinished } from 'vitest';
import type { CardSystem, OperatorEvent, OrderRequest } from '../../server/gateways/cardSystem';

export interface ConformanceTarget {
  baseUrl: string;
  cardSystem: CardSystem;
  /** An active physical card that nothing else uses during the run. */
  cardNumber: string;
}

export async function getCard({ cardSystem, cardNumber }: ConformanceTarget) {
  const [card] = await cardSystem.getCards([cardNumber]);
  expect(card?.number, 'the number of the test card').toBe(cardNumber);
  return card!;
}

/** Zeros pass the Luhn check. */
export async function getUnknownCardNumber({ cardSystem }: ConformanceTarget) {
  return '0'.repeat((await cardSystem.getConfig()).cardNumberLength);
}

/** The smallest wallet order for the test card, unless `fields` say otherwise. */
export async function placeOrder(
  { cardSystem, cardNumber }: ConformanceTarget,
  { id = randomUUID(), ...fields }: Partial<OrderRequest> & { id?: string } = {},
) {
  const { minTopUpCents } = await cardSystem.getConfig();
  onTestFinished(async () => {
    await cardSystem.cancelOrder(id);
  });
  return cardSystem.putOrder(id, {
    cardNumber,
    kind: 'wallet',
    amountCents: minTopUpCents,
    passProductId: null,
    delivery: 'bus',
    ...fields,
  });
}

export async function readFeedToEnd(cardSystem: CardSystem, startCursor: string | null = null) {
  const events: OperatorEvent[] = [];
  let page = await cardSystem.listEvents(startCursor, 1000);
  while (page.events.length > 0) {
    events.push(...page.events);
    page = await cardSystem.listEvents(page.cursor, 1000);
  }
  return { events, cursor: page.cursor };
}

export async function listLoadedOrderIds(cardSystem: CardSystem, from: Date, to: Date) {
  const ids: string[] = [];
  for await (const order of cardSystem.listLoadedOrders(from, to)) ids.push(order.id);
  return ids;
}
