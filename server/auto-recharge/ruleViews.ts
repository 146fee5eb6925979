import type { AutoRechargeRule, PassRenewalRule } from '../../domain/schemas/chargeRules';
import type { TopUpKind } from '../../domain/schemas/topUps';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import type { ChargeRuleRow } from '../db/tables/cards';
import { createNotFoundError } from '../http/apiError';
import { sumMonthlyCharges } from './monthlyLimit';
import { listRules } from './ruleQueries';
import { getRuleStatus } from './ruleStatus';

const SUGGESTED_THRESHOLD_CENTS = 500;
const SUGGESTED_TOP_UP_CENTS = 1000;

interface RuleView {
  rule: ChargeRuleRow | undefined;
  lastAutoRechargeAt: Date | null;
  commonFields: Omit<PassRenewalRule, 'passProductId' | 'priceCents' | 'lastTriggeredAt'>;
}

async function getRuleView(
  { clock, db }: ServerContext,
  userId: string,
  linkId: string,
  kind: TopUpKind,
): Promise<RuleView> {
  const card = await db
    .selectFrom('cardLinks')
    .innerJoin('cards', 'cards.number', 'cardLinks.cardNumber')
    .crossJoin('systemState')
    .select(['id', 'number', 'lastAutoRechargeAt', 'isAutoChargeSuspended'])
    .where((eb) => eb.and({ id: linkId, userId, unlinkedAt: null }))
    .executeTakeFirstOrThrow(createNotFoundError);
  const rules = await listRules(db, card.number);
  const rule = rules.find((candidate) => candidate.linkId === card.id && candidate.kind === kind);
  const viewer = { linkId: card.id, isSuspended: card.isAutoChargeSuspended, now: clock.now() };
  return {
    rule,
    lastAutoRechargeAt: card.lastAutoRechargeAt,
    commonFields: {
      ...getRuleStatus(rules, kind, viewer),
      id: rule?.id ?? null,
      cardId: card.id,
      enabled: rule?.isEnabled ?? false,
      paymentMethodId: rule?.paymentMethodId ?? null,
    },
  };
}

async function findLastRenewalTime(db: Database, cardNumber: string): Promise<Date | undefined> {
  const renewal = await db
    .selectFrom('topUps')
    .select('createdAt')
    .where((eb) => eb.and({ cardNumber, kind: 'pass', channel: 'auto' }))
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
  return renewal?.createdAt;
}

export async function getAutoRecharge(
  context: ServerContext,
  userId: string,
  linkId: string,
): Promise<AutoRechargeRule> {
  const { catalog, clock, db } = context;
  const { rule, lastAutoRechargeAt, commonFields } = await getRuleView(
    context,
    userId,
    linkId,
    'wallet',
  );
  const { minTopUpCents, timeZone } = await catalog.getConfig();
  return {
    ...commonFields,
    lastTriggeredAt: lastAutoRechargeAt?.toISOString() ?? null,
    thresholdCents: rule?.thresholdCents ?? SUGGESTED_THRESHOLD_CENTS,
    topUpCents: rule?.amountCents ?? Math.max(SUGGESTED_TOP_UP_CENTS, minTopUpCents),
    monthlyLimitCents: rule?.monthlyLimitCents ?? null,
    chargedThisMonthCents: rule ? await sumMonthlyCharges(db, rule, clock.now(), timeZone) : 0,
  };
}

export async function getPassRenewal(
  context: ServerContext,
  userId: string,
  linkId: string,
): Promise<PassRenewalRule> {
  const { rule, commonFields } = await getRuleView(context, userId, linkId, 'pass');
  const lastRenewalTime = rule && (await findLastRenewalTime(context.db, rule.cardNumber));
  return {
    ...commonFields,
    lastTriggeredAt: lastRenewalTime?.toISOString() ?? null,
    passProductId: rule?.passProductId ?? null,
    priceCents: rule?.amountCents ?? null,
  };
}
