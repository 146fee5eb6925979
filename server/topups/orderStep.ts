import type { FailureReason } from '../../domain/schemas/topUps';
import { storeSnapshots } from '../cards/cardRows';
import type { ServerContext } from '../context';
import type { TopUpRow } from '../db/tables/topUps';
import type { CardSystem, Order } from '../gateways/cardSystem';
import { addDuration, DAY_MS, getEarliest, MINUTE_MS } from '../time';
import {
  createAppliedResult,
  createFailureResult,
  createRetryResult,
  type StepResult,
} from './step';
import { notifyPayer } from './topUpNotices';

const ORDER_CHECK_INTERVAL_MS = 15 * MINUTE_MS;
const NFC_WRITE_TIMEOUT_MS = 15 * MINUTE_MS;
const BUS_COLLECTION_TIMEOUT_MS = 30 * DAY_MS;
const UNCOLLECTED_REMINDER_DELAY_MS = 7 * DAY_MS;
const IN_DOUBT_REVIEW_DELAY_MS = 7 * DAY_MS;

/** A free pass has no `paidAt`. */
function getDeliveryStart(topUp: TopUpRow): Date {
  return topUp.paidAt ?? topUp.createdAt;
}

function getDeliveryDeadline(topUp: TopUpRow): Date {
  const timeoutMs = topUp.channel === 'nfc' ? NFC_WRITE_TIMEOUT_MS : BUS_COLLECTION_TIMEOUT_MS;
  return addDuration(getDeliveryStart(topUp), timeoutMs);
}

function getCancelReason(topUp: TopUpRow, order: Order | null, now: Date): FailureReason | null {
  if (topUp.cancelRequestedAt) return 'cancelled';
  if (order?.card?.status === 'blocked') return 'card_blocked';
  if (now < getDeliveryDeadline(topUp)) return null;
  return topUp.channel === 'nfc' ? 'nfc_not_written' : 'not_collected';
}

function placeOrGetOrder(cardSystem: CardSystem, topUp: TopUpRow): Promise<Order | null> {
  if (topUp.orderedAt) return cardSystem.getOrder(topUp.id);
  return cardSystem.putOrder(topUp.id, {
    cardNumber: topUp.cardNumber,
    kind: topUp.kind,
    amountCents: topUp.amountCents,
    passProductId: topUp.passProductId,
    delivery: topUp.channel === 'nfc' ? 'nfc' : 'bus',
  });
}

function createWaitingResult(topUp: TopUpRow, order: Order, now: Date): StepResult {
  const inDoubtSince = order.status === 'in_doubt' ? (topUp.inDoubtSince ?? now) : null;
  const needsReview = inDoubtSince && now >= addDuration(inDoubtSince, IN_DOUBT_REVIEW_DELAY_MS);
  const nextCheck = addDuration(now, ORDER_CHECK_INTERVAL_MS);
  const deadline = getDeliveryDeadline(topUp);
  return {
    changes: {
      state: topUp.channel === 'nfc' ? 'paid' : 'pending_card',
      orderedAt: topUp.orderedAt ?? now,
      readyAt: order.readyAt === null ? null : new Date(order.readyAt),
      inDoubtSince,
      reviewReason: needsReview ? 'nfc_in_doubt' : null,
    },
    nextAttemptAt: deadline > now ? getEarliest(nextCheck, deadline) : nextCheck,
  };
}

function interpretOrder(topUp: TopUpRow, order: Order, now: Date): StepResult {
  switch (order.status) {
    case 'accepted':
    case 'in_doubt':
      return createWaitingResult(topUp, order, now);
    case 'loaded':
      return createAppliedResult(new Date(order.loadedAt ?? now), {
        orderedAt: topUp.orderedAt ?? getDeliveryStart(topUp),
        passStartDate: order.passPeriod?.startDate ?? topUp.passStartDate,
        passEndDate: order.passPeriod?.endDate ?? topUp.passEndDate,
      });
    case 'refused':
    case 'cancelled':
      return createFailureResult(getCancelReason(topUp, order, now) ?? 'order_refused', now);
  }
}

/**
 * The step for `paid` and `pending_card`: follows the order in the card system. Only its final
 * `refused` or `cancelled` leads to a refund.
 */
export async function runOrderStep(context: ServerContext, topUp: TopUpRow): Promise<StepResult> {
  const { cardSystem, clock, db } = context;
  let order = await placeOrGetOrder(cardSystem, topUp);
  if (order?.status === 'accepted' && getCancelReason(topUp, order, clock.now())) {
    order = await cardSystem.cancelOrder(topUp.id);
  }

  const now = clock.now();
  if (!order) return createRetryResult(topUp, now, { reviewReason: 'order_missing' });
  // Stored before the top-up closes. In the opposite order, a parallel purchase or auto-recharge
  // could see the old balance with nothing pending.
  if (order.card) await storeSnapshots(db, [order.card], now);

  const reminderTime = addDuration(getDeliveryStart(topUp), UNCOLLECTED_REMINDER_DELAY_MS);
  if (order.status === 'accepted' && now >= reminderTime) {
    await notifyPayer(db, topUp, { kind: 'top_up_uncollected' }, now);
  }
  return interpretOrder(topUp, order, now);
}
