import { disableRule, resumeRulesOfFoundCard } from '../auto-recharge/pauseRules';
import { listRules } from '../auto-recharge/ruleQueries';
import type { ServerContext } from '../context';
import { ApiError } from '../http/apiError';
import { listActiveLinks, lockLinkedCard, updateCard } from './cardRows';
import { notifyLink } from './linkNotices';
import { canReportLost } from './permissions';

/**
 * Stops or resumes all automatic charging on a card, with no call to the card system. The card is
 * not blocked there, because a typed number proves no ownership.
 */
export function setCardLost(
  context: ServerContext,
  userId: string,
  linkId: string,
  isLost: boolean,
): Promise<void> {
  return context.db.transaction().execute(async (trx) => {
    const { card, link } = await lockLinkedCard(trx, userId, linkId);
    const rules = await listRules(trx, card.number);
    if (!canReportLost(link, card.lostByLinkId, rules)) throw new ApiError('holder_only');
    if (isLost === (card.lostAt !== null)) return;

    const now = context.clock.now();
    if (isLost) {
      await updateCard(trx, card.number, { lostAt: now, lostByLinkId: link.id });
      for (const rule of rules.filter(({ isEnabled }) => isEnabled)) {
        await disableRule(trx, rule, 'card_lost', now);
      }
    } else {
      await updateCard(trx, card.number, { lostAt: null, lostByLinkId: null, nextSyncAt: now });
      await resumeRulesOfFoundCard(trx, card.number, now);
    }

    for (const other of await listActiveLinks(trx, card.number)) {
      if (other.id === link.id) continue;
      await notifyLink(trx, other, { kind: isLost ? 'card_lost' : 'card_found' }, now);
    }
  });
}
