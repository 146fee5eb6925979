import type { AutoRechargeRule, PassRenewalRule } from '../../domain/schemas/chargeRules';
import type { TopUpKind } from '../../domain/schemas/topUps';
import { getCard } from '../cards/cardQueries';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import type { ChargeRuleRow } from '../db/tables/cards';
import { sumMonthlyCharges } from './monthlyLimit';

const SUGGESTED_THRESHOLD_CENTS = 500;
const SUGGESTED_TOP_UP_CENTS = 1000;

type OwnRule = ChargeRuleRow & { lastTriggeredAt: Date | null };
type CommonFields = Pick<
  AutoRechargeRule,
  'id' | 'enabled' | 'paymentMethodId' | 'lastTriggeredAt'
>;

function findOwnRule(db: Database, linkId: string, kind: TopUpKind): Promise<OwnRule | undefined> {
  return db
    .selectFrom('chargeRules as rule')
    .selectAll()
    .select((eb) =>
      eb
        .selectFrom('topUps')
        .select('createdAt')
        .whereRef('topUps.cardNumber', '=', 'rule.cardNumber')
        .whereRef('topUps.kind', '=', 'rule.kind')
        .where('channel', '=', 'auto')
        .orderBy('sequence', 'desc')
        .limit(1)
        .as('lastTriggeredAt'),
    )
    .where((eb) => eb.and({ linkId, kind }))
    .executeTakeFirst();
}

function toCommonFields(rule: OwnRule | undefined): CommonFields {
  return {
    id: rule?.id ?? null,
    enabled: rule?.isEnabled ?? false,
    paymentMethodId: rule?.paymentMethodId ?? null,
    lastTriggeredAt: rule?.lastTriggeredAt?.toISOString() ?? null,
  };
}

export async function getAutoRecharge(
  context: ServerContext,
  userId: string,
  linkId: string,
): Promise<AutoRechargeRule> {
  const { catalog, clock, db } = context;
  const card = await getCard(context, userId, linkId);
  const rule = await findOwnRule(db, linkId, 'wallet');
  const { minTopUpCents, timeZone } = await catalog.getConfig();
  return {
    ...card.autoRecharge,
    ...toCommonFields(rule),
    cardId: card.id,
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
  const card = await getCard(context, userId, linkId);
  const rule = await findOwnRule(context.db, linkId, 'pass');
  return {
    ...card.passRenewal,
    ...toCommonFields(rule),
    cardId: card.id,
    passProductId: rule?.passProductId ?? null,
    priceCents: rule?.amountCents ?? null,
  };
}
