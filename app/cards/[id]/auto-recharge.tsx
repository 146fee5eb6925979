import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AutoRechargeForm } from '../../../components/charge-rules/AutoRechargeForm';
import { RuleLoader } from '../../../components/charge-rules/RuleLoader';
import { getAutoRechargeResource } from '../../../stores/chargeRulesStore';

export default function AutoRechargeRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <RuleLoader cardId={id} ruleKind="wallet" ruleResource={getAutoRechargeResource(id)}>
      {(formProps) => <AutoRechargeForm {...formProps} />}
    </RuleLoader>
  );
}
