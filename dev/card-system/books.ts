import { sql } from 'kysely';
import type { Order } from '../../server/gateways/cardSystem';
import type { StandInContext } from './context';

// The books count what the chips have committed, so they include a load that is still in doubt.

export interface CardBooks {
  /** From orders only. Kiosk loads are left out. */
  loadedCents: number;
}

export interface OrderBooks extends CardBooks {
  orderId: string;
  /** null if the order never arrived. */
  status: Order['status'] | null;
  loadCount: number;
}

const LOADED_CENTS = sql<number>`coalesce(sum(amount_cents), 0)::integer`.as('loadedCents');

export function getCardBooks({ db }: StandInContext, number?: string): Promise<CardBooks> {
  const query = db
    .selectFrom('card_system.chip_loads as loads')
    .innerJoin('card_system.orders as orders', 'orders.id', 'loads.reference')
    .select(LOADED_CENTS);
  return (number ? query.where('loads.card_number', '=', number) : query).executeTakeFirstOrThrow();
}

export function listOrderBooks({ db }: StandInContext, ids?: string[]): Promise<OrderBooks[]> {
  return db
    .selectFrom('card_system.orders as orders')
    .leftJoin('card_system.chip_loads as loads', 'loads.reference', 'orders.id')
    .select([
      'orders.id as orderId',
      sql<Order['status']>`record ->> 'status'`.as('status'),
      sql<number>`count(reference)::integer`.as('loadCount'),
      LOADED_CENTS,
    ])
    .$if(ids !== undefined, (query) => query.where('orders.id', '=', sql<string>`ANY(${ids})`))
    .groupBy('orders.id')
    .execute();
}

export async function getOrderBooks(context: StandInContext, orderId: string): Promise<OrderBooks> {
  const [books] = await listOrderBooks(context, [orderId]);
  return books ?? { orderId, status: null, loadCount: 0, loadedCents: 0 };
}
