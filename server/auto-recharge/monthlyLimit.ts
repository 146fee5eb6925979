import { tz } from '@date-fns/tz';
import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';
import { sql } from 'kysely';
import type { CardEvaluation } from '../cards/evaluation';
import type { Database } from '../db/database';
import type { ChargeRuleRow } from '../db/tables/cards';
import { notifyRulePayer } from './pauseRules';

/** Sums what auto-recharge charged one account for one card in this calendar month, net of refunds. */
export async function sumMonthlyCharges(
  db: Database,
  { userId, linkId }: Pick<ChargeRuleRow, 'userId' | 'linkId'>,
  now: Date,
  timeZone: string,
): Promise<number> {
  const monthStart = new Date(startOfMonth(now, { in: tz(timeZone) }).getTime());
  const { totalCents } = await db
    .selectFrom('topUps')
    .select(sql<number>`coalesce(sum(captured_cents), 0)`.as('totalCents'))
    .where((eb) => eb.and({ userId, linkId, channel: 'auto', kind: 'wallet' }))
    .where('state', 'not in', ['failed', 'refunded'])
    .where('paidAt', '>=', monthStart)
    .executeTakeFirstOrThrow();
  return totalCents;
}

/** Records whether one more charge would exceed the monthly limit, and tells the payer once. */
export async function updateMonthlyLimitStatus(
  { trx, config, now, today }: CardEvaluation,
  rule: ChargeRuleRow,
  isLimitReached: boolean,
): Promise<void> {
  const limitCents = rule.monthlyLimitCents;
  if (limitCents === null) return;

  const nextMonthStart = addMonths(startOfMonth(now, { in: tz(config.timeZone) }), 1);
  await trx
    .updateTable('chargeRules')
    .set({ limitReachedUntil: isLimitReached ? new Date(nextMonthStart.getTime()) : null })
    .where('id', '=', rule.id)
    .execute();
  if (isLimitReached) {
    const eventKey = `monthly_limit_reached:${rule.linkId}:${today.slice(0, 7)}:${limitCents}`;
    await notifyRulePayer(trx, rule, { kind: 'monthly_limit_reached', limitCents }, now, eventKey);
  }
}
