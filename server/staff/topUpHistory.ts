import { groupCardDigits } from '../../domain/cardNumber';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import type { TopUpRow } from '../db/tables/topUps';
import { GatewayError } from '../gateways/gatewayError';
import type { TopUpWithPayer } from './findTopUps';
import { formatAmount, formatInstant, formatTable } from './formatting';
import { encloseInstants, fetchRefundsByPayment } from './gatewayRefunds';
import { listStaffActions } from './staffActions';

const MAX_STAFF_ACTION_COUNT = 100;

const EVENT_LABELS = [
  ['createdAt', 'Created'],
  ['paidAt', 'Payment captured'],
  ['orderedAt', 'Order accepted by the card system'],
  ['readyAt', 'Ready for a bus to load'],
  ['inDoubtSince', 'NFC write in doubt'],
  ['cancelRequestedAt', 'Cancellation requested'],
  ['appliedAt', 'Loaded onto the card'],
  ['failedAt', 'Failed'],
  ['refundedAt', 'Refunded'],
  ['nextAttemptAt', 'Next automatic check'],
] as const;

async function listEventRows(db: Database, topUp: TopUpRow, timeZone: string): Promise<string[][]> {
  const events: [Date, string][] = [];
  for (const [field, label] of EVENT_LABELS) {
    const instant = topUp[field];
    const isObsolete = field === 'readyAt' && instant && topUp.failedAt && topUp.failedAt < instant;
    if (instant && !isObsolete) events.push([instant, label]);
  }
  const actions = await listStaffActions(db, MAX_STAFF_ACTION_COUNT, topUp.id);
  for (const { createdAt, action, staffName, reason } of actions.reverse()) {
    events.push([createdAt, `${action} by ${staffName}: ${reason}`]);
  }
  return events
    .sort(([first], [second]) => first.getTime() - second.getTime())
    .map(([instant, label]) => [formatInstant(instant, timeZone), label]);
}

async function describePayment(context: ServerContext, topUp: TopUpRow): Promise<string> {
  const payment = await context.paymentGateway.getPayment(topUp.paymentId);
  if (!payment) return 'no payment';
  const parts = [`payment ${payment.status}, ${formatAmount(payment.capturedCents)} captured`];
  if (topUp.failedAt && payment.capturedCents > 0) {
    const range = encloseInstants([topUp.failedAt, topUp.refundedAt ?? context.clock.now()]);
    const refundsByPayment = await fetchRefundsByPayment(context.paymentGateway, range);
    for (const { amountCents, status } of refundsByPayment.get(payment.id) ?? []) {
      parts.push(`refund of ${formatAmount(amountCents)} ${status}`);
    }
  }
  return parts.join('; ');
}

async function describeOrder(context: ServerContext, topUp: TopUpRow): Promise<string> {
  const order = await context.cardSystem.getOrder(topUp.id);
  return order ? `order ${order.status}, ${formatAmount(order.loadedCents)} loaded` : 'no order';
}

function describeOutage(error: unknown): string {
  if (error instanceof GatewayError) return `unreachable (${error.message})`;
  throw error;
}

async function listLiveRows(context: ServerContext, topUp: TopUpRow): Promise<string[][]> {
  const [payment, order] = await Promise.all([
    describePayment(context, topUp).catch(describeOutage),
    describeOrder(context, topUp).catch(describeOutage),
  ]);
  return [
    ['Gateway now', payment],
    ['Card system now', order],
  ];
}

/** With a `context`, the text also says what the gateway and the card system report now. */
export async function describeTopUpHistory(
  db: Database,
  topUp: TopUpWithPayer,
  timeZone: string,
  context: ServerContext | null,
): Promise<string> {
  const purchase = `${formatAmount(topUp.amountCents)} ${topUp.passName ?? topUp.kind}`;
  const rows = [
    ['Reference', topUp.reference],
    ['State', [topUp.state, topUp.failureReason].filter(Boolean).join(', ')],
    ...(topUp.reviewReason ? [['Needs staff', topUp.reviewReason]] : []),
    ['Purchase', `${purchase}, ${topUp.channel}`],
    ['Card', groupCardDigits(topUp.cardNumber)],
    ['Payer', topUp.email ?? 'deleted account'],
    ['Receipt', String(topUp.receiptNumber ?? 'none')],
    ['Top-up and order id', topUp.id],
    ['Payment id', topUp.paymentId],
    ...(await listEventRows(db, topUp, timeZone)),
    ...(context ? await listLiveRows(context, topUp) : []),
  ];
  return formatTable(rows);
}
