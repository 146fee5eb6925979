import { sql } from 'kysely';
import pMap from 'p-map';
import { toCalendarDate } from '../../domain/calendarDate';
import { applyRules } from '../auto-recharge/applyRules';
import { fetchRenewalOffers, type RenewalOffers } from '../auto-recharge/passRule';
import { listRules } from '../auto-recharge/ruleQueries';
import type { ServerContext, WorkerTask } from '../context';
import type { CardLinkRow, ChargeRuleRow } from '../db/tables/cards';
import type { TopUpRow } from '../db/tables/topUps';
import { MAX_CARDS_PER_LOOKUP } from '../gateways/cardSystem';
import { addDuration, MINUTE_MS, SECOND_MS } from '../time';
import { listOpenTopUps } from '../topups/admission';
import { listActiveLinks, lockCard, updateCard } from './cardRows';
import type { CardEvaluation } from './evaluation';
import { refreshCards } from './refreshCards';
import { getNextReminderTime, sendDueReminders } from './reminders';

const SWEEP_INTERVAL_MS = 15 * MINUTE_MS;
const RETRY_DELAY_MS = MINUTE_MS;

function getNextSyncTime(
  evaluation: CardEvaluation,
  links: CardLinkRow[],
  enabledRules: ChargeRuleRow[],
): Date | null {
  const { card, now } = evaluation;
  if (links.length === 0) return null;
  if (card.facts.status === 'unknown') return addDuration(now, SWEEP_INTERVAL_MS);
  // The event feed reported a change that this snapshot does not hold yet.
  if (card.announcedVersion > card.version) return addDuration(now, RETRY_DELAY_MS);
  const hasAlert = links.some((link) => link.lowBalanceAlertCents !== null);
  if (hasAlert || enabledRules.length > 0) return addDuration(now, SWEEP_INTERVAL_MS);
  return getNextReminderTime(evaluation);
}

async function evaluateCard(
  context: ServerContext,
  cardNumber: string,
  renewalOffers: RenewalOffers,
): Promise<TopUpRow[]> {
  const config = await context.catalog.getConfig();
  return context.db.transaction().execute(async (trx) => {
    const card = await lockCard(trx, cardNumber);
    const links = await listActiveLinks(trx, cardNumber);
    const rules = (await listRules(trx, cardNumber)).filter((rule) => rule.isEnabled);
    const openTopUps = await listOpenTopUps(trx, cardNumber);
    const now = context.clock.now();
    const today = toCalendarDate(now, config.timeZone);
    const evaluation = { trx, card, openTopUps, config, now, today };

    const newTopUps = await applyRules(evaluation, rules, renewalOffers);
    await sendDueReminders({ ...evaluation, openTopUps: [...openTopUps, ...newTopUps] }, links);
    await updateCard(trx, cardNumber, { nextSyncAt: getNextSyncTime(evaluation, links, rules) });
    return newTopUps;
  });
}

/**
 * Reads cards from the card system, then applies their rules and sends their reminders. Returns
 * the automatic top-ups that it created, which are due and not yet charged.
 */
export async function syncCards(
  context: ServerContext,
  cardNumbers: string[],
): Promise<TopUpRow[]> {
  if (cardNumbers.length === 0) return [];
  await refreshCards(context, cardNumbers);
  const renewalOffers = await fetchRenewalOffers(context, cardNumbers);
  const topUpsByCard = await pMap(
    cardNumbers,
    (cardNumber) => evaluateCard(context, cardNumber, renewalOffers),
    { concurrency: context.settings.workerConcurrency },
  );
  return topUpsByCard.flat();
}

export const cardSweepTask: WorkerTask = {
  name: 'sweep-cards',
  intervalMs: SECOND_MS,
  async run(context) {
    const { clock, db } = context;
    const dueNumbers = db
      .selectFrom('cards')
      .select('number')
      .where('nextSyncAt', '<=', clock.now())
      .orderBy('nextSyncAt')
      .orderBy('number')
      .limit(MAX_CARDS_PER_LOOKUP)
      .forNoKeyUpdate()
      .skipLocked();
    // The claim is also the retry time, in case the read fails or the process crashes.
    const cards = await db
      .updateTable('cards')
      .set({ nextSyncAt: addDuration(clock.now(), RETRY_DELAY_MS) })
      .where('number', '=', sql<string>`ANY(ARRAY${dueNumbers})`)
      .returning('number')
      .execute();
    await syncCards(context, cards.map((card) => card.number).sort());
    return cards.length > 0;
  },
};
