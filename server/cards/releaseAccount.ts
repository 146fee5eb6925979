import { lockUser } from '../account/users';
import type { Database } from '../db/database';
import { findActiveLink, listLinkedCardNumbers, lockCard } from './cardRows';
import { endLink } from './unlinkCard';

/**
 * The first step of deleting an account, in the same transaction: ends its links, and detaches
 * its top-ups, which remain as fiscal records and still settle.
 */
export async function releaseAccountCards(trx: Database, userId: string, now: Date): Promise<void> {
  await lockUser(trx, userId);
  const cardNumbers = await listLinkedCardNumbers(trx, userId);
  for (const cardNumber of cardNumbers) await lockCard(trx, cardNumber);
  for (const cardNumber of cardNumbers) {
    const link = await findActiveLink(trx, userId, cardNumber);
    if (link) await endLink(trx, link, now);
  }
  await trx
    .updateTable('topUps')
    .set({
      userId: null,
      linkId: null,
      paymentOptions: null,
      checkoutUrl: null,
      idempotencyKey: '',
      requestHash: '',
    })
    .where('userId', '=', userId)
    .execute();
}
