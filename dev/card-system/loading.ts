import assert from 'node:assert/strict';
import { countDaysBetween } from '../../domain/calendarDate';
import { MAX_CARD_TOP_UP_COUNT } from '../../domain/limits';
import { checkPassEligibility, checkPassStart } from '../../domain/topUpRules';
import type { OperatorLoad } from '../../server/gateways/cardSystem';
import { applyCalendar, quotePassPeriod } from './calendar';
import type { LockedCard } from './changeCard';
import { encodeReference, type CardProof } from './chip/protocol';
import { createWriteCommands, type ChipSession, type WriteCommands } from './chip/terminal';
import { getToday } from './context';
import type { CardRecord, PlacedOrder } from './records';

// The steps by which an order reaches a chip, on a bus or over NFC.

const EPOCH_DATE = '1970-01-01';

export function fitsUnderCap({ context, record }: LockedCard, amountCents: number): boolean {
  return record.snapshot.walletBalanceCents + amountCents <= context.catalog.config.maxBalanceCents;
}

/** Checked when `order` is placed and again before it is written, as the card may have changed. */
export function canLoadOrder(card: LockedCard, order: PlacedOrder): boolean {
  const { snapshot } = card.record;
  if (snapshot.status !== 'active') return false;
  if (!order.product) return fitsUnderCap(card, order.request.amountCents);
  const { startDate } = quotePassPeriod(snapshot, order.product, getToday(card.context));
  return (
    snapshot.queuedPass === null &&
    checkPassEligibility(snapshot, order.product) === null &&
    checkPassStart(snapshot.cardExpiry, startDate) === null
  );
}

export function recordLoad(record: CardRecord, load: OperatorLoad): void {
  record.loads = [load, ...record.loads].slice(0, MAX_CARD_TOP_UP_COUNT);
}

/** Puts `order` in doubt, in the same transaction that returns its commit command. */
export function releaseWrite(
  card: LockedCard,
  order: PlacedOrder,
  session: ChipSession,
  source: 'online' | 'nfc',
): WriteCommands {
  const { context, record } = card;
  const pass = order.product && {
    passProductId: order.product.id,
    passName: order.product.name,
    ...quotePassPeriod(record.snapshot, order.product, getToday(context)),
  };
  order.status = 'in_doubt';
  order.releasedWrite = { at: context.clock.now().toISOString(), source, pass };
  return createWriteCommands(session, {
    kind: order.request.kind,
    reference: encodeReference(order.id),
    amountCents: order.request.amountCents,
    passEndDay: pass ? countDaysBetween(EPOCH_DATE, pass.endDate) : 0,
  });
}

/** Records that the chip has committed the released write of `order`. */
export function confirmWrite({ context, record }: LockedCard, order: PlacedOrder): void {
  assert(order.status === 'in_doubt' && order.releasedWrite, `order ${order.id} is not in doubt`);
  const { at, source, pass } = order.releasedWrite;
  const { amountCents } = order.request;
  order.status = 'loaded';
  order.loadedCents = amountCents;
  order.loadedAt = context.clock.now().toISOString();
  recordLoad(record, { at, amountCents, source });
  if (pass) {
    order.passPeriod = { startDate: pass.startDate, endDate: pass.endDate };
    record.snapshot.queuedPass = pass;
    applyCalendar(record.snapshot, getToday(context));
  } else {
    record.snapshot.walletBalanceCents += amountCents;
  }
}

/**
 * Settles the order in doubt, if any, from a verified `proof`. Returns false and changes nothing if
 * the proof is older than one already seen, because a commit may have followed it.
 *
 * A newer counter shows that the session of the released commit has ended, so the load log is
 * conclusive. Every write starts here, so the log cannot roll over while an order is in doubt.
 */
export function acceptProof(card: LockedCard, proof: CardProof): boolean {
  if (proof.counter <= card.record.verifiedCounter) return false;
  card.record.verifiedCounter = proof.counter;
  const order = card.orders.find(({ status }) => status === 'in_doubt');
  if (!order) return true;
  if (proof.loadReferences.includes(encodeReference(order.id))) {
    confirmWrite(card, order);
  } else {
    order.status = 'accepted';
  }
  return true;
}
