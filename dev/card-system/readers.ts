import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { MAX_TRIP_COUNT } from '../../domain/limits';
import { ControlError } from '../stand-in/controlError';
import type { LockedCard } from './changeCard';
import { executeCommand } from './chip/chip';
import { encodeReference } from './chip/protocol';
import {
  createAuthenticationCommands,
  createChallenge,
  createWriteCommands,
  verifyAuthentication,
  type ChipSession,
  type WriteCommands,
} from './chip/terminal';
import { getToday } from './context';
import {
  acceptProof,
  canLoadOrder,
  confirmWrite,
  fitsUnderCap,
  recordLoad,
  releaseWrite,
} from './loading';

// The operator's own readers. They send the same commands as an NFC session, without interruption.

export interface RideOptions {
  /** Default: 0 with a valid pass, else the fare of the profile. */
  fareCents?: number;
  line?: string;
  stop?: string | null;
  /** The time in the trip log. It does not affect which orders are loaded. */
  at?: Date;
}

export function transmitCommand(card: LockedCard, command: string): string {
  const { response, committedWrite } = executeCommand(card.record.chip, command);
  if (committedWrite && committedWrite.kind !== 'fare') card.committedLoads.push(committedWrite);
  return response;
}

/** Also settles an order in doubt. */
function authenticateChip(card: LockedCard): ChipSession {
  const challenge = createChallenge();
  const commands = createAuthenticationCommands(challenge);
  const responses = commands.map((command) => transmitCommand(card, command));
  const session = verifyAuthentication(card.record.chip.key, challenge, responses);
  assert(session, 'the chip failed authentication');
  acceptProof(card, session.proof);
  return session;
}

function transmitWrite(card: LockedCard, { commands, expectedReceipt }: WriteCommands): void {
  const responses = commands.map((command) => transmitCommand(card, command));
  assert.equal(responses.at(-1), expectedReceipt);
}

function writeAmount(card: LockedCard, kind: 'wallet' | 'fare', amountCents: number): void {
  const write = { kind, reference: encodeReference(randomUUID()), amountCents, passEndDay: 0 };
  transmitWrite(card, createWriteCommands(authenticateChip(card), write));
}

function loadReadyOrders(card: LockedCard): void {
  const now = card.context.clock.now();
  for (const order of card.orders) {
    const isReady = order.readyAt !== null && new Date(order.readyAt) <= now;
    if (order.status !== 'accepted' || !isReady) continue;
    if (canLoadOrder(card, order)) {
      transmitWrite(card, releaseWrite(card, order, authenticateChip(card), 'online'));
      confirmWrite(card, order);
    } else {
      order.status = 'refused';
    }
  }
}

function getDefaultFareCents({ context, record }: LockedCard): number {
  const { passExpiry, profileCode } = record.snapshot;
  if (passExpiry !== null && passExpiry >= getToday(context)) return 0;
  return context.catalog.config.fareCentsByProfile[profileCode] ?? 0;
}

/** A card that is not active is only read. The fare may take the balance below zero. */
export function rideBus(card: LockedCard, options: RideOptions): void {
  const { context, record } = card;
  authenticateChip(card);
  if (record.snapshot.status !== 'active') return;
  loadReadyOrders(card);

  const {
    fareCents = getDefaultFareCents(card),
    line = 'L1',
    stop = 'Plaza Mayor',
    at = context.clock.now(),
  } = options;
  writeAmount(card, 'fare', fareCents);
  record.snapshot.walletBalanceCents -= fareCents;
  const trip = { at: at.toISOString(), line, stop, fareCents };
  record.trips = [trip, ...record.trips].slice(0, MAX_TRIP_COUNT);
}

export function loadAtKiosk(card: LockedCard, amountCents: number, at: Date): void {
  const { snapshot } = card.record;
  if (snapshot.status !== 'active') throw new ControlError(422, `The card is ${snapshot.status}`);
  authenticateChip(card);
  if (!fitsUnderCap(card, amountCents)) {
    throw new ControlError(422, `amountCents ${amountCents} would exceed the balance cap`);
  }
  writeAmount(card, 'wallet', amountCents);
  snapshot.walletBalanceCents += amountCents;
  recordLoad(card.record, { at: at.toISOString(), amountCents, source: 'kiosk' });
}
