import { router } from 'expo-router';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { PauseReason } from '../../domain/schemas/chargeRules';
import type { TopUpKind } from '../../domain/schemas/topUps';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { pushToast } from '../../stores/toastStore';
import { goBackOrHome } from '../../utils/goBackOrHome';
import { formatMoneyShort } from '../../utils/money';
import { CardRow } from '../cards/CardRow';
import { OfflineBanner } from '../shell/OfflineBanner';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/FieldError';
import { Screen } from '../ui/Screen';
import { PauseBanner } from './PauseBanner';
import { PaymentMethodField } from './PaymentMethodField';
import type { ChargeRule, RuleFields, RuleFormProps } from './ruleFormProps';
import { RuleStatusPanel } from './RuleStatusPanel';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

/** Another payment method fixes these, so that field comes first. */
const PAYMENT_PAUSE_REASONS: (PauseReason | null)[] = [
  'payment_declined',
  'authentication_required',
  'payment_method_expired',
  'payment_method_removed',
];
/** Saving alone does not end these. */
const EXTERNAL_PAUSE_REASONS: PauseReason[] = [
  'card_lost',
  'monthly_limit_reached',
  'service_suspended',
];

interface RuleScreenProps extends Pick<RuleFormProps<ChargeRule>, 'card' | 'rule' | 'methods'> {
  ruleKind: TopUpKind;
  /** What the rule will do once it is saved as enabled. */
  summary: string;
  /** The amount of each charge; undefined while the fields don't determine one. */
  chargeCents: number | undefined;
  /** True if saving the rule as enabled makes it fire at once. */
  isDue: boolean;
  saveRule: (enabled: boolean) => Promise<void>;
  /** The fields that are particular to this kind of rule. */
  children: ReactNode;
}

/** The frame and safeguards that both rule forms share. Render it inside a FormProvider. */
export function RuleScreen({
  card,
  rule,
  methods,
  ruleKind,
  summary,
  chargeCents,
  isDue,
  saveRule,
  children,
}: RuleScreenProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const form = useFormContext<RuleFields>();
  const { isDirty, errors } = useFormState<RuleFields>();
  const isEnabled = useWatch<RuleFields, 'enabled'>({ name: 'enabled' });
  const [isSaved, setIsSaved] = useState(false);

  async function saveAndReport(enabled: boolean): Promise<void> {
    await saveRule(enabled);
    pushToast(t(`autoRecharge.${ruleKind}.${enabled ? 'saved' : 'turnedOff'}`));
    setIsSaved(true);
  }
  // An invalid field must never keep a rider from turning a rule off.
  const save = useAction((enabled: boolean) =>
    enabled ? form.handleSubmit(() => saveAndReport(true))() : saveAndReport(false),
  );

  // In an effect, so that the guard has been deactivated first.
  useEffect(() => {
    if (isSaved) router.dismissTo(`/cards/${card.id}`);
  }, [isSaved, card.id]);

  function getSaveLabel(): string {
    if (isEnabled && isDue && chargeCents && rule.pauseReason !== 'service_suspended') {
      return t('autoRecharge.saveAndPay', { amount: formatMoneyShort(chargeCents) });
    }
    const isResuming = rule.pauseReason && !EXTERNAL_PAUSE_REASONS.includes(rule.pauseReason);
    return t(isResuming ? 'autoRecharge.saveAndResume' : 'common.save');
  }

  const isPaymentFirst = PAYMENT_PAUSE_REASONS.includes(rule.pauseReason);
  const paymentField = <PaymentMethodField methods={methods} isRequired={chargeCents !== 0} />;
  const errorMessage = (isEnabled && errors.paymentMethodId?.message) || save.errorMessage;
  const footer = (
    <>
      {errorMessage && <FieldError message={errorMessage} />}
      <Button
        label={getSaveLabel()}
        busy={save.isBusy}
        disabled={isOffline}
        onPress={() => save.run(isEnabled)}
      />
    </>
  );

  return (
    <Screen title={t(`autoRecharge.${ruleKind}.title`)} onBack={goBackOrHome} footer={footer}>
      <OfflineBanner />
      <CardRow card={card} />
      <PauseBanner ruleKind={ruleKind} reason={rule.pauseReason} />
      {rule.isEnabledByOtherAccount && (
        <Banner
          kind="warning"
          title={t('autoRecharge.otherAccount.title')}
          message={t(`autoRecharge.otherAccount.${card.role === 'holder' ? 'holderHint' : 'hint'}`)}
        />
      )}
      <RuleStatusPanel
        rule={rule}
        ruleKind={ruleKind}
        summary={summary}
        onTurnOff={() => save.run(false)}
      />
      {isPaymentFirst && paymentField}
      {children}
      {!isPaymentFirst && paymentField}
      <UnsavedChangesGuard isActive={isDirty && !isSaved} />
    </Screen>
  );
}
