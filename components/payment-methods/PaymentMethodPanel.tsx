import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isPaymentMethodExpired } from '../../domain/paymentMethodExpiry';
import type { PaymentMethod } from '../../domain/schemas/account';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useRideContext } from '../../hooks/useRideContext';
import { setDefaultPaymentMethod } from '../../stores/paymentMethodsStore';
import { pushToast } from '../../stores/toastStore';
import { formatPaymentMethodExpiry, getPaymentMethodName } from '../../utils/paymentMethodText';
import { space } from '../../utils/theme';
import { Panel } from '../ui/Panel';
import { RowLayout } from '../ui/RowLayout';
import { StatusPill } from '../ui/StatusPill';
import { TextLink } from '../ui/TextLink';
import { RemovePaymentMethodDialog } from './RemovePaymentMethodDialog';

export function PaymentMethodPanel({ method }: { method: PaymentMethod }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const today = useRideContext()?.today;
  const [isRemoving, setIsRemoving] = useState(false);
  const name = getPaymentMethodName(method);
  const isExpired = today !== undefined && isPaymentMethodExpired(method, today);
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
        subtitle={t(isExpired ? 'purchase.payment.expired' : 'purchase.payment.expires', {
          date: formatPaymentMethodExpiry(method),
        })}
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
