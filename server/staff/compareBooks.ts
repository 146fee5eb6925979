import pMap from 'p-map';
import type { ServerContext } from '../context';
import { matchAny } from '../db/expressions';
import type { TopUpRow } from '../db/tables/topUps';
import type { Order } from '../gateways/cardSystem';
import type { Payment, Refund } from '../gateways/paymentGateway';
import type { TimeRange } from '../statements/timeRange';
import { encloseInstants, fetchRefundsByPayment } from './gatewayRefunds';
import { matchStuckTopUps } from './stuckTopUps';

// The three systems timestamp one event at different instants, which can fall on either side of
// midnight. So the range only selects top-ups, and each is compared by id, as it stands now.

/** Parallel requests to one external service. */
export const LOOKUP_CONCURRENCY = 8;

export const MOVEMENT_COLUMNS = {
  capture: { id: 'paymentId', time: 'paidAt', cents: 'capturedCents' },
  refund: { id: 'paymentId', time: 'refundedAt', cents: 'capturedCents' },
  load: { id: 'id', time: 'appliedAt', cents: 'amountCents' },
} as const;

export type Movement = keyof typeof MOVEMENT_COLUMNS;

type ComparedTopUp = TopUpRow & { isStuck: boolean };

/** An amount is null where that side has no such movement. A free pass has a load of 0. */
export interface Comparison {
  movement: Movement;
  /** The payment id or the order id. */
  id: string;
  topUp: ComparedTopUp | undefined;
  recordedCents: number | null;
  externalCents: number | null;
}

type CentsById = Map<string, number | null>;

/** Pairs the external amounts with their top-ups, and adds the movements that only we recorded. */
async function pairWithTopUps(
  { db, clock }: ServerContext,
  movement: Movement,
  { start, end }: TimeRange,
  externalCentsById: CentsById,
): Promise<Comparison[]> {
  const columns = MOVEMENT_COLUMNS[movement];
  const query = db
    .selectFrom('topUps')
    .selectAll()
    .select(matchStuckTopUps(clock.now()).as('isStuck'));
  // Two queries: under OR, PostgreSQL would compare each row of the period with the whole list.
  const topUps = [
    ...(await query.where(columns.id, '=', matchAny([...externalCentsById.keys()])).execute()),
    ...(await query.where(columns.time, '>=', start).where(columns.time, '<', end).execute()),
  ];
  const topUpsById = new Map(topUps.map((topUp) => [topUp[columns.id], topUp]));
  return [...new Set([...externalCentsById.keys(), ...topUpsById.keys()])].map((id) => {
    const topUp = topUpsById.get(id);
    const recordedCents = topUp?.[columns.time] ? topUp[columns.cents] : null;
    return { movement, id, topUp, recordedCents, externalCents: externalCentsById.get(id) ?? null };
  });
}

export function isMismatch({ recordedCents, externalCents }: Comparison): boolean {
  return recordedCents !== externalCents;
}

function refreshMismatches(
  comparisons: Comparison[],
  fetchCents: (id: string) => Promise<number | null>,
): Promise<Comparison[]> {
  return pMap(
    comparisons,
    async (comparison) =>
      isMismatch(comparison)
        ? { ...comparison, externalCents: await fetchCents(comparison.id) }
        : comparison,
    { concurrency: LOOKUP_CONCURRENCY },
  );
}

/** A capture of 0 only saves a bank card, and has no top-up. */
function getCapturedCents(payment: Payment | null): number | null {
  return payment?.capturedCents || null;
}

function getLoadedCents(order: Order | null): number | null {
  return order?.status === 'loaded' ? order.loadedCents : null;
}

function getRefundedCents(refunds: Refund[] = []): number | null {
  const succeeded = refunds.filter(({ status }) => status === 'succeeded');
  return succeeded.reduce((sum, { amountCents }) => sum + amountCents, 0) || null;
}

async function compareCaptures(context: ServerContext, range: TimeRange): Promise<Comparison[]> {
  const gateway = context.paymentGateway;
  const centsById: CentsById = new Map();
  for await (const payment of gateway.listPayments(range.start, range.end)) {
    centsById.set(payment.id, getCapturedCents(payment));
  }
  const comparisons = await pairWithTopUps(context, 'capture', range, centsById);
  return refreshMismatches(comparisons, async (id) =>
    getCapturedCents(await gateway.getPayment(id)),
  );
}

async function compareLoads(context: ServerContext, range: TimeRange): Promise<Comparison[]> {
  const { cardSystem } = context;
  const centsById: CentsById = new Map();
  for await (const order of cardSystem.listLoadedOrders(range.start, range.end)) {
    centsById.set(order.id, getLoadedCents(order));
  }
  const comparisons = await pairWithTopUps(context, 'load', range, centsById);
  return refreshMismatches(comparisons, async (id) =>
    getLoadedCents(await cardSystem.getOrder(id)),
  );
}

async function compareRefunds(context: ServerContext, range: TimeRange): Promise<Comparison[]> {
  const gateway = context.paymentGateway;
  const refundsInRange = [...(await fetchRefundsByPayment(gateway, range))];
  const centsById = new Map(refundsInRange.map(([id, refunds]) => [id, getRefundedCents(refunds)]));
  const comparisons = await pairWithTopUps(context, 'refund', range, centsById);

  // Refunds can only be listed by time, and one payment can have several, on different days.
  const instants = comparisons.flatMap(({ topUp }) => [
    topUp?.failedAt ?? range.start,
    topUp?.refundedAt ?? range.end,
  ]);
  const widerRange = encloseInstants([range.start, range.end, ...instants]);
  const refundsByPayment = await fetchRefundsByPayment(gateway, widerRange);
  return comparisons.map((comparison) => ({
    ...comparison,
    externalCents: getRefundedCents(refundsByPayment.get(comparison.id)),
  }));
}

/** Compares each capture, refund and load that any of the three systems places in `range`. */
export async function compareBooks(
  context: ServerContext,
  range: TimeRange,
): Promise<Comparison[]> {
  return [
    ...(await compareCaptures(context, range)),
    ...(await compareRefunds(context, range)),
    ...(await compareLoads(context, range)),
  ];
}
