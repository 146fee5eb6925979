import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import type { CardLinkRow } from '../db/tables/cards';
import { cancelUnpaidTopUps } from '../topups/schedule';
import { lockLinkedCard, updateLink } from './cardRows';
import { appointSuccessor } from './holder';

/** Ends a link with its rules and unpaid top-ups. Paid ones still finish. Requires the card lock. */
export async function endLink(trx: Database, link: CardLinkRow, now: Date): Promise<void> {
  await updateLink(trx, link.id, {
    unlinkedAt: now,
    role: 'linked',
    isNfcVerified: false,
    lowBalanceAlertCents: null,
    isLowBalanceNotified: false,
  });
  await trx.deleteFrom('chargeRules').where('linkId', '=', link.id).execute();
  await cancelUnpaidTopUps(trx, { cardNumber: link.cardNumber, linkId: link.id }, now);
  if (link.role === 'holder') await appointSuccessor(trx, link, now);
}

export function unlinkCard(context: ServerContext, userId: string, linkId: string): Promise<void> {
  return context.db.transaction().execute(async (trx) => {
    const { link } = await lockLinkedCard(trx, userId, linkId);
    await endLink(trx, link, context.clock.now());
  });
}
