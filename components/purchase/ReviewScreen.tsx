import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isPaymentMethodExpired } from '../../domain/paymentMethodExpiry';
import type { PaymentMethod } from '../../domain/schemas/account';
import { useRideContext } from '../../hooks/useRideContext';
import type { PurchaseOrder } from '../../hooks/useSubmitPurchase';
import { formatMoney } from '../../utils/money';
import { getPaymentMethodName } from '../../utils/paymentMethodText';
import { SectionHeading } from '../ui/SectionHeading';
import { PaymentChoice } from './PaymentChoice';
import type { StepProps } from './stepProps';
import { StepScreen } from './StepScreen';

/** Pay appears where Continue was, so the second half of a double tap must not reach it. */
const PAY_ENABLE_DELAY_MS = 500;

export interface ReviewProps extends StepProps {
  onSubmit: (order: PurchaseOrder) => void;
}

interface ReviewScreenProps extends ReviewProps {
  /** undefined while the price is not confirmed. */
  amountCents: number | undefined;
  children: ReactNode;
}

/** The last step: the summary in `children`, the choice of payment method and the Pay button. */
export function ReviewScreen({
  amountCents,
  onSubmit,
  children,
  ...stepProps
}: ReviewScreenProps): ReactElement {
  const { card, draft } = stepProps;
  const { t } = useTranslation();
  const method = useSelectedMethod(stepProps);
  const paymentMethodId = method?.id ?? null;
  const [isPayEnabled, setIsPayEnabled] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsPayEnabled(true), PAY_ENABLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  function submitOrder(): void {
    if (amountCents === undefined) return;
    const payment = paymentMethodId
      ? { paymentMethodId }
      : { savePaymentMethod: draft.savePaymentMethod };
    onSubmit({
      cardId: card.id,
      kind: draft.kind,
      amountCents,
      passProductId: draft.kind === 'pass' ? draft.pass?.id : null,
      channel: draft.channel,
      ...(amountCents > 0 && payment),
    });
  }

  function getButtonLabel(): string {
    if (amountCents === undefined) return t('purchase.step.review');
    if (amountCents === 0) return t('purchase.payment.confirmFree');
    return t('purchase.payment.pay', { amount: formatMoney(amountCents) });
  }

  return (
    <StepScreen
      {...stepProps}
      step="review"
      actionNote={
        method && amountCents
          ? t('purchase.payment.chargedTo', { method: getPaymentMethodName(method) })
          : undefined
      }
      action={{
        label: getButtonLabel(),
        disabled: !isPayEnabled || amountCents === undefined,
        onPress: submitOrder,
      }}
    >
      <SectionHeading title={t('purchase.review.heading')} />
      {children}
      {amountCents ? <PaymentChoice {...stepProps} selectedMethodId={paymentMethodId} /> : null}
    </StepScreen>
  );
}

/** The chosen or default method. If that is gone or expired, null: no other one is picked instead. */
function useSelectedMethod({ overview, draft }: StepProps): PaymentMethod | null {
  const today = useRideContext()?.today;
  const method = overview.paymentMethods.find(({ id, isDefault }) =>
    draft.paymentMethodId === undefined ? isDefault : id === draft.paymentMethodId,
  );
  return method && today && !isPaymentMethodExpired(method, today) ? method : null;
}
