import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { PaymentMethod } from '../../domain/schemas/account';
import { usePaymentMethodSetup } from '../../hooks/usePaymentMethodSetup';
import { AddPaymentMethodButton } from '../payment-methods/AddPaymentMethodButton';
import { PaymentMethodOption } from '../payment-methods/PaymentMethodOption';
import { Panel } from '../ui/Panel';
import { SectionHeading } from '../ui/SectionHeading';
import type { RuleFields } from './ruleFormProps';

interface PaymentMethodFieldProps {
  methods: PaymentMethod[];
  isRequired: boolean;
}

export function PaymentMethodField({ methods, isRequired }: PaymentMethodFieldProps): ReactElement {
  const { t } = useTranslation();
  const form = useFormContext<RuleFields>();
  const { field } = useController<RuleFields, 'paymentMethodId'>({
    name: 'paymentMethodId',
    rules: {
      validate: (methodId) =>
        !isRequired ||
        methods.some(({ id }) => id === methodId) ||
        t(methods.length > 0 ? 'errors.payment_method_required' : 'autoRecharge.noMethod'),
    },
  });
  const setup = usePaymentMethodSetup<RuleFields>({
    getDraft: () => form.getValues(),
    restoreDraft: (draft) => form.reset(draft, { keepDefaultValues: true, keepDirtyValues: false }),
    selectMethod: field.onChange,
  });

  return (
    <>
      <SectionHeading title={t('autoRecharge.payWith')} />
      {methods.length > 0 && (
        <Panel variant="ruled" role="radiogroup" aria-label={t('autoRecharge.payWith')}>
          {methods.map((method) => (
            <PaymentMethodOption
              key={method.id}
              method={method}
              selected={method.id === field.value}
              onPress={() => field.onChange(method.id)}
            />
          ))}
        </Panel>
      )}
      <AddPaymentMethodButton variant="outline" setup={setup} />
    </>
  );
}
