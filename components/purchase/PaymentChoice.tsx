import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '../../utils/theme';
import { PaymentMethodOption } from '../payment-methods/PaymentMethodOption';
import { Checkbox } from '../ui/Checkbox';
import { Panel } from '../ui/Panel';
import { RadioRow } from '../ui/RadioRow';
import { SectionHeading } from '../ui/SectionHeading';
import type { StepProps } from './stepProps';

interface PaymentChoiceProps extends StepProps {
  /** null selects the gateway's page. */
  selectedMethodId: string | null;
}

export function PaymentChoice({
  overview: { paymentMethods },
  draft,
  selectedMethodId,
  onChange,
}: PaymentChoiceProps): ReactElement {
  const { t } = useTranslation();
  const hasSavedMethods = paymentMethods.length > 0;
  return (
    <>
      <SectionHeading title={t('purchase.payment.heading')} />
      <Panel variant="ruled">
        <View role="radiogroup" aria-label={t('purchase.payment.heading')}>
          {paymentMethods.map((method) => (
            <PaymentMethodOption
              key={method.id}
              method={method}
              selected={method.id === selectedMethodId}
              onPress={() => onChange({ paymentMethodId: method.id })}
            />
          ))}
          <RadioRow
            icon={hasSavedMethods ? 'add' : 'card-outline'}
            title={t(
              hasSavedMethods ? 'purchase.payment.otherBankCard' : 'purchase.payment.bankCard',
            )}
            subtitle={t('purchase.payment.bankCardHint')}
            selected={selectedMethodId === null}
            onPress={() => onChange({ paymentMethodId: null })}
          />
        </View>
        {selectedMethodId === null && (
          <View style={styles.save}>
            <Checkbox
              label={t('purchase.payment.save')}
              checked={draft.savePaymentMethod}
              onChange={(savePaymentMethod) => onChange({ savePaymentMethod })}
            />
          </View>
        )}
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  save: { paddingHorizontal: space.xxl, paddingVertical: space.xs },
});
