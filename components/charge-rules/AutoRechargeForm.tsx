import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getAutoRechargeTiming, type AutoRechargeTiming } from '../../domain/automaticCharges';
import type { AutoRechargeRule } from '../../domain/schemas/chargeRules';
import { isCardUsable } from '../../domain/topUpRules';
import { saveAutoRecharge } from '../../stores/chargeRulesStore';
import { getPresetAmountsCents } from '../../utils/amountInput';
import {
  formatAmountFields,
  parseAmountFields,
  type AmountFields,
  type RuleAmounts,
} from '../../utils/autoRechargeForm';
import { formatDateTime } from '../../utils/dates';
import { formatMoneyShort } from '../../utils/money';
import { space } from '../../utils/theme';
import { Panel } from '../ui/Panel';
import { getChargedMethodName } from './chargedMethodName';
import { RuleAmountField } from './RuleAmountField';
import type { RuleFields, RuleFormProps } from './ruleFormProps';
import { RuleScreen } from './RuleScreen';

const THRESHOLD_PRESETS_CENTS = [200, 300, 500, 1000];

export function AutoRechargeForm({
  card,
  rule,
  methods,
  overview,
  initialFields,
}: RuleFormProps<AutoRechargeRule>): ReactElement {
  const { t } = useTranslation();
  const { config, serverTime } = overview;
  const form = useForm<RuleFields & AmountFields>({
    mode: 'onTouched',
    values: { ...initialFields, ...formatAmountFields(rule) },
    resetOptions: { keepDirtyValues: true },
  });
  const [threshold, topUp, monthlyLimit, paymentMethodId] = useWatch({
    control: form.control,
    name: ['threshold', 'topUp', 'monthlyLimit', 'paymentMethodId'],
  });
  const amounts = parseAmountFields({ threshold, topUp, monthlyLimit }, config);
  const timing: AutoRechargeTiming =
    amounts.ok && isCardUsable(card)
      ? getAutoRechargeTiming(
          card,
          card.pendingTopUps,
          { ...rule, ...amounts.value },
          config,
          new Date(serverTime),
        )
      : { kind: 'notDue' };

  function saveRule(enabled: boolean): Promise<void> {
    // Only turning the rule off gets here with invalid fields, and then keeps the saved amounts.
    const { thresholdCents, topUpCents, monthlyLimitCents } = amounts.ok ? amounts.value : rule;
    return saveAutoRecharge(card.id, {
      enabled,
      thresholdCents,
      topUpCents,
      monthlyLimitCents,
      paymentMethodId,
    });
  }

  return (
    <FormProvider {...form}>
      <RuleScreen
        ruleKind="wallet"
        card={card}
        rule={rule}
        methods={methods}
        summary={
          amounts.ok
            ? describeRule(t, amounts.value, getChargedMethodName(methods, paymentMethodId), timing)
            : t('autoRecharge.wallet.invalidSummary')
        }
        chargeCents={amounts.ok ? amounts.value.topUpCents : undefined}
        isDue={timing.kind === 'immediate'}
        saveRule={saveRule}
      >
        <Panel style={styles.fields}>
          <RuleAmountField
            name="threshold"
            limits={config}
            presetsCents={THRESHOLD_PRESETS_CENTS}
          />
          <RuleAmountField
            name="topUp"
            limits={config}
            presetsCents={getPresetAmountsCents(config)}
          />
          <RuleAmountField
            name="monthlyLimit"
            limits={config}
            placeholder={t('autoRecharge.wallet.noLimit')}
            hint={t('autoRecharge.wallet.chargedThisMonth', {
              amount: formatMoneyShort(rule.chargedThisMonthCents),
            })}
          />
        </Panel>
      </RuleScreen>
    </FormProvider>
  );
}

function describeRule(
  t: TFunction,
  { thresholdCents, topUpCents, monthlyLimitCents }: RuleAmounts,
  method: string,
  timing: AutoRechargeTiming,
): string {
  const values = {
    threshold: formatMoneyShort(thresholdCents),
    amount: formatMoneyShort(topUpCents),
    method,
  };
  const summary =
    monthlyLimitCents === null
      ? t('autoRecharge.wallet.summary', values)
      : t('autoRecharge.wallet.summaryWithLimit', {
          ...values,
          limit: formatMoneyShort(monthlyLimitCents),
        });
  if (timing.kind === 'notDue') return summary;

  const time = timing.kind === 'afterInterval' ? formatDateTime(timing.dueAt) : undefined;
  return `${summary} ${t(`autoRecharge.wallet.timing.${timing.kind}`, { ...values, time })}`;
}

const styles = StyleSheet.create({
  fields: { gap: space.lg },
});
