import { sql } from 'kysely';
import type { Order } from '../../server/gateways/cardSystem';
import type { StandInContext } from './context';
import { getOrder } from './orders';

// The books count what the chips have committed, so they include a load that is still in doubt.

export interface CardBooks {
  /** From orders only. Kiosk loads are left out. */
  loadedCents: number;
}

export interface OrderBooks extends CardBooks {
  status: Order['status'] | null;
  loadCount: number;
}

export function getCardBooks({ db }: StandInContext, number?: string): Promise<CardBooks> {
  const query = db
    .selectFrom('card_system.chip_loads as loads')
    .innerJoin('card_system.orders as orders', 'orders.id', 'loads.reference')
    .select(sql<number>`coalesce(sum(amount_cents), 0)::integer`.as('loadedCents'));
  return (number ? query.where('loads.card_number', '=', number) : query).executeTakeFirstOrThrow();
}

export async function getOrderBooks(context: StandInContext, id: string): Promise<OrderBooks> {
  const order = await getOrder(context, id);
  const loads = await context.db
    .selectFrom('card_system.chip_loads')
    .select('amount_cents')
    .where('reference', '=', id)
    .execute();
  return {
    status: order?.status ?? null,
    loadCount: loads.length,
    loadedCents: loads.reduce((sum, load) => sum + load.amount_cents, 0),
  };
}
