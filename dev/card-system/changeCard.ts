import { isDeepStrictEqual } from 'node:util';
import type { CardSnapshot, OperatorEvent } from '../../server/gateways/cardSystem';
import { applyCalendar, getValidThroughDate } from './calendar';
import type { ChipWrite } from './chip/protocol';
import { getToday, runInTransaction, type StandInContext } from './context';
import { appendEvents } from './events';
import type { CardRecord, PlacedOrder } from './records';

/** A card whose row is locked. `changeCard` saves whatever is mutated here. */
export interface LockedCard {
  context: StandInContext;
  record: CardRecord;
  /** The orders that were open when the card was locked, and any added since. Oldest first. */
  orders: PlacedOrder[];
  committedLoads: ChipWrite[];
}

async function lockCard(context: StandInContext, number: string): Promise<LockedCard | null> {
  const row = await context.db
    .selectFrom('card_system.cards')
    .select('record')
    .where('number', '=', number)
    .forUpdate()
    .executeTakeFirst();
  if (!row) return null;
  const orders: PlacedOrder[] = [];
  for (const id of row.record.snapshot.openOrderIds) {
    const { record } = await context.db
      .selectFrom('card_system.orders')
      .select('record')
      .where('id', '=', id)
      .$narrowType<{ record: PlacedOrder }>()
      .executeTakeFirstOrThrow();
    orders.push(record);
  }
  return { context, record: row.record, orders, committedLoads: [] };
}

async function saveCard(card: LockedCard, changedOrders: PlacedOrder[]): Promise<void> {
  const { db } = card.context;
  const { snapshot } = card.record;
  await db
    .updateTable('card_system.cards')
    .set({ record: card.record, valid_through: getValidThroughDate(snapshot) })
    .where('number', '=', snapshot.number)
    .execute();
  for (const order of changedOrders) {
    await db
      .updateTable('card_system.orders')
      .set({ record: order, loaded_at: order.loadedAt })
      .where('id', '=', order.id)
      .execute();
  }
  for (const { reference, amountCents } of card.committedLoads) {
    await db
      .insertInto('card_system.chip_loads')
      .values({ card_number: snapshot.number, reference, amount_cents: amountCents })
      .execute();
  }
}

/**
 * The only writer of a card, its chip and its open orders. It runs `mutate` under the row lock, so
 * a bus, a cancellation and an NFC step take turns. Resolves to null for an unknown `number`.
 */
export function changeCard<Result>(
  outerContext: StandInContext,
  number: string,
  mutate: (card: LockedCard) => Result | Promise<Result>,
): Promise<{ result: Result; snapshot: CardSnapshot } | null> {
  return runInTransaction(outerContext, async (context) => {
    const card = await lockCard(context, number);
    if (!card) return null;
    const { snapshot } = card.record;
    const previous = structuredClone({ snapshot, orders: card.orders });
    const today = getToday(context);

    applyCalendar(snapshot, today);
    const result = await mutate(card);
    applyCalendar(snapshot, today);
    snapshot.openOrderIds = card.orders
      .filter((order) => order.status === 'accepted' || order.status === 'in_doubt')
      .map((order) => order.id);

    const changedOrders = card.orders.filter(
      (order, index) => !isDeepStrictEqual(order, previous.orders[index]),
    );
    const events = changedOrders.map((order): OperatorEvent => ({
      type: 'order_changed',
      orderId: order.id,
    }));
    if (!isDeepStrictEqual(snapshot, previous.snapshot)) {
      snapshot.version += 1;
      events.push({ type: 'card_changed', cardNumber: number, version: snapshot.version });
    }
    await saveCard(card, changedOrders);
    await appendEvents(context.db, events);
    return { result, snapshot };
  });
}
