import { idSchema } from '../../domain/schemas/common';
import { checkWalletTopUp } from '../../domain/topUpRules';
import type { Order, OrderRequest } from '../../server/gateways/cardSystem';
import type { OperationBody, OperationReply } from '../../server/gateways/cardSystemContract';
import { addDuration, HOUR_MS } from '../../server/time';
import { ControlError } from '../stand-in/controlError';
import { changeCard, type LockedCard } from './changeCard';
import { findProduct, runInTransaction, type StandInContext } from './context';
import { canLoadOrder } from './loading';
import type { OrderRecord, PlacedOrder } from './records';

const BUS_DISTRIBUTION_DELAY_MS = HOUR_MS;
const ORDER_PAGE_SIZE = 200;

const UNLOADED_ORDER = {
  loadedCents: 0,
  readyAt: null,
  loadedAt: null,
  passPeriod: null,
  request: null,
  product: null,
  releasedWrite: null,
};

function toOrder(record: OrderRecord, card: Order['card'] = null): Order {
  const { id, status, loadedCents, readyAt, loadedAt, passPeriod } = record;
  return { id, status, loadedCents, readyAt, loadedAt, passPeriod, card };
}

/** Resolves to false if the id exists. Waits for a parallel transaction that inserts the same id. */
async function insertOrder({ db }: StandInContext, record: OrderRecord): Promise<boolean> {
  const row = await db
    .insertInto('card_system.orders')
    .values({ id: record.id, card_number: record.request?.cardNumber ?? null, record })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

function canAcceptOrder(card: LockedCard, order: PlacedOrder): boolean {
  const { catalog, faults } = card.context;
  const { isPhysical, walletBalanceCents } = card.record.snapshot;
  const { kind, amountCents, delivery } = order.request;
  if (faults.mode === 'refuse' || !canLoadOrder(card, order)) return false;
  if (delivery === 'nfc' && !isPhysical) return false;

  const openOrders = card.orders.filter(({ request }) => request.kind === kind);
  if (kind === 'pass') return openOrders.length === 0 && order.product?.priceCents === amountCents;
  const openWalletCents = openOrders.reduce((sum, { request }) => sum + request.amountCents, 0);
  const wallet = { walletBalanceCents, openWalletCents };
  return checkWalletTopUp(wallet, amountCents, catalog.config) === null;
}

/** Reads the order and its card in one statement, so that they agree. */
export async function getOrder({ db }: StandInContext, id: string): Promise<Order | null> {
  const row = await db
    .selectFrom('card_system.orders as orders')
    .leftJoin('card_system.cards as cards', 'cards.number', 'orders.card_number')
    .select(['orders.record as order', 'cards.record as card'])
    .where('orders.id', '=', id)
    .executeTakeFirst();
  return row ? toOrder(row.order, row.card?.snapshot) : null;
}

async function getExistingOrder(context: StandInContext, id: string): Promise<Order> {
  const order = await getOrder(context, id);
  if (!order) throw new Error(`order ${id} does not exist`);
  return order;
}

export function putOrder(
  outerContext: StandInContext,
  id: string,
  request: OrderRequest,
): Promise<Order> {
  return runInTransaction(outerContext, async (context) => {
    const product = request.kind === 'pass' ? findProduct(context, request.passProductId) : null;
    const order: PlacedOrder = { ...UNLOADED_ORDER, id, status: 'refused', request, product };
    if (!(await insertOrder(context, order))) return getExistingOrder(context, id);

    const change = await changeCard(context, request.cardNumber, (card) => {
      if (!canAcceptOrder(card, order)) return;
      order.status = 'accepted';
      if (request.delivery === 'bus') {
        order.readyAt = addDuration(context.clock.now(), BUS_DISTRIBUTION_DELAY_MS).toISOString();
      }
      card.orders.push(order);
    });
    return toOrder(order, change?.snapshot);
  });
}

export async function cancelOrder(context: StandInContext, id: string): Promise<Order> {
  await insertOrder(context, { ...UNLOADED_ORDER, id, status: 'cancelled' });
  const order = await getExistingOrder(context, id);
  if (order.status !== 'accepted' || !order.card) return order;

  await changeCard(context, order.card.number, (card) => {
    const lockedOrder = card.orders.find((candidate) => candidate.id === order.id);
    if (lockedOrder?.status === 'accepted') lockedOrder.status = 'cancelled';
  });
  return getExistingOrder(context, id);
}

export async function listLoadedOrders(
  { db }: StandInContext,
  { from, to, cursor }: OperationBody<'listLoadedOrders'>,
): Promise<OperationReply<'listLoadedOrders'>> {
  if (!idSchema.nullable().safeParse(cursor).success) {
    throw new ControlError(422, 'cursor is not an order id');
  }
  const rows = await db
    .selectFrom('card_system.orders as orders')
    .innerJoin('card_system.cards as cards', 'cards.number', 'orders.card_number')
    .select(['orders.record as order', 'cards.record as card'])
    .where('loaded_at', '>=', from)
    .where('loaded_at', '<', to)
    .$if(cursor !== null, (query) => query.where('orders.id', '>', cursor))
    .orderBy('orders.id')
    .limit(ORDER_PAGE_SIZE)
    .execute();
  const orders = rows.map((row) => toOrder(row.order, row.card.snapshot));
  return { orders, nextCursor: orders[ORDER_PAGE_SIZE - 1]?.id ?? null };
}
