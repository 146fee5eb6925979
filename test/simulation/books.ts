import type { OrderBooks } from '../../dev/card-system/books';
import type { PaymentBook } from '../../dev/payments/controls';
import type { TopUpRow } from '../../server/db/tables/topUps';
import type { World } from './world';

/** One top-up as the server, the gateway and the chips each record it. */
export interface BookEntry {
  topUp: TopUpRow;
  captures: PaymentBook[];
  order: OrderBooks | undefined;
  capturedCents: number;
  refundedCents: number;
  loadedCents: number;
}

export function sumBy<Item>(items: Item[], getValue: (item: Item) => number) {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function groupBy<Item>(items: Item[], getKey: (item: Item) => string) {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(getKey(item)) ?? [];
    group.push(item);
    groups.set(getKey(item), group);
  }
  return groups;
}

/** Payments are matched by the reference in their description, so that a second id is seen too. */
export async function readBooks({ db, cardControls, paymentControls }: World) {
  const topUps = await db.selectFrom('topUps').selectAll().orderBy('sequence').execute();
  const captures = (await paymentControls.listBooks()).filter((book) => book.capturedCents > 0);
  const orders = await cardControls.listOrderBooks();
  const capturesByDescription = groupBy(captures, ({ description }) => description);
  const ordersById = new Map(orders.map((order) => [order.orderId, order]));

  const entries = topUps.map((topUp): BookEntry => {
    const ownCaptures = capturesByDescription.get(`Saldika ${topUp.reference}`) ?? [];
    const order = ordersById.get(topUp.id);
    return {
      topUp,
      captures: ownCaptures,
      order,
      capturedCents: sumBy(ownCaptures, ({ capturedCents }) => capturedCents),
      refundedCents: sumBy(ownCaptures, ({ refundedCents }) => refundedCents),
      loadedCents: order?.loadedCents ?? 0,
    };
  });
  const totals = {
    capturedCents: sumBy(captures, ({ capturedCents }) => capturedCents),
    refundedCents: sumBy(captures, ({ refundedCents }) => refundedCents),
    loadedCents: sumBy(orders, ({ loadedCents }) => loadedCents),
  };
  return { entries, totals };
}

export type Books = Awaited<ReturnType<typeof readBooks>>;
