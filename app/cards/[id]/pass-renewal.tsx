import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PassRenewalForm } from '../../../components/charge-rules/PassRenewalForm';
import { RuleLoader } from '../../../components/charge-rules/RuleLoader';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Screen } from '../../../components/ui/Screen';
import { getPassRenewalResource } from '../../../stores/chargeRulesStore';
import { goBackOrHome } from '../../../utils/goBackOrHome';

export default function PassRenewalRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <RuleLoader cardId={id} ruleKind="pass" ruleResource={getPassRenewalResource(id)}>
      {(formProps) => {
        const { card, rule } = formProps;
        if (card.passExpiry !== null || rule.status !== 'off')
          return <PassRenewalForm {...formProps} />;

        const isPassPending = card.pendingTopUps.some(({ kind }) => kind === 'pass');
        const buyAction = {
          label: t('autoRecharge.pass.noPass.action'),
          onPress: () => router.replace(`/cards/${id}/top-up?kind=pass`),
        };
        return (
          <Screen title={t('autoRecharge.pass.title')} onBack={goBackOrHome}>
            <EmptyState
              icon="calendar-outline"
              title={t('autoRecharge.pass.noPass.title')}
              message={t('autoRecharge.pass.noPass.hint')}
              action={isPassPending ? undefined : buyAction}
            />
          </Screen>
        );
      }}
    </RuleLoader>
  );
}
