import type { CardLinkUpdate } from '../../domain/schemas/cards';
import type { Database } from '../db/database';
import type { CardLinkRow } from '../db/tables/cards';
import { listActiveLinks, updateCard, updateLink } from './cardRows';
import { notifyLink } from './linkNotices';

// Each function here requires a transaction that holds the lock of the card (`lockCard`).

/** Changes the role of a link and tells its account. */
export async function assignRole(
  trx: Database,
  link: CardLinkRow,
  role: CardLinkUpdate['role'],
  now: Date,
): Promise<void> {
  if (link.role === role) return;
  await updateLink(trx, link.id, { role });
  if (role === 'holder') await updateCard(trx, link.cardNumber, { formerHolderLinkId: null });
  await notifyLink(trx, link, { kind: 'role_changed', role }, now);
}

/**
 * Makes `link` the holder without the consent of the current one. That account may be a stranger,
 * so it loses access to the trips, and so do the accounts that only it vouched for.
 */
export async function takeOverCard(trx: Database, link: CardLinkRow, now: Date): Promise<void> {
  if (link.role === 'holder') return;
  for (const other of await listActiveLinks(trx, link.cardNumber)) {
    const isVouchedFor = other.role === 'approved' && !other.isNfcVerified;
    if (other.id !== link.id && (other.role === 'holder' || isVouchedFor)) {
      await assignRole(trx, other, 'linked', now);
    }
  }
  await assignRole(trx, link, 'holder', now);
}

/** Records that the card system verified an NFC read of the card by the account of `link`. */
export async function recordVerifiedRead(
  trx: Database,
  link: CardLinkRow,
  now: Date,
): Promise<void> {
  await updateLink(trx, link.id, { isNfcVerified: true });
  if (link.role === 'holder') return;
  const links = await listActiveLinks(trx, link.cardNumber);
  const hasVerifiedHolder = links.some((other) => other.role === 'holder' && other.isNfcVerified);
  if (hasVerifiedHolder) await updateLink(trx, link.id, { role: 'approved' });
  else await takeOverCard(trx, link, now);
}

/** Passes the holder role from `formerHolder`, now unlinked, to the oldest approved link. */
export async function appointSuccessor(
  trx: Database,
  formerHolder: CardLinkRow,
  now: Date,
): Promise<void> {
  const links = await listActiveLinks(trx, formerHolder.cardNumber);
  const successor = links.find((link) => link.role === 'approved');
  if (successor) await assignRole(trx, successor, 'holder', now);
  else await updateCard(trx, formerHolder.cardNumber, { formerHolderLinkId: formerHolder.id });
}
