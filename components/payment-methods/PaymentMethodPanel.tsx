import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PaymentMethod } from '../../domain/schemas/account';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { setDefaultPaymentMethod } from '../../stores/paymentMethodsStore';
import { pushToast } from '../../stores/toastStore';
import { getPaymentMethodName } from '../../utils/paymentMethodText';
import { space } from '../../utils/theme';
import { Panel } from '../ui/Panel';
import { RowLayout } from '../ui/RowLayout';
import { StatusPill } from '../ui/StatusPill';
import { TextLink } from '../ui/TextLink';
import { RemovePaymentMethodDialog } from './RemovePaymentMethodDialog';
import { usePaymentMethodExpiry } from './usePaymentMethodExpiry';

export function PaymentMethodPanel({ method }: { method: PaymentMethod }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isRemoving, setIsRemoving] = useState(false);
  const name = getPaymentMethodName(method);
  const { isExpired, expiryText } = usePaymentMethodExpiry(method);
  const makeDefault = useAction(
    async () => {
      await setDefaultPaymentMethod(method.id);
      pushToast(t('account.paymentMethods.defaultChanged', { name }));
    },
    { toastOnError: true },
  );

  return (
    <Panel variant="ruled" role="group" aria-label={name}>
      <RowLayout
        icon="card-outline"
        tone={isExpired ? 'neutral' : 'primary'}
        title={name}
        subtitle={expiryText}
        detail={
          isExpired ? (
            <StatusPill tone="danger" label={t('account.paymentMethods.expired')} />
          ) : (
            method.isDefault && (
              <StatusPill tone="success" label={t('account.paymentMethods.default')} />
            )
          )
        }
      />
      <View style={styles.actions}>
        {!method.isDefault && !isExpired && (
          <TextLink
            label={t('account.paymentMethods.makeDefault')}
            disabled={isOffline}
            onPress={makeDefault.run}
          />
        )}
        <TextLink
          color="danger"
          label={t('account.remove')}
          disabled={isOffline}
          onPress={() => setIsRemoving(true)}
        />
        {isRemoving && (
          <RemovePaymentMethodDialog method={method} onClose={() => setIsRemoving(false)} />
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.xxl,
    paddingHorizontal: space.lg,
  },
});
