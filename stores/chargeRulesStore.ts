import type { Card } from '../domain/schemas/cards';
import type { AutoRechargeRequest, PassRenewalRequest } from '../domain/schemas/chargeRules';
import type { TopUpKind } from '../domain/schemas/topUps';
import { fetchCards } from '../services/api/cardList';
import {
  fetchAutoRechargeRule,
  fetchPassRenewalRule,
  putAutoRechargeRule,
  putPassRenewalRule,
} from '../services/api/chargeRules';
import { hasErrorCode } from '../utils/apiError';
import { refreshCardDetail } from './cardDetailStore';
import { cardsResource } from './cardsStore';
import { overviewResource } from './overviewStore';
import { getPassProductsResource } from './passesStore';
import { createKeyedResource } from './resource/createKeyedResource';
import { createResource } from './resource/createResource';

interface EnabledRule {
  card: Card;
  ruleKind: TopUpKind;
  paymentMethodId: string | null;
}

export const getAutoRechargeResource = createKeyedResource((cardId) =>
  createResource({ fetchData: () => fetchAutoRechargeRule(cardId) }),
);
export const getPassRenewalResource = createKeyedResource((cardId) =>
  createResource({ fetchData: () => fetchPassRenewalRule(cardId) }),
);

/** This account's active and paused rules on all its cards. */
export const enabledRulesResource = createResource({
  fetchData: async () => Promise.all((await fetchCards()).flatMap(fetchEnabledRules)),
});

function fetchEnabledRules(card: Card): Promise<EnabledRule>[] {
  const rules = [
    { ruleKind: 'wallet', status: card.autoRecharge.status, fetchRule: fetchAutoRechargeRule },
    { ruleKind: 'pass', status: card.passRenewal.status, fetchRule: fetchPassRenewalRule },
  ] as const;
  return rules
    .filter(({ status }) => status !== 'off')
    .map(async ({ ruleKind, fetchRule }) => {
      const { paymentMethodId } = await fetchRule(card.id);
      return { card, ruleKind, paymentMethodId };
    });
}

export async function saveAutoRecharge(
  cardId: string,
  request: AutoRechargeRequest,
): Promise<void> {
  try {
    getAutoRechargeResource(cardId).setData(await putAutoRechargeRule(cardId, request));
  } finally {
    refreshRuleEffects(cardId);
  }
}

export async function savePassRenewal(cardId: string, request: PassRenewalRequest): Promise<void> {
  try {
    getPassRenewalResource(cardId).setData(await putPassRenewalRule(cardId, request));
  } catch (error) {
    if (hasErrorCode(error, 'pass_price_changed')) getPassProductsResource(cardId).invalidate();
    throw error;
  } finally {
    refreshRuleEffects(cardId);
  }
}

/** A saved rule can fire at once, and a request whose reply was lost may have saved it too. */
function refreshRuleEffects(cardId: string): void {
  overviewResource.invalidate();
  // The stored cards come first, so that the new status shows even if the card system is down.
  cardsResource.invalidate();
  cardsResource
    .load()
    .then(() => refreshCardDetail(cardId))
    .catch(() => undefined);
}
