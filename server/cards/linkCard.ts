import { parseCardNumber } from '../../domain/cardNumber';
import { parseAlias } from '../../domain/input';
import { MAX_CARDS_PER_ACCOUNT } from '../../domain/limits';
import type { LinkCardRequest } from '../../domain/schemas/cards';
import { lockUser } from '../account/users';
import { consumeDistinctRateLimit, type RateLimit } from '../auth/rateLimit';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import type { CardLinkRow, CardRow } from '../db/tables/cards';
import type { CardSnapshot } from '../gateways/cardSystem';
import { ApiError, unwrapParseResult } from '../http/apiError';
import { hasRecentVerifiedRead } from '../nfc/verifiedReads';
import { HOUR_MS } from '../time';
import {
  listActiveLinks,
  listLinkedCardNumbers,
  storeSnapshots,
  toCardFacts,
  updateLink,
} from './cardRows';
import { recordVerifiedRead } from './holder';
import { notifyLink } from './linkNotices';

const CARD_NUMBER_LIMIT: RateLimit = { name: 'card-numbers', maxCount: 30, windowMs: HOUR_MS };

async function assertAccountCanLink(
  db: Database,
  userId: string,
  cardNumber: string,
): Promise<void> {
  const cardNumbers = await listLinkedCardNumbers(db, userId);
  if (cardNumbers.includes(cardNumber)) throw new ApiError('card_already_linked');
  if (cardNumbers.length >= MAX_CARDS_PER_ACCOUNT) throw new ApiError('card_limit_reached');
}

/** Reads a card from the card system, and throws unless `userId` may link it. */
export async function fetchLinkableCard(
  context: ServerContext,
  userId: string,
  numberInput: string,
): Promise<CardSnapshot> {
  const config = await context.catalog.getConfig();
  const cardNumber = unwrapParseResult(parseCardNumber(numberInput, config));
  await assertAccountCanLink(context.db, userId, cardNumber);
  await consumeDistinctRateLimit(context, CARD_NUMBER_LIMIT, userId, cardNumber);

  const [snapshot] = await context.cardSystem.getCards([cardNumber]);
  if (!snapshot || snapshot.status === 'unknown') throw new ApiError('card_unknown');
  if (snapshot.status === 'blocked') throw new ApiError('card_blocked');
  return snapshot;
}

/** The upsert also locks the row. `nextSyncAt` makes the sweep schedule the card's reminders. */
async function upsertCard(trx: Database, snapshot: CardSnapshot, now: Date): Promise<CardRow> {
  const { number, version } = snapshot;
  const facts = JSON.stringify(toCardFacts(snapshot));
  const card = await trx
    .insertInto('cards')
    .values({ number, version, facts, syncedAt: now, nextSyncAt: now })
    .onConflict((conflict) => conflict.column('number').doUpdateSet({ nextSyncAt: now }))
    .returningAll()
    .executeTakeFirstOrThrow();
  await storeSnapshots(trx, [snapshot], now);
  return card;
}

async function assignInitialRole(
  trx: Database,
  card: CardRow,
  link: CardLinkRow,
  now: Date,
): Promise<CardLinkRow> {
  const links = await listActiveLinks(trx, card.number);
  const holder = links.find(({ role }) => role === 'holder');
  if (holder) {
    await notifyLink(trx, holder, { kind: 'card_linked_by_other' }, now);
    return link;
  }
  const isOnlyLink = links.length === 1;
  if (!isOnlyLink && card.formerHolderLinkId !== link.id) return link;
  await updateLink(trx, link.id, { role: 'holder' });
  return { ...link, role: 'holder' };
}

/** Links a card and returns the id of the link, which is the same on each relinking. */
export async function linkCard(
  context: ServerContext,
  userId: string,
  request: LinkCardRequest,
): Promise<string> {
  const alias = unwrapParseResult(parseAlias(request.alias));
  const snapshot = await fetchLinkableCard(context, userId, request.number);
  const now = context.clock.now();

  return context.db.transaction().execute(async (trx) => {
    await lockUser(trx, userId);
    const card = await upsertCard(trx, snapshot, now);
    await assertAccountCanLink(trx, userId, card.number);

    const linkMethod = request.linkMethod ?? 'manual';
    const fields = { alias, linkMethod, role: 'linked', linkedAt: now, unlinkedAt: null } as const;
    const newLink = await trx
      .insertInto('cardLinks')
      .values({ userId, cardNumber: card.number, ...fields })
      .onConflict((conflict) => conflict.columns(['userId', 'cardNumber']).doUpdateSet(fields))
      .returningAll()
      .executeTakeFirstOrThrow();
    const link = await assignInitialRole(trx, card, newLink, now);
    if (await hasRecentVerifiedRead(trx, userId, card.number, now)) {
      await recordVerifiedRead(trx, link, now);
    }
    return link.id;
  });
}
