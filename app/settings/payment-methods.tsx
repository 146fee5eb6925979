import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddPaymentMethodButton } from '../../components/payment-methods/AddPaymentMethodButton';
import { PaymentMethodPanel } from '../../components/payment-methods/PaymentMethodPanel';
import { OfflineBanner } from '../../components/shell/OfflineBanner';
import { ResourceView } from '../../components/shell/ResourceView';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { usePaymentMethodSetup } from '../../hooks/usePaymentMethodSetup';
import { useResource } from '../../hooks/useResource';
import { paymentMethodsResource } from '../../stores/paymentMethodsStore';
import { goBackOrHome } from '../../utils/goBackOrHome';

export default function PaymentMethodsRoute(): ReactElement {
  const { t } = useTranslation();
  const methods = useResource(paymentMethodsResource);
  const setup = usePaymentMethodSetup();

  return (
    <Screen
      title={t('account.paymentMethods.title')}
      onBack={goBackOrHome}
      footer={methods.data && <AddPaymentMethodButton setup={setup} />}
    >
      {methods.data && <OfflineBanner />}
      <ResourceView resource={methods}>
        {(data) =>
          data.length === 0 ? (
            <EmptyState
              icon="card-outline"
              title={t('account.paymentMethods.emptyTitle')}
              message={t('account.paymentMethods.emptyHint')}
            />
          ) : (
            data.map((method) => <PaymentMethodPanel key={method.id} method={method} />)
          )
        }
      </ResourceView>
      <Text variant="bodySmall" color="label" align="center">
        {t('account.paymentMethods.note')}
      </Text>
    </Screen>
  );
}
