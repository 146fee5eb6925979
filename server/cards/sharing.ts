import type { CardLink, CardLinkUpdate } from '../../domain/schemas/cards';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import type { CardLinkRow } from '../db/tables/cards';
import { createNotFoundError } from '../http/apiError';
import { getActiveLink, listActiveLinks, lockLinkedCard, updateLink } from './cardRows';
import { assignRole } from './holder';
import { notifyLink } from './linkNotices';
import { assertHolder } from './permissions';
import { endLink } from './unlinkCard';

/** `id` is the holder's own link, and `linkId` that of the other account. */
interface LinkPair {
  id: string;
  linkId: string;
}

async function lockLinkPair(
  trx: Database,
  userId: string,
  { id, linkId }: LinkPair,
): Promise<{ holder: CardLinkRow; other: CardLinkRow }> {
  const { link: holder } = await lockLinkedCard(trx, userId, id);
  assertHolder(holder);
  const links = await listActiveLinks(trx, holder.cardNumber);
  const other = links.find((link) => link.id === linkId.toLowerCase() && link.id !== holder.id);
  if (!other) throw createNotFoundError();
  return { holder, other };
}

export async function listOtherLinks(
  db: Database,
  userId: string,
  id: string,
): Promise<CardLink[]> {
  const holder = await getActiveLink(db, userId, id);
  assertHolder(holder);
  const links = await db
    .selectFrom('cardLinks')
    .innerJoin('users', 'users.id', 'cardLinks.userId')
    .select(['cardLinks.id', 'users.email', 'role', 'linkedAt'])
    .where('cardNumber', '=', holder.cardNumber)
    .where('unlinkedAt', 'is', null)
    .where('cardLinks.id', '!=', holder.id)
    .orderBy('cardLinks.sequence')
    .execute();
  return links.map((link) => ({ ...link, linkedAt: link.linkedAt.toISOString() }));
}

export function requestAccess(context: ServerContext, userId: string, id: string): Promise<void> {
  return context.db.transaction().execute(async (trx) => {
    const { link } = await lockLinkedCard(trx, userId, id);
    if (link.role !== 'linked') return;
    await updateLink(trx, link.id, { role: 'requested' });
    const links = await listActiveLinks(trx, link.cardNumber);
    const holder = links.find(({ role }) => role === 'holder');
    if (holder) await notifyLink(trx, holder, { kind: 'access_requested' }, context.clock.now());
  });
}

export function changeLinkRole(
  context: ServerContext,
  userId: string,
  pair: LinkPair,
  role: CardLinkUpdate['role'],
): Promise<void> {
  return context.db.transaction().execute(async (trx) => {
    const { holder, other } = await lockLinkPair(trx, userId, pair);
    if (role === 'holder') await updateLink(trx, holder.id, { role: 'approved' });
    await assignRole(trx, other, role, context.clock.now());
  });
}

export function removeOtherLink(
  context: ServerContext,
  userId: string,
  pair: LinkPair,
): Promise<void> {
  return context.db.transaction().execute(async (trx) => {
    const { other } = await lockLinkPair(trx, userId, pair);
    const now = context.clock.now();
    await endLink(trx, other, now);
    await notifyLink(trx, other, { kind: 'link_removed' }, now);
  });
}
