import { randomUUID } from 'node:crypto';
import { isPhoneApproved } from '../../domain/phoneApproval';
import type {
  NfcSession,
  NfcSessionRequest,
  NfcStepReply,
  NfcStepRequest,
} from '../../domain/schemas/nfc';
import { applySnapshots } from '../cards/refreshCards';
import type { ServerContext, WorkerTask } from '../context';
import { ApiError, createNotFoundError } from '../http/apiError';
import { addDuration, HOUR_MS, MINUTE_MS } from '../time';
import { advanceTopUp } from '../topups/advanceTopUp';
import { getTopUp } from '../topups/topUpQueries';
import { storeVerifiedRead } from './verifiedReads';

const SESSION_RETENTION_MS = HOUR_MS;

/** Throws unless the card system holds an open order for this top-up of `userId`. */
async function assertLoadable(context: ServerContext, userId: string, id: string): Promise<void> {
  let topUp = await getTopUp(context.db, userId, id);
  if (topUp.orderedAt === null) {
    await advanceTopUp(context, topUp.id);
    topUp = await getTopUp(context.db, userId, id);
  }
  if (topUp.state !== 'paid' && topUp.state !== 'pending_card') {
    throw new ApiError('top_up_not_loadable');
  }
  if (topUp.orderedAt === null) throw new ApiError('card_system_unavailable');

  const { facts } = await context.db
    .selectFrom('cards')
    .select('facts')
    .where('number', '=', topUp.cardNumber)
    .executeTakeFirstOrThrow();
  if (!facts.isPhysical) throw new ApiError('card_not_physical');
}

export async function startNfcSession(
  context: ServerContext,
  userId: string,
  request: NfcSessionRequest,
): Promise<NfcSession> {
  const config = await context.catalog.getConfig();
  if (!isPhoneApproved(request.phoneModel, config)) throw new ApiError('phone_not_approved');

  let topUpId: string | null = null;
  if (request.purpose === 'load') {
    if (!request.topUpId) throw new ApiError('invalid_request');
    topUpId = request.topUpId.toLowerCase();
    await assertLoadable(context, userId, topUpId);
  }

  const id = randomUUID();
  await context.db
    .insertInto('nfcSessions')
    .values({ id, userId, topUpId, createdAt: context.clock.now() })
    .execute();
  return { id, ...(await context.cardSystem.startNfcSession(id, topUpId)) };
}

/** Relays bytes to the card system. What the phone reports never changes a top-up by itself. */
export async function relayNfcStep(
  context: ServerContext,
  userId: string,
  sessionId: string,
  step: NfcStepRequest,
): Promise<NfcStepReply> {
  const session = await context.db
    .selectFrom('nfcSessions')
    .select(['id', 'userId', 'topUpId'])
    .where('id', '=', sessionId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(createNotFoundError);

  const reply = await context.cardSystem.relayNfcStep(session.id, step);
  if (reply === 'expired') throw new ApiError('nfc_session_expired');
  if (reply === 'out_of_order') throw new ApiError('nfc_step_out_of_order');
  if (!('outcome' in reply)) return reply;

  if (session.topUpId) await advanceTopUp(context, session.topUpId);
  if (reply.card) {
    await applySnapshots(context, [reply.card]);
    await storeVerifiedRead(context.db, session, reply.card.number, context.clock.now());
  }
  return { outcome: reply.outcome, cardNumber: reply.card?.number ?? null };
}

export const nfcPruneTask: WorkerTask = {
  name: 'prune-nfc-sessions',
  intervalMs: 10 * MINUTE_MS,
  async run({ clock, db }) {
    const cutoff = addDuration(clock.now(), -SESSION_RETENTION_MS);
    await db.deleteFrom('nfcSessions').where('createdAt', '<', cutoff).execute();
    return false;
  },
};
