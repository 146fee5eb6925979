import type { NfcCommands, NfcOutcome, NfcStepRequest } from '../../domain/schemas/nfc';
import type { NfcRelayReply, NfcVerdict, Order } from '../../server/gateways/cardSystem';
import type { OperationReply } from '../../server/gateways/cardSystemContract';
import { addDuration, MINUTE_MS } from '../../server/time';
import { changeCard, type LockedCard } from './changeCard';
import { STATUS_WORDS } from './chip/protocol';
import {
  createAuthenticationCommands,
  createChallenge,
  readUnverifiedProof,
  verifyAuthentication,
  type ChipSession,
  type WriteCommands,
} from './chip/terminal';
import { runInTransaction, type StandInContext } from './context';
import { acceptProof, canLoadOrder, confirmWrite, releaseWrite } from './loading';
import { getOrder } from './orders';
import type { NfcSessionRecord } from './records';

// A read takes one round trip: select and authenticate. A load takes a second: stage and commit.

const SESSION_LIFETIME_MS = 5 * MINUTE_MS;
const WRONG_CARD: NfcVerdict = { outcome: 'wrong_card', card: null };

const OUTCOME_BY_ORDER_STATUS: Record<Order['status'], NfcOutcome> = {
  accepted: 'not_written',
  in_doubt: 'in_doubt',
  loaded: 'applied',
  refused: 'refused',
  cancelled: 'refused',
};

export async function startNfcSession(
  { db, clock }: StandInContext,
  id: string,
  orderId: string | null,
): Promise<NfcCommands> {
  const expiresAt = addDuration(clock.now(), SESSION_LIFETIME_MS).toISOString();
  const newRecord = { orderId, challenge: createChallenge(), expiresAt, write: null, replies: [] };
  const { record } = await db
    .insertInto('card_system.nfc_sessions')
    .values({ id, record: newRecord })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ id }))
    .returning('record')
    .executeTakeFirstOrThrow();
  return { seq: 0, commands: createAuthenticationCommands(record.challenge) };
}

/** The outcome of a load comes from the status of its order, never from what the phone reports. */
async function createVerdict(
  context: StandInContext,
  session: NfcSessionRecord,
  verifiedCard: NfcVerdict['card'],
): Promise<NfcVerdict> {
  if (session.orderId === null) {
    return { outcome: verifiedCard ? 'read' : 'not_written', card: verifiedCard };
  }
  const order = await getOrder(context, session.orderId);
  return { outcome: order ? OUTCOME_BY_ORDER_STATUS[order.status] : 'refused', card: verifiedCard };
}

function releaseOrder(
  card: LockedCard,
  orderId: string | null,
  chipSession: ChipSession,
): WriteCommands | null {
  const order = card.orders.find(({ id }) => id === orderId);
  if (order?.status !== 'accepted') return null;
  if (canLoadOrder(card, order)) return releaseWrite(card, order, chipSession, 'nfc');
  order.status = 'refused';
  return null;
}

async function handleAuthenticationStep(
  context: StandInContext,
  session: NfcSessionRecord,
  step: NfcStepRequest,
): Promise<NfcRelayReply> {
  if (step.responses[0]?.toUpperCase() === STATUS_WORDS.applicationNotFound) return WRONG_CARD;
  const cardNumber = readUnverifiedProof(step.responses)?.cardNumber;
  if (!cardNumber) return createVerdict(context, session, null);
  const order = session.orderId === null ? null : await getOrder(context, session.orderId);
  if (order?.card && order.card.number !== cardNumber) return WRONG_CARD;

  const change = await changeCard(context, cardNumber, (card) => {
    const { key } = card.record.chip;
    const chipSession = verifyAuthentication(key, session.challenge, step.responses);
    if (!chipSession) return { isVerified: false, write: null };
    const isLatestSession = acceptProof(card, chipSession.proof);
    const canWrite = isLatestSession && step.error === undefined;
    const write = canWrite ? releaseOrder(card, session.orderId, chipSession) : null;
    return { isVerified: true, write };
  });
  if (!change?.result.isVerified) return createVerdict(context, session, null);

  const { write } = change.result;
  if (!write) return createVerdict(context, session, change.snapshot);
  session.write = { cardNumber, expectedReceipt: write.expectedReceipt };
  return { seq: step.seq + 1, commands: write.commands };
}

/** An error status carries no MAC, so anything but the receipt leaves the order in doubt. */
async function handleWriteStep(
  context: StandInContext,
  session: NfcSessionRecord,
  write: NonNullable<NfcSessionRecord['write']>,
  step: NfcStepRequest,
): Promise<NfcVerdict> {
  const hasReceipt = step.responses.at(-1)?.toUpperCase() === write.expectedReceipt;
  const change = await changeCard(context, write.cardNumber, (card) => {
    const order = card.orders.find(({ id }) => id === session.orderId);
    if (hasReceipt && order) confirmWrite(card, order);
  });
  return createVerdict(context, session, change?.snapshot ?? null);
}

export function relayNfcStep(
  outerContext: StandInContext,
  id: string,
  step: NfcStepRequest,
): Promise<OperationReply<'relayNfcStep'>['result']> {
  return runInTransaction(outerContext, async (context) => {
    const row = await context.db
      .selectFrom('card_system.nfc_sessions')
      .select('record')
      .where('id', '=', id)
      .forUpdate()
      .executeTakeFirst();
    if (!row) return 'expired';
    const session = row.record;
    const earlierReply = session.replies[step.seq];
    if (earlierReply) return earlierReply;
    if (new Date(session.expiresAt) <= context.clock.now()) return 'expired';
    const hasEnded = session.replies.some((reply) => 'outcome' in reply);
    if (hasEnded || step.seq !== session.replies.length) return 'out_of_order';

    const reply = session.write
      ? await handleWriteStep(context, session, session.write, step)
      : await handleAuthenticationStep(context, session, step);
    session.replies.push(reply);
    await context.db
      .updateTable('card_system.nfc_sessions')
      .set({ record: session })
      .where('id', '=', id)
      .execute();
    return reply;
  });
}
