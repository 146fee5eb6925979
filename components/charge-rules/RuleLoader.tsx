import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toCalendarDate } from '../../domain/calendarDate';
import { isPaymentMethodExpired } from '../../domain/paymentMethodExpiry';
import type { TopUpKind } from '../../domain/schemas/topUps';
import { combineResources } from '../../hooks/combineResources';
import { useCard } from '../../hooks/useCard';
import { useResource } from '../../hooks/useResource';
import { overviewResource } from '../../stores/overviewStore';
import { paymentMethodsResource } from '../../stores/paymentMethodsStore';
import type { Resource } from '../../stores/resource/createResource';
import { goBackOrHome } from '../../utils/goBackOrHome';
import { ResourceView } from '../shell/ResourceView';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import type { ChargeRule, RuleFormProps } from './ruleFormProps';

interface RuleLoaderProps<Rule extends ChargeRule> {
  cardId: string;
  ruleKind: TopUpKind;
  ruleResource: Resource<Rule>;
  children: (props: RuleFormProps<Rule>) => ReactElement;
}

/** Renders a rule's form once its data has loaded, if this account may edit the rule. */
export function RuleLoader<Rule extends ChargeRule>({
  cardId,
  ruleKind,
  ruleResource,
  children,
}: RuleLoaderProps<Rule>): ReactElement {
  const { t } = useTranslation();
  const resource = combineResources({
    card: useCard(cardId),
    rule: useResource(ruleResource),
    overview: useResource(overviewResource),
    methods: useResource(paymentMethodsResource),
  });
  const { data } = resource;
  // An account whose own rule is paused keeps the form, where it can turn that rule off.
  const isLocked =
    data?.rule.isEnabledByOtherAccount && data.rule.status === 'off' && data.card.role !== 'holder';

  if (!data || isLocked) {
    return (
      <Screen title={t(`autoRecharge.${ruleKind}.title`)} onBack={goBackOrHome}>
        <ResourceView resource={resource}>
          {() => (
            <EmptyState
              icon="people-outline"
              title={t('autoRecharge.otherAccount.title')}
              message={t('autoRecharge.otherAccount.hint')}
            />
          )}
        </ResourceView>
      </Screen>
    );
  }

  const { rule, overview, methods } = data;
  const today = toCalendarDate(new Date(overview.serverTime), overview.config.timeZone);
  const usableMethods = methods.filter((method) => !isPaymentMethodExpired(method, today));
  const initialMethod =
    usableMethods.find(({ id }) => id === rule.paymentMethodId) ??
    usableMethods.find(({ isDefault }) => isDefault);
  const initialFields = {
    enabled: rule.status !== 'off',
    paymentMethodId: initialMethod?.id ?? null,
  };
  return children({ ...data, today, initialFields });
}
