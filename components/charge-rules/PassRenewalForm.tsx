import type { ReactElement } from 'react';
import { FormProvider, useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isPassRenewalDue } from '../../domain/automaticCharges';
import { addCalendarDays } from '../../domain/calendarDate';
import { PASS_ENDING_DAYS } from '../../domain/limits';
import type { PassRenewalRule } from '../../domain/schemas/chargeRules';
import type { PassProduct } from '../../domain/schemas/config';
import { isCardUsable } from '../../domain/topUpRules';
import { useResource } from '../../hooks/useResource';
import { savePassRenewal } from '../../stores/chargeRulesStore';
import { getPassProductsResource } from '../../stores/passesStore';
import { ApiError } from '../../utils/apiError';
import { formatCalendarDate } from '../../utils/dates';
import { formatMoney, formatMoneyShort } from '../../utils/money';
import { ResourceView } from '../shell/ResourceView';
import { Banner } from '../ui/Banner';
import { Panel } from '../ui/Panel';
import { RadioRow } from '../ui/RadioRow';
import { SectionHeading } from '../ui/SectionHeading';
import { getChargedMethodName } from './chargedMethodName';
import type { RuleFields, RuleFormProps } from './ruleFormProps';
import { RuleScreen } from './RuleScreen';

export function PassRenewalForm({
  card,
  rule,
  methods,
  today,
  initialFields,
}: RuleFormProps<PassRenewalRule>): ReactElement {
  const { t } = useTranslation();
  const products = useResource(getPassProductsResource(card.id));
  const form = useForm<RuleFields & { passProductId: string | null }>({
    values: {
      ...initialFields,
      passProductId: rule.passProductId ?? card.queuedPass?.passProductId ?? card.passProductId,
    },
    resetOptions: { keepDirtyValues: true },
  });
  const { field } = useController({ control: form.control, name: 'passProductId' });
  const paymentMethodId = useWatch({ control: form.control, name: 'paymentMethodId' });
  const product = products.data?.find(({ id }) => id === field.value);
  // The server charges a period once, even if that charge was refunded.
  const isDue =
    isCardUsable(card) &&
    isPassRenewalDue(card, card.pendingTopUps, today) &&
    rule.pauseReason !== 'renewal_cancelled';

  async function saveRule(enabled: boolean): Promise<void> {
    // A rule whose pass is no longer on sale can still be turned off.
    const { passProductId, priceCents } = product
      ? { passProductId: product.id, priceCents: product.priceCents }
      : rule;
    if (passProductId === null || priceCents === null || (enabled && !product))
      throw new ApiError('pass_unknown');
    await savePassRenewal(card.id, { enabled, passProductId, priceCents, paymentMethodId });
  }

  function describeRule({ name, priceCents }: PassProduct): string {
    if (priceCents === 0)
      return t('autoRecharge.pass.freeSummary', { name, days: PASS_ENDING_DAYS });

    const method = getChargedMethodName(methods, paymentMethodId);
    const summary = t('autoRecharge.pass.summary', {
      name,
      method,
      price: formatMoneyShort(priceCents),
      days: PASS_ENDING_DAYS,
    });
    if (isDue) return `${summary} ${t('autoRecharge.pass.dueNow')}`;

    // The end of a pass that still waits for a bus is unknown until it is loaded.
    const endDate = card.queuedPass?.endDate ?? card.passExpiry;
    const chargeDate = endDate && addCalendarDays(endDate, -PASS_ENDING_DAYS);
    const isPassPending = card.pendingTopUps.some(({ kind }) => kind === 'pass');
    if (!chargeDate || chargeDate <= today || isPassPending) return summary;
    const date = formatCalendarDate(chargeDate);
    return `${summary} ${t('autoRecharge.pass.nextCharge', { date })}`;
  }

  return (
    <FormProvider {...form}>
      <RuleScreen
        ruleKind="pass"
        card={card}
        rule={rule}
        methods={methods}
        summary={product ? describeRule(product) : t('autoRecharge.pass.noProductSummary')}
        chargeCents={product?.priceCents}
        isDue={isDue}
        saveRule={saveRule}
      >
        {product && <PriceChangeBanner rule={rule} product={product} />}
        <SectionHeading title={t('autoRecharge.pass.product')} />
        <ResourceView resource={products}>
          {(options) =>
            options.length === 0 ? (
              <Banner message={t('autoRecharge.pass.noProducts')} />
            ) : (
              <Panel variant="ruled" role="radiogroup" aria-label={t('autoRecharge.pass.product')}>
                {options.map(({ id, name, durationDays, priceCents }) => (
                  <RadioRow
                    key={id}
                    title={name}
                    subtitle={t('autoRecharge.pass.interval', { count: durationDays })}
                    value={formatMoney(priceCents)}
                    selected={id === field.value}
                    onPress={() => field.onChange(id)}
                  />
                ))}
              </Panel>
            )
          }
        </ResourceView>
      </RuleScreen>
    </FormProvider>
  );
}

function PriceChangeBanner({
  rule,
  product,
}: {
  rule: PassRenewalRule;
  product: PassProduct;
}): ReactElement | null {
  const { t } = useTranslation();
  const agreedCents =
    rule.status !== 'off' && rule.passProductId === product.id ? rule.priceCents : null;
  if (agreedCents === null || agreedCents === product.priceCents) return null;

  const prices = {
    oldPrice: formatMoneyShort(agreedCents),
    newPrice: formatMoneyShort(product.priceCents),
  };
  return <Banner icon="pricetag-outline" message={t('autoRecharge.pass.priceChanged', prices)} />;
}
