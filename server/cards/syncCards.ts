import { sql } from 'kysely';
import pMap from 'p-map';
import { toCalendarDate } from '../../domain/calendarDate';
import { applyRules } from '../auto-recharge/applyRules';
import { fetchRenewalOffers, type RenewalOffers } from '../auto-recharge/passRule';
import { listRules } from '../auto-recharge/ruleQueries';
import type { ServerContext, WorkerTask } from '../context';
import type { Database } from '../db/database';
import type { CardLinkRow, ChargeRuleRow } from '../db/tables/cards';
import type { TopUpRow } from '../db/tables/topUps';
import { MAX_CARDS_PER_LOOKUP } from '../gateways/cardSystem';
import { addDuration, MINUTE_MS, SECOND_MS } from '../time';
import { listOpenTopUps } from '../topups/admission';
import { listActiveLinks, lockCards } from './cardRows';
import type { CardEvaluation } from './evaluation';
import { refreshCards } from './refreshCards';
import { getNextReminderTime, sendDueReminders } from './reminders';

const SWEEP_INTERVAL_MS = 15 * MINUTE_MS;
const RETRY_DELAY_MS = MINUTE_MS;
/** Small, because a purchase on any of these cards waits until all are evaluated. */
const CARDS_PER_TRANSACTION = 20;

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

async function scheduleSyncs(trx: Database, timesByCard: Map<string, Date | null>): Promise<void> {
  await sql`
    UPDATE cards SET next_sync_at = sync.due_at
    FROM unnest(${[...timesByCard.keys()]}::text[], ${[...timesByCard.values()]}::timestamptz[])
      AS sync (number, due_at)
    WHERE cards.number = sync.number
  `.execute(trx);
}

async function evaluateCards(
  context: ServerContext,
  cardNumbers: string[],
  renewalOffers: RenewalOffers,
): Promise<TopUpRow[]> {
  const config = await context.catalog.getConfig();
  return context.db.transaction().execute(async (trx) => {
    const cards = await lockCards(trx, cardNumbers);
    const allLinks = await listActiveLinks(trx, ...cardNumbers);
    const allRules = await listRules(trx, ...cardNumbers);
    const allOpenTopUps = await listOpenTopUps(trx, ...cardNumbers);
    const now = context.clock.now();
    const today = toCalendarDate(now, config.timeZone);

    const allNewTopUps: TopUpRow[] = [];
    const syncTimesByCard = new Map<string, Date | null>();
    for (const card of cards) {
      const links = allLinks.filter((link) => link.cardNumber === card.number);
      const rules = allRules.filter((rule) => rule.cardNumber === card.number && rule.isEnabled);
      const openTopUps = allOpenTopUps.filter((topUp) => topUp.cardNumber === card.number);
      const evaluation = { trx, card, openTopUps, config, now, today };

      const newTopUps = await applyRules(evaluation, rules, renewalOffers);
      await sendDueReminders({ ...evaluation, openTopUps: [...openTopUps, ...newTopUps] }, links);
      allNewTopUps.push(...newTopUps);
      syncTimesByCard.set(card.number, getNextSyncTime(evaluation, links, rules));
    }
    await scheduleSyncs(trx, syncTimesByCard);
    return allNewTopUps;
  });
}

function* splitIntoGroups(cardNumbers: string[]): Generator<string[]> {
  for (let start = 0; start < cardNumbers.length; start += CARDS_PER_TRANSACTION) {
    yield cardNumbers.slice(start, start + CARDS_PER_TRANSACTION);
  }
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
  const topUpsByGroup = await pMap(
    splitIntoGroups(cardNumbers),
    (group) => evaluateCards(context, group, renewalOffers),
    { concurrency: context.settings.workerConcurrency },
  );
  return topUpsByGroup.flat();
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
